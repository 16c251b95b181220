import type { ReactNode } from "react";

import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** The bottom padding that lets content scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

interface FloatingButtonProps {
  label: string;
  /** Shown beside the icon. */
  shortLabel?: string;
  onPress: () => void;
}

/** The add action of a tab. The tab bar below it already covers the bottom inset. */
export const FloatingButton = ({ label, shortLabel, onPress }: FloatingButtonProps): ReactNode => (
  <Touchable
    aria-label={label}
    className="bg-primary absolute right-5 bottom-4 min-h-14 flex-row items-center gap-1.5 rounded-full px-4 shadow-lg active:opacity-80"
    onPress={onPress}
  >
    <Icon name="add" size={24} tone="inverse" />
    {shortLabel !== undefined && (
      <Text variant="heading" tone="inverse" className="pr-1.5">
        {shortLabel}
      </Text>
    )}
  </Touchable>
);
