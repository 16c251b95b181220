import type { ReactNode } from "react";

import { PromptDialog } from "@/components/form/promptDialog";
import { playLightHaptic } from "@/components/ui/haptics";
import { showToast } from "@/components/ui/toast";
import { combinationSchema, suggestCombinationName } from "@/domain/model/combination";
import { getFragranceIds, type WearSlot } from "@/domain/model/wear";
import { useDiaryActions, useSlotFragrances } from "@/store/hooks";

interface SaveCombinationDialogProps {
  slots: readonly WearSlot[];
  onClose: () => void;
}

export const SaveCombinationDialog = ({
  slots,
  onClose,
}: SaveCombinationDialogProps): ReactNode => {
  const { createCombination } = useDiaryActions();
  const fragrances = useSlotFragrances(slots);
  return (
    <PromptDialog
      title="Name this combination"
      label="Combination name"
      initialText={suggestCombinationName(fragrances)}
      inputProps={{ autoCapitalize: "words" }}
      schema={combinationSchema.shape.name}
      submitLabel="Save combination"
      onSubmit={(name) => {
        createCombination(name, getFragranceIds(slots));
        playLightHaptic();
        showToast({ message: "Combination saved" });
      }}
      onClose={onClose}
    />
  );
};
