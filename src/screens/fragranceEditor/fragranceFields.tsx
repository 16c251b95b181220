import type { ReactNode } from "react";
import { View } from "react-native";

import { DiscardGuard } from "@/components/form/discardGuard";
import { EditorLayout } from "@/components/form/editorLayout";
import { LabeledField } from "@/components/form/labeledField";
import { HeartToggle } from "@/components/fragrance/favoriteButton";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";

import { ChoiceFields } from "./choiceFields";
import { DeleteFragranceButton } from "./deleteFragranceButton";
import { NameFields } from "./nameFields";
import { PhotoField } from "./photoField";
import { PurchaseFields } from "./purchaseFields";
import { type FragranceDraft, useFragranceEditor } from "./useFragranceEditor";

export const FragranceFields = ({ draft }: { draft: FragranceDraft }): ReactNode => {
  const { form, layoutRef, inputRefs, hasSaved } = useFragranceEditor(draft);
  const { fragranceId } = draft;

  return (
    <form.AppForm>
      <EditorLayout
        ref={layoutRef}
        saveButton={<Button label="Save" onPress={() => void form.handleSubmit()} />}
      >
        <PhotoField form={form} fragranceId={fragranceId} />
        <NameFields form={form} inputRefs={inputRefs} fragranceId={fragranceId} />
        <ChoiceFields form={form} />
        <PurchaseFields form={form} inputRefs={inputRefs} />
        <View className="-my-2 -mr-2.5 flex-row items-center justify-between">
          <Text>Favorite</Text>
          <form.AppField name="favorite">
            {(field) => (
              <HeartToggle
                label="Favorite"
                isFavorite={field.state.value}
                onPress={() => field.handleChange((isFavorite) => !isFavorite)}
              />
            )}
          </form.AppField>
        </View>
        <LabeledField label="Notes">
          <form.AppField name="notesText">
            {(field) => (
              <field.NoteField
                ref={inputRefs.notesText}
                aria-label="Notes"
                placeholder="Scent notes, batch, where you found it"
              />
            )}
          </form.AppField>
        </LabeledField>
        {!draft.isNew && <DeleteFragranceButton fragranceId={fragranceId} />}
      </EditorLayout>
      <DiscardGuard hasSaved={hasSaved} />
    </form.AppForm>
  );
};
