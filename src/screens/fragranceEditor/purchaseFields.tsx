import type { ReactNode } from "react";
import { View } from "react-native";

import { useIsLargeText } from "@/components/ui/layoutSize";
import { Text } from "@/components/ui/text";
import { useSettings } from "@/store/hooks";

import { PurchaseDateField } from "./purchaseDateField";
import type { FragranceEditor } from "./useFragranceEditor";

export const PurchaseFields = ({
  form,
  inputRefs,
}: Pick<FragranceEditor, "form" | "inputRefs">): ReactNode => {
  const { currency } = useSettings();
  const isLargeText = useIsLargeText();
  const columnClassName = isLargeText ? undefined : "flex-1";
  return (
    <View className="gap-5">
      <View className={isLargeText ? "gap-5" : "flex-row gap-3"}>
        <View className={columnClassName}>
          <form.AppField name="sizeMl">
            {(field) => (
              <field.TextField
                ref={inputRefs.sizeMl}
                label="Size"
                inputMode="decimal"
                enterKeyHint="next"
                trailing={<Text tone="muted">ml</Text>}
                onSubmitEditing={() => inputRefs.price.current?.focus()}
              />
            )}
          </form.AppField>
        </View>
        <View className={columnClassName}>
          <form.AppField name="price">
            {(field) => (
              <field.TextField
                ref={inputRefs.price}
                label="Price"
                inputMode="decimal"
                enterKeyHint="next"
                leading={<Text tone="muted">{currency}</Text>}
                onSubmitEditing={() => inputRefs.notesText.current?.focus()}
              />
            )}
          </form.AppField>
        </View>
      </View>
      <form.AppField name="purchaseDate">
        {(field) => <PurchaseDateField date={field.state.value} onChange={field.handleChange} />}
      </form.AppField>
    </View>
  );
};
