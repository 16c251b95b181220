import type { ReactNode } from "react";
import { View } from "react-native";

import { formatCount, pluralizeNoun } from "@/lib/numberFormat";

import { IconButton } from "./iconButton";
import { Text } from "./text";

interface StepperProps {
  /** The singular noun of what is counted. */
  unit: string;
  /** What the count belongs to, for screen readers. */
  subject: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export const Stepper = ({ unit, subject, value, min, max, onChange }: StepperProps): ReactNode => (
  <View className="bg-muted flex-row items-center rounded-lg">
    <IconButton
      icon="remove"
      label={`Fewer ${unit}s of ${subject}`}
      size={18}
      aria-valuetext={String(value)}
      disabled={value <= min}
      onPress={() => onChange(value - 1)}
    />
    <View
      accessible
      aria-label={`${formatCount(value, unit)} of ${subject}`}

      className="pointer-events-none -mx-2 min-w-9.5 items-center"
    >
      <Text variant="strong">{value}</Text>
      <Text variant="caption" tone="muted" className="-mt-0.5">
        {pluralizeNoun(value, unit)}
      </Text>
    </View>
    <IconButton
      icon="add"
      label={`More ${unit}s of ${subject}`}
      size={18}
      aria-valuetext={String(value)}
      disabled={value >= max}
      onPress={() => onChange(value + 1)}
    />
  </View>
);
