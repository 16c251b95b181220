import type { ReactNode } from "react";
import { View } from "react-native";

import { HEX_BY_COLOR } from "@/components/fragrance/palette";
import { useIsLargeText } from "@/components/ui/layoutSize";
import { ProgressBar } from "@/components/ui/progressBar";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { FragranceColor } from "@/domain/model/fragranceColor";
import { MAX_RATING, RATING_KEYS, RATING_LABELS, type Wear } from "@/domain/model/wear";
import { countRatedWears, formatAverageRating, getAverageRating } from "@/domain/queries/ratings";
import { formatCount } from "@/lib/numberFormat";

interface AverageRowProps {
  label: string;
  average: number | null;
  color: FragranceColor;
}

const AverageRow = ({ label, average, color }: AverageRowProps): ReactNode => {
  const isLargeText = useIsLargeText();
  const valueLabel = average === null ? "Not rated yet" : formatAverageRating(average);
  return (
    <View
      accessible
      aria-label={`${label}: ${valueLabel}`}
      className={isLargeText ? undefined : "flex-row items-center"}
    >
      <Text className="min-w-24">{label}</Text>
      {average === null ? (
        <Text variant="detail" tone="muted">
          {valueLabel}
        </Text>
      ) : (
        <View className="shrink grow flex-row items-center gap-2">
          <View className="flex-1">
            <ProgressBar fraction={average / MAX_RATING} color={HEX_BY_COLOR[color]} />
          </View>
          <Text variant="strong" className="min-w-7 text-right">
            {valueLabel}
          </Text>
        </View>
      )}
    </View>
  );
};

interface AverageRatingsProps {
  wears: readonly Wear[];
  color: FragranceColor;
}

export const AverageRatings = ({ wears, color }: AverageRatingsProps): ReactNode => {
  const ratedWearCount = countRatedWears(wears);
  return (
    <Section
      title="Performance"
      hint={
        ratedWearCount > 0 ? `Average of ${formatCount(ratedWearCount, "rated wear")}` : undefined
      }
    >
      <View className="gap-2.5">
        {RATING_KEYS.map((ratingKey) => (
          <AverageRow
            key={ratingKey}
            label={RATING_LABELS[ratingKey]}
            average={getAverageRating(wears, ratingKey)}
            color={color}
          />
        ))}
      </View>
    </Section>
  );
};
