import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { mergeClassNames } from "@/lib/classNames";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface ChipProps {
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export const Chip = ({
  label,
  accessibilityLabel,
  icon,
  trailingIcon,
  isSelected = false,
  ...props
}: ChipProps): ReactNode => {
  const tone = isSelected ? "inverse" : "default";
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-selected={isSelected}
      className="shrink justify-center py-1"
      {...props}
    >
      <View
        className={mergeClassNames(
          "min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1",
          isSelected ? "border-primary bg-primary" : "border-border",
          icon && "gap-1.25 pr-3 pl-2.5",
        )}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="label" tone={tone} numberOfLines={1} className="max-w-60 shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} tone={tone} />}
      </View>
    </Touchable>
  );
};

/** Chips that wrap onto further lines. */
export const ChipGroup = ({ children }: PropsWithChildren): ReactNode => (
  <View className="flex-row flex-wrap gap-x-2">{children}</View>
);

/** One line of chips that scrolls under the screen's side padding. */
export const ChipScroller = ({ children }: PropsWithChildren): ReactNode => (
  <ScrollView
    horizontal
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    className="-mx-5 grow-0"
    contentContainerClassName="gap-2 px-5"
  >
    {children}
  </ScrollView>
);
