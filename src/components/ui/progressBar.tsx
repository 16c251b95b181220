import type { ReactNode } from "react";
import { View } from "react-native";

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color: string;
}

/** A decorative bar. Text beside it must state the value. */
export const ProgressBar = ({ fraction, color }: ProgressBarProps): ReactNode => (
  <View className="bg-muted h-1.5 overflow-hidden rounded-full">
    <View
      className="h-full min-w-1.5 rounded-full"
      style={{ width: `${fraction * 100}%`, backgroundColor: color }}
    />
  </View>
);
