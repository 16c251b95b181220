import { type ReactNode, useState } from "react";
import Animated, { FadeIn, LayoutAnimationConfig } from "react-native-reanimated";

import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { MenuRow } from "@/components/ui/menuRow";
import { Section } from "@/components/ui/section";
import { moveSlot, setSlotFragrance, setSlotSprays } from "@/domain/input/slots";
import { MIN_COMBINATION_SIZE } from "@/domain/model/combination";
import { getFragranceIds, MAX_SLOT_COUNT, type WearSlot } from "@/domain/model/wear";

import { AddRow } from "./addRow";
import { CombinationPickerSheet } from "./combinationPickerSheet";
import { FragrancePickerSheet } from "./fragrancePickerSheet";
import { SaveCombinationRow } from "./saveCombinationRow";
import { SlotRow } from "./slotRow";

interface SlotsFieldProps {
  slots: WearSlot[];
  onChange: (slots: WearSlot[]) => void;
}

const getPickerTitle = (slotIndex: number, slotCount: number): string => {
  if (slotIndex < slotCount) {
    return "Replace fragrance";
  }
  return slotCount === 0 ? "Choose a fragrance" : "Add a layer";
};

export const SlotsField = ({ slots, onChange }: SlotsFieldProps): ReactNode => {
  const [pickerSlotIndex, setPickerSlotIndex] = useState<number | null>(null);
  const [isPickingCombination, setIsPickingCombination] = useState(false);

  return (
    <Section
      title="Fragrances"
      action={{ label: "Apply saved combo", onPress: () => setIsPickingCombination(true) }}
    >
      <Card>
        <LayoutAnimationConfig skipEntering>
          {slots.map((slot, slotIndex) => (
            <Animated.View key={slot.fragranceId} entering={FadeIn.duration(250)}>
              <SlotRow
                slot={slot}
                slotIndex={slotIndex}
                slotCount={slots.length}
                onSpraysChange={(sprays) => onChange(setSlotSprays(slots, slotIndex, sprays))}
                onMove={(targetIndex) => onChange(moveSlot(slots, slotIndex, targetIndex))}
                onReplace={() => setPickerSlotIndex(slotIndex)}
                onRemove={() => onChange(slots.filter((otherSlot) => otherSlot !== slot))}
              />
              <Divider />
            </Animated.View>
          ))}
        </LayoutAnimationConfig>
        {slots.length === 0 ? (
          <AddRow
            label="Choose a fragrance"
            description="Then layer up to two more"
            className="px-2.5"
            onPress={() => setPickerSlotIndex(0)}
          />
        ) : (
          <MenuRow
            icon="add"
            label="Add a layer"
            value={`${slots.length} of ${MAX_SLOT_COUNT}`}
            disabled={slots.length === MAX_SLOT_COUNT}
            onPress={() => setPickerSlotIndex(slots.length)}
          />
        )}
        {slots.length >= MIN_COMBINATION_SIZE && (
          <SaveCombinationRow slots={slots} onApply={onChange} />
        )}
      </Card>
      {pickerSlotIndex !== null && (
        <FragrancePickerSheet
          title={getPickerTitle(pickerSlotIndex, slots.length)}
          wearFragranceIds={getFragranceIds(slots)}
          onPick={(fragranceId) => onChange(setSlotFragrance(slots, pickerSlotIndex, fragranceId))}
          onClose={() => setPickerSlotIndex(null)}
        />
      )}
      {isPickingCombination && (
        <CombinationPickerSheet onApply={onChange} onClose={() => setIsPickingCombination(false)} />
      )}
    </Section>
  );
};
