import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { revalidateLogic } from "@tanstack/react-form";
import { type ReactNode, useRef } from "react";
import { type TextInput, View } from "react-native";

import { useAppForm } from "@/components/form/appForm";
import { useSingleSave } from "@/components/form/useSingleSave";
import { DuplicateHint } from "@/components/fragrance/duplicateHint";
import { HouseSuggestions } from "@/components/fragrance/houseSuggestions";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { buildDefaultFragranceDetails, quickAddSchema } from "@/domain/input/fragranceInput";
import { useDiary, useDiaryActions } from "@/store/hooks";

interface QuickAddFormProps {
  initialName: string;
  onAdded: (fragranceId: string) => void;
  onBack: () => void;
}

export const QuickAddForm = ({ initialName, onAdded, onBack }: QuickAddFormProps): ReactNode => {
  const { fragrances } = useDiary();
  const { generateFragranceId, saveFragrance } = useDiaryActions();
  const { saveOnce } = useSingleSave();
  const houseRef = useRef<TextInput>(null);

  const form = useAppForm({
    defaultValues: { name: initialName, house: "" },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: quickAddSchema },
    onSubmit: ({ value }) => {
      const details = {
        ...buildDefaultFragranceDetails(fragrances),
        ...quickAddSchema.parse(value),
      };
      return saveOnce(
        () => saveFragrance(generateFragranceId(), details, { kind: "none" }),
        (fragrance) => onAdded(fragrance.id),
      );
    },
  });
  const submitForm = (): void => void form.handleSubmit();

  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View className="gap-4 px-5 pt-1 pb-12">
        <form.AppField name="name">
          {(field) => (
            <field.TextField
              label="Name"
              autoFocus={initialName === ""}
              autoCapitalize="words"
              enterKeyHint="next"
              onSubmitEditing={() => houseRef.current?.focus()}
            />
          )}
        </form.AppField>
        <form.AppField name="house">
          {(field) => (
            <View className="gap-1">
              <field.TextField
                ref={houseRef}
                label="House"
                autoFocus={initialName !== ""}
                autoCapitalize="words"
                enterKeyHint="done"
                onSubmitEditing={submitForm}
              />
              <HouseSuggestions typedText={field.state.value} onPick={field.handleChange} />
            </View>
          )}
        </form.AppField>
        <form.Subscribe selector={(state) => state.values}>
          {({ name, house }) => <DuplicateHint name={name} house={house} />}
        </form.Subscribe>
        <View className="gap-2.5">
          <Button label="Add fragrance" onPress={submitForm} />
          <Button label="Back to list" variant="outline" onPress={onBack} />
        </View>
        <Text variant="detail" tone="muted" className="text-center">
          It joins your collection as an owned bottle. You can add a photo, size and price later.
        </Text>
      </View>
    </BottomSheetScrollView>
  );
};
