import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { mergeClassNames } from "@/lib/classNames";

export const Card = ({ className, ...props }: ViewProps): ReactNode => (
  <View
    className={mergeClassNames(
      "overflow-hidden rounded-2xl border border-border bg-card",
      className,
    )}
    {...props}
  />
);
