import type { ReactNode } from "react";
import { View } from "react-native";

import { Thumbnail } from "@/components/fragrance/thumbnail";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { CombinationUsage } from "@/domain/queries/combinations";

import { describeCombination, formatTimesWorn, getCombinationSubtitle } from "./combinationLabels";

interface CombinationRowProps {
  usage: CombinationUsage;
  onPress: () => void;
}

export const CombinationRow = ({ usage, onPress }: CombinationRowProps): ReactNode => (
  <Touchable
    aria-label={describeCombination(usage)}
    className="flex-row items-center gap-3 py-2"
    onPress={onPress}
  >
    <Thumbnail fragrances={usage.fragrances} size={60} />
    <View className="flex-1">
      <Text variant="name" numberOfLines={2}>
        {usage.combination.name}
      </Text>
      <Text variant="detail" tone="muted" numberOfLines={1}>
        {getCombinationSubtitle(usage)}
      </Text>
      <Text variant="detail" className="font-sans-medium">
        {formatTimesWorn(usage.wears.length)}
      </Text>
    </View>
    <Icon name="chevron-forward" size={18} tone="inactive" />
  </Touchable>
);
