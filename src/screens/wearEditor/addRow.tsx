import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { mergeClassNames } from "@/lib/classNames";

interface AddRowProps {
  label: string;
  description: string;
  icon?: "add" | "create-outline";
  className?: string;
  onPress: () => void;
}

/** A row with a dashed outline in the position of a thumbnail. */
export const AddRow = ({
  label,
  description,
  icon = "add",
  className,
  onPress,
}: AddRowProps): ReactNode => (
  <Touchable
    aria-label={label}
    className={mergeClassNames("flex-row items-center gap-3 py-2.5", className)}
    onPress={onPress}
  >
    <View className="border-icon-inactive size-12 items-center justify-center rounded-lg border border-dashed">
      <Icon name={icon} />
    </View>
    <View className="flex-1">
      <Text className="font-sans-medium">{label}</Text>
      <Text variant="detail" tone="muted" numberOfLines={2}>
        {description}
      </Text>
    </View>
  </Touchable>
);
