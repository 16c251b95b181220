import type { ReactNode } from "react";
import { View } from "react-native";

import { mergeClassNames } from "@/lib/classNames";

import { Icon, type IconName } from "./icon";
import { Text, type Tone } from "./text";
import { Touchable } from "./touchable";

export interface MenuRowProps {
  label: string;
  icon?: IconName;
  /** Shown below `label`. */
  description?: string;
  /** Shown at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  tone?: Tone;
  isSelected?: boolean;
  disabled?: boolean;
  className?: string;
  onPress: () => void;
}

export const MenuRow = ({
  label,
  icon,
  description,
  value,
  trailing,
  tone,
  isSelected,
  className,
  ...props
}: MenuRowProps): ReactNode => (
  <Touchable
    aria-label={label}
    aria-valuetext={value}
    aria-selected={isSelected}
    accessibilityHint={description}
    className={mergeClassNames("min-h-12.5 flex-row items-center gap-3 px-4 py-3", className)}
    {...props}
  >
    {icon && <Icon name={icon} tone={tone} />}
    <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
      <View className="shrink">
        <Text tone={tone} className={isSelected ? "font-sans-semibold" : undefined}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="detail" tone="muted" numberOfLines={3}>
            {description}
          </Text>
        )}
      </View>
      {value !== undefined && <Text tone="muted">{value}</Text>}
    </View>
    {isSelected && <Icon name="checkmark" />}
    {trailing}
  </Touchable>
);
