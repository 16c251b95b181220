import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

export const Badge = ({ label }: { label: string }): ReactNode => (
  <View className="bg-muted rounded-md px-2 py-1">
    <Text variant="caption" tone="muted">
      {label}
    </Text>
  </View>
);
