import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { mergeClassNames } from "@/lib/classNames";

const VERTICAL_PADDING = 12;

/** Holds a screen's main actions above the home indicator. */
export const BottomBar = ({ className, ...props }: ViewProps): ReactNode => {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={mergeClassNames("gap-3 border-t border-border bg-background px-5", className)}
      style={{ paddingTop: VERTICAL_PADDING, paddingBottom: VERTICAL_PADDING + insets.bottom }}
      {...props}
    />
  );
};
