import { useNavigation } from "@react-navigation/native";
import { revalidateLogic } from "@tanstack/react-form";
import { createRef, useRef, useState } from "react";
import type { TextInput } from "react-native";
import { z } from "zod";

import { useAppForm } from "@/components/form/appForm";
import type { EditorLayoutHandle } from "@/components/form/editorLayout";
import { useSingleSave } from "@/components/form/useSingleSave";
import { showToast } from "@/components/ui/toast";
import { createFragranceInputSchema, type FragranceInput } from "@/domain/input/fragranceInput";
import { type Fragrance, STATUS_LABELS } from "@/domain/model/fragrance";
import type { PhotoSelection } from "@/store/actions/fragranceActions";
import { useDiaryActions } from "@/store/hooks";
import { useToday } from "@/store/useToday";

/** The fields that can be invalid, from the top of the screen down. */
const TEXT_FIELD_NAMES = ["name", "house", "sizeMl", "price", "notesText"] as const;

/** The fragrance as it was when the editor opened. */
export interface FragranceDraft {
  fragranceId: string;
  isNew: boolean;
  values: FragranceInput & { photo: PhotoSelection };
}

// oxlint-disable-next-line typescript/explicit-function-return-type -- TanStack Form's type can only be inferred.
export const useFragranceEditor = ({ fragranceId, isNew, values }: FragranceDraft) => {
  const navigation = useNavigation();
  const today = useToday();
  const { saveFragrance } = useDiaryActions();
  const { saveOnce, hasSaved } = useSingleSave();
  const schema = createFragranceInputSchema(today, values.purchaseDate);
  const layoutRef = useRef<EditorLayoutHandle>(null);
  const [inputRefs] = useState(() => ({
    name: createRef<TextInput>(),
    house: createRef<TextInput>(),
    sizeMl: createRef<TextInput>(),
    price: createRef<TextInput>(),
    notesText: createRef<TextInput>(),
  }));

  const handleSaved = ({ status }: Fragrance): void => {
    if (isNew) {
      showToast({ message: `Added to ${STATUS_LABELS[status]}` });
    }
    navigation.goBack();
  };

  const form = useAppForm({
    defaultValues: values,
    validationLogic: revalidateLogic(),
    // The validator's type must cover every field, and the photo has no rule.
    validators: { onDynamic: schema.and(z.object({ photo: z.custom<PhotoSelection>() })) },
    onSubmit: ({ value }) =>
      saveOnce(() => saveFragrance(fragranceId, schema.parse(value), value.photo), handleSaved),
    onSubmitInvalid: ({ formApi }) => {
      const fieldName = TEXT_FIELD_NAMES.find(
        (name) => formApi.getFieldMeta(name)?.isValid === false,
      );
      if (fieldName !== undefined) {
        layoutRef.current?.revealInput(inputRefs[fieldName].current);
      }
    },
  });

  return { form, layoutRef, inputRefs, hasSaved };
};

export type FragranceEditor = ReturnType<typeof useFragranceEditor>;
