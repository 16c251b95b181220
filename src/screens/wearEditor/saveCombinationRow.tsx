import { type ReactNode, useState } from "react";

import { SaveCombinationDialog } from "@/components/combination/saveCombinationDialog";
import { Divider } from "@/components/ui/divider";
import { MenuRow } from "@/components/ui/menuRow";
import type { WearSlot } from "@/domain/model/wear";
import { useSlotCombination } from "@/store/hooks";

import { ExistingCombinationSheet } from "./existingCombinationSheet";

interface SaveCombinationRowProps {
  slots: readonly WearSlot[];
  onApply: (slots: WearSlot[]) => void;
}

/** Offers to save `slots` as a combination, or to open the one that has the same fragrances. */
export const SaveCombinationRow = ({ slots, onApply }: SaveCombinationRowProps): ReactNode => {
  const combination = useSlotCombination(slots);
  const [overlay, setOverlay] = useState<"save" | "existing" | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  return (
    <>
      <Divider />
      {combination ? (
        <MenuRow
          icon="bookmark"
          label="Open existing"
          description={`Saved as ${combination.name}`}
          onPress={() => setOverlay("existing")}
        />
      ) : (
        <MenuRow
          icon="bookmark-outline"
          label="Save as combination"
          onPress={() => setOverlay("save")}
        />
      )}
      {overlay === "save" && <SaveCombinationDialog slots={slots} onClose={closeOverlay} />}
      {overlay === "existing" && combination && (
        <ExistingCombinationSheet
          combination={combination}
          onApply={onApply}
          onClose={closeOverlay}
        />
      )}
    </>
  );
};
