import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { WEATHER_ICONS } from "@/components/wear/weatherIcons";
import { type Wear, WEATHER_LABELS } from "@/domain/model/wear";
import { formatAverageRating, getTopRatedConditions } from "@/domain/queries/ratings";

interface ConditionBadgeProps {
  icon: IconName;
  label: string;
  averageRating: number;
}

const ConditionBadge = ({ icon, label, averageRating }: ConditionBadgeProps): ReactNode => {
  const ratingLabel = formatAverageRating(averageRating);
  return (
    <View
      accessible
      aria-label={`${label}, rated ${ratingLabel} overall`}
      className="bg-muted min-h-9 shrink flex-row items-center gap-1.5 rounded-full px-3.5 py-1"
    >
      <Icon name={icon} size={16} />
      <Text variant="label" className="shrink pr-1">
        {label}
      </Text>
      <Icon name="star" size={12} tone="rating" />
      <Text variant="label" tone="muted" className="-ml-0.5">
        {ratingLabel}
      </Text>
    </View>
  );
};

export const WorksBestSection = ({ wears }: { wears: readonly Wear[] }): ReactNode => {
  const { weather, occasion } = getTopRatedConditions(wears);
  if (weather === null && occasion === null) {
    return null;
  }
  return (
    <Section title="Works best">
      <View className="flex-row flex-wrap gap-2">
        {weather && (
          <ConditionBadge
            icon={WEATHER_ICONS[weather.value]}
            label={WEATHER_LABELS[weather.value]}
            averageRating={weather.averageRating}
          />
        )}
        {occasion && (
          <ConditionBadge
            icon="location-outline"
            label={occasion.value}
            averageRating={occasion.averageRating}
          />
        )}
      </View>
    </Section>
  );
};
