import { type ReactNode, useState } from "react";

import { DeletedRecordExit } from "@/components/deletedRecordExit";
import { buildDefaultFragranceDetails, toFragranceInput } from "@/domain/input/fragranceInput";
import type { StackScreenProps } from "@/navigation/routes";
import { toPhotoSelection } from "@/store/actions/fragranceActions";
import { useDiary, useDiaryActions } from "@/store/hooks";

import { FragranceFields } from "./fragranceFields";
import type { FragranceDraft } from "./useFragranceEditor";

export const FragranceEditorScreen = ({
  route,
}: StackScreenProps<"FragranceEditor">): ReactNode => {
  const { fragranceId, prefill } = route.params;
  const diary = useDiary();
  const { generateFragranceId } = useDiaryActions();
  const fragrance = fragranceId === undefined ? undefined : diary.fragranceById.get(fragranceId);
  const [draft] = useState<FragranceDraft>(() => ({
    fragranceId: fragranceId ?? generateFragranceId(),
    isNew: fragranceId === undefined,
    values: {
      ...toFragranceInput(
        fragrance ?? { ...buildDefaultFragranceDetails(diary.fragrances), ...prefill },
      ),
      photo: toPhotoSelection(fragrance?.photoUri ?? null),
    },
  }));

  return draft.isNew || fragrance ? <FragranceFields draft={draft} /> : <DeletedRecordExit />;
};
