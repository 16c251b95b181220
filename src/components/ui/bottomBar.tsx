import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const VERTICAL_PADDING = 12;

/** Holds a screen's main actions above the home indicator. */
export const BottomBar = (props: Pick<ViewProps, "children" | "onLayout">): ReactNode => {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="border-border bg-background border-t px-5"
      style={{ paddingTop: VERTICAL_PADDING, paddingBottom: VERTICAL_PADDING + insets.bottom }}
      {...props}
    />
  );
};
