import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { getWeatherLabel, TAG_LABELS, type Wear } from "@/domain/model/wear";

const NOT_SET_LABEL = "Not set";

export const ConditionsCard = ({ wear }: { wear: Wear }): ReactNode => {
  const conditions = [
    { label: TAG_LABELS.occasion, value: wear.occasion },
    { label: "Weather", value: getWeatherLabel(wear.weather) },
    { label: TAG_LABELS.mood, value: wear.mood },
  ];
  return (
    <Card className="px-4 py-3.5">
      <View className="flex-row flex-wrap gap-3">
        {conditions.map(({ label, value }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${value ?? NOT_SET_LABEL}`}
            className="min-w-[28%] shrink grow"
          >
            <Text variant="detail" tone="muted">
              {label}
            </Text>
            {value === null ? (
              <Text tone="muted">{NOT_SET_LABEL}</Text>
            ) : (
              <Text variant="strong">{value}</Text>
            )}
          </View>
        ))}
      </View>
    </Card>
  );
};
