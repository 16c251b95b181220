import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Thumbnail } from "@/components/fragrance/thumbnail";
import { IconButton } from "@/components/ui/iconButton";
import { useIsCompactLayout } from "@/components/ui/layoutSize";
import { MenuSheet } from "@/components/ui/menuSheet";
import { Stepper } from "@/components/ui/stepper";
import { Text } from "@/components/ui/text";
import { getStatusBadgeLabel } from "@/domain/model/fragrance";
import { MAX_SPRAYS, MIN_SPRAYS, type WearSlot } from "@/domain/model/wear";
import { joinDetails } from "@/lib/text";
import { useSlotFragrances } from "@/store/hooks";

interface SlotRowProps {
  slot: WearSlot;
  slotIndex: number;
  slotCount: number;
  onSpraysChange: (sprays: number) => void;
  onMove: (targetIndex: number) => void;
  onReplace: () => void;
  onRemove: () => void;
}

export const SlotRow = ({
  slot,
  slotIndex,
  slotCount,
  onSpraysChange,
  onMove,
  onReplace,
  onRemove,
}: SlotRowProps): ReactNode => {
  const [fragrance] = useSlotFragrances([slot]);
  const isCompact = useIsCompactLayout();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (fragrance === undefined) {
    return null;
  }

  const stepper = (
    <Stepper
      unit="spray"
      subject={fragrance.name}
      value={slot.sprays}
      min={MIN_SPRAYS}
      max={MAX_SPRAYS}
      onChange={onSpraysChange}
    />
  );

  return (
    <View className="gap-2 py-2.5 pl-2.5">
      <View className="flex-row items-center">
        <Thumbnail fragrances={[fragrance]} size={48} />
        <View className="flex-1 pr-1 pl-2.5">
          <Text variant="name" numberOfLines={2}>
            {fragrance.name}
          </Text>
          <Text variant="detail" tone="muted" numberOfLines={1}>
            {joinDetails([getStatusBadgeLabel(fragrance), fragrance.house])}
          </Text>
        </View>
        {!isCompact && stepper}
        <IconButton
          icon="ellipsis-vertical"
          label={`Options for ${fragrance.name}`}
          size={18}
          tone="muted"
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      {isCompact && <View className="flex-row pl-14.5">{stepper}</View>}
      {isMenuOpen && (
        <MenuSheet
          title={fragrance.name}
          items={[
            { icon: "swap-horizontal", label: "Replace", onPress: onReplace },
            {
              icon: "arrow-up",
              label: "Move up",
              disabled: slotIndex === 0,
              onPress: () => onMove(slotIndex - 1),
            },
            {
              icon: "arrow-down",
              label: "Move down",
              disabled: slotIndex === slotCount - 1,
              onPress: () => onMove(slotIndex + 1),
            },
            { icon: "trash-outline", label: "Remove", tone: "destructive", onPress: onRemove },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
};
