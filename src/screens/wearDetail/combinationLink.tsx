import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { SaveCombinationDialog } from "@/components/combination/saveCombinationDialog";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { WearSlot } from "@/domain/model/wear";
import { useSlotCombination } from "@/store/hooks";

/** Names the combination of a layered wear, or offers to save one. */
export const CombinationLink = ({ slots }: { slots: readonly WearSlot[] }): ReactNode => {
  const navigation = useNavigation();
  const combination = useSlotCombination(slots);
  const [isSaving, setIsSaving] = useState(false);

  const handlePress = (): void => {
    if (combination) {
      navigation.navigate("CombinationDetail", { combinationId: combination.id });
    } else {
      setIsSaving(true);
    }
  };

  return (
    <>
      <Touchable className="-mb-2 flex-row items-center gap-1.5" onPress={handlePress}>
        <Icon name={combination ? "bookmark" : "bookmark-outline"} size={16} tone="muted" />
        <Text variant="detail" tone="muted" className="flex-1">
          {combination && "Saved as "}
          <Text variant="detail" className="font-sans-semibold">
            {combination?.name ?? "Save as combination"}
          </Text>
        </Text>
      </Touchable>
      {isSaving && <SaveCombinationDialog slots={slots} onClose={() => setIsSaving(false)} />}
    </>
  );
};
