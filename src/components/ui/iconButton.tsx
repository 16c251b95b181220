import type { ReactNode } from "react";

import { mergeClassNames } from "@/lib/classNames";

import { Icon, type IconName } from "./icon";
import type { Tone } from "./text";
import { Touchable } from "./touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  "aria-valuetext"?: string;
  size?: number;
  tone?: Tone;
  disabled?: boolean;
  className?: string;
  onPress: () => void;
}

export const IconButton = ({
  icon,
  label,
  size,
  tone,
  className,
  ...props
}: IconButtonProps): ReactNode => (
  <Touchable
    aria-label={label}
    className={mergeClassNames("size-11 items-center justify-center", className)}
    {...props}
  >
    <Icon name={icon} size={size} tone={tone} />
  </Touchable>
);
