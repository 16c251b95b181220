import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

export interface Statistic {
  label: string;
  value: string;
}

/** Large figures side by side, which wrap when they do not fit. */
export const Statistics = ({ items }: { items: readonly Statistic[] }): ReactNode => (
  <View className="flex-row flex-wrap gap-x-4 gap-y-3 px-4 py-3.5">
    {items.map(({ label, value }) => (
      <View key={label} accessible aria-label={`${label}: ${value}`} className="shrink grow">
        <Text variant="title">{value}</Text>
        <Text variant="detail" tone="muted">
          {label}
        </Text>
      </View>
    ))}
  </View>
);
