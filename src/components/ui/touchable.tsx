import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

import { mergeClassNames } from "@/lib/classNames";

/** The base of every control: a 44-point target with pressed and disabled states. */
export const Touchable = ({ className, disabled, ...props }: PressableProps): ReactNode => (
  <Pressable
    role="button"
    disabled={disabled}
    className={mergeClassNames(
      "min-h-11 min-w-11",
      disabled ? "opacity-40" : "active:opacity-60",
      className,
    )}
    {...props}
  />
);
