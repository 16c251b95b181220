import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { mergeClassNames } from "@/lib/classNames";

export const Card = ({ className, ...props }: ViewProps): ReactNode => (
  <View
    className={mergeClassNames(
      "border-border bg-card overflow-hidden rounded-2xl border",
      className,
    )}
    {...props}
  />
);
