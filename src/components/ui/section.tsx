import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";
import { Touchable } from "./touchable";

export interface SectionAction {
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  onPress: () => void;
}

interface SectionProps extends PropsWithChildren {
  title: string;
  hint?: string;
  action?: SectionAction;
}

export const Section = ({ title, hint, action, children }: SectionProps): ReactNode => (
  // The title row is as tall as a touch target. The negative margin keeps the section gap even.
  <View className="-mt-2.5">
    <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {hint !== undefined && (
        <Text variant="detail" tone="muted">
          {hint}
        </Text>
      )}
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel}
          className="items-end justify-center"
          onPress={action.onPress}
        >
          <Text variant="detail" className="font-sans-medium">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
    {children}
  </View>
);
