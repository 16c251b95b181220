import type { ReactNode } from "react";
import { View } from "react-native";

import { CombinationCard } from "@/components/combination/combinationCard";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import type { Combination } from "@/domain/model/combination";
import type { WearSlot } from "@/domain/model/wear";
import { buildCombinationSlots, getCombinationUsage } from "@/domain/queries/combinations";
import { useDiary } from "@/store/hooks";

interface ExistingCombinationSheetProps {
  combination: Combination;
  onApply: (slots: WearSlot[]) => void;
  onClose: () => void;
}

export const ExistingCombinationSheet = ({
  combination,
  onApply,
  onClose,
}: ExistingCombinationSheetProps): ReactNode => {
  const usage = getCombinationUsage(useDiary(), combination);

  const applyCombination = (): void => {
    onClose();
    onApply(buildCombinationSlots(usage));
  };

  return (
    <Sheet title="Already saved" onClose={onClose}>
      <View className="gap-4 px-5">
        <CombinationCard usage={usage} onPress={applyCombination} />
        <Button label="Apply this combination" onPress={applyCombination} />
      </View>
    </Sheet>
  );
};
