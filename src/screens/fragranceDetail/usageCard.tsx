import type { ReactNode } from "react";
import { View } from "react-native";

import { HEX_BY_COLOR } from "@/components/fragrance/palette";
import { formatUnwornCost } from "@/components/fragrance/usageLabels";
import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progressBar";
import { type Statistic, Statistics } from "@/components/ui/statistics";
import { Text } from "@/components/ui/text";
import { listWearStatistics } from "@/components/wear/wearStatistics";
import type { Fragrance } from "@/domain/model/fragrance";
import type { FragranceColor } from "@/domain/model/fragranceColor";
import type { Wear } from "@/domain/model/wear";
import { getFragranceCost } from "@/domain/queries/costPerWear";
import { countSprays, estimateUsedVolumeMl } from "@/domain/queries/usedVolume";
import type { LocalDate } from "@/lib/localDate";
import { formatCount, formatCurrency, formatNumber } from "@/lib/numberFormat";
import { useSettings } from "@/store/hooks";

interface UsedVolumeProps {
  sprayCount: number;
  sizeMl: number;
  color: FragranceColor;
}

const UsedVolume = ({ sprayCount, sizeMl, color }: UsedVolumeProps): ReactNode => {
  const usedMl = estimateUsedVolumeMl(sprayCount, sizeMl);
  return (
    <View className="border-border gap-2 border-t px-4 py-3.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="detail" className="font-sans-semibold">
          About {formatNumber(usedMl)} of {formatNumber(sizeMl)} ml used
        </Text>
        <Text variant="detail" tone="muted">
          {formatCount(sprayCount, "logged spray")}
        </Text>
      </View>
      <ProgressBar fraction={usedMl / sizeMl} color={HEX_BY_COLOR[color]} />
    </View>
  );
};

interface UsageCardProps {
  fragrance: Fragrance;
  wears: readonly Wear[];
  today: LocalDate;
}

export const UsageCard = ({ fragrance, wears, today }: UsageCardProps): ReactNode => {
  const { currency } = useSettings();
  const cost = getFragranceCost(fragrance, wears.length);
  const costPerWear = cost?.costPerWear ?? null;
  const costStatistics: Statistic[] =
    costPerWear === null
      ? []
      : [{ label: "Per wear", value: formatCurrency(costPerWear, currency) }];

  return (
    <Card>
      <Statistics items={[...listWearStatistics(wears, today), ...costStatistics]} />
      {cost && wears.length === 0 && (
        <View className="border-border flex-row flex-wrap justify-between gap-x-3 border-t px-4 py-3.5">
          <Text variant="detail" tone="muted">
            Cost per wear
          </Text>
          <Text variant="detail" className="font-sans-semibold">
            {formatUnwornCost(cost.price, currency)}
          </Text>
        </View>
      )}
      {fragrance.sizeMl !== null && wears.length > 0 && (
        <UsedVolume
          sprayCount={countSprays(wears, fragrance.id)}
          sizeMl={fragrance.sizeMl}
          color={fragrance.color}
        />
      )}
    </Card>
  );
};
