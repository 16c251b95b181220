import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

interface LabeledFieldProps extends PropsWithChildren {
  label: string;
}

export const LabeledField = ({ label, children }: LabeledFieldProps): ReactNode => (
  <View className="gap-1.5">
    <Text variant="label" tone="muted">
      {label}
    </Text>
    {children}
  </View>
);
