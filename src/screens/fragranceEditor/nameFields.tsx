import { useSelector } from "@tanstack/react-store";
import type { ReactNode } from "react";
import { View } from "react-native";

import { DuplicateHint } from "@/components/fragrance/duplicateHint";
import { HouseSuggestions } from "@/components/fragrance/houseSuggestions";

import type { FragranceEditor } from "./useFragranceEditor";

interface NameFieldsProps extends Pick<FragranceEditor, "form" | "inputRefs"> {
  fragranceId: string;
}

const FormDuplicateHint = ({
  form,
  fragranceId,
}: Omit<NameFieldsProps, "inputRefs">): ReactNode => {
  const name = useSelector(form.store, (state) => state.values.name);
  const house = useSelector(form.store, (state) => state.values.house);
  return <DuplicateHint name={name} house={house} fragranceId={fragranceId} />;
};

export const NameFields = ({ form, inputRefs, fragranceId }: NameFieldsProps): ReactNode => (
  <View className="gap-5">
    <form.AppField name="name">
      {(field) => (
        <field.TextField
          ref={inputRefs.name}
          label="Name"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => inputRefs.house.current?.focus()}
        />
      )}
    </form.AppField>
    <form.AppField name="house">
      {(field) => (
        <View className="gap-1">
          <field.TextField
            ref={inputRefs.house}
            label="House"
            autoCapitalize="words"
            enterKeyHint="next"
            onSubmitEditing={() => inputRefs.sizeMl.current?.focus()}
          />
          <HouseSuggestions typedText={field.state.value} onPick={field.handleChange} />
        </View>
      )}
    </form.AppField>
    <FormDuplicateHint form={form} fragranceId={fragranceId} />
  </View>
);
