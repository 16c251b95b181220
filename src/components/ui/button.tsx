import { cva } from "class-variance-authority";
import type { ReactNode } from "react";

import { mergeClassNames } from "@/lib/classNames";

import { Icon, type IconName } from "./icon";
import { Text, type Tone } from "./text";
import { Touchable } from "./touchable";

type ButtonVariant = "primary" | "outline" | "destructive";

const getButtonClassName = cva(
  "min-h-12.5 flex-row items-center justify-center gap-2 rounded-xl px-4 py-2",
  {
    variants: {
      variant: {
        primary: "bg-primary",
        outline: "border-border border",
        destructive: "border-destructive/40 border",
      },
    },
  },
);

const TONE_BY_VARIANT: Record<ButtonVariant, Tone> = {
  primary: "inverse",
  outline: "default",
  destructive: "destructive",
};

interface ButtonProps {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  disabled?: boolean;
  className?: string;
  onPress: () => void;
}

export const Button = ({
  label,
  icon,
  variant = "primary",
  className,
  ...props
}: ButtonProps): ReactNode => (
  <Touchable
    aria-label={label}
    className={mergeClassNames(getButtonClassName({ variant }), className)}
    {...props}
  >
    {icon && <Icon name={icon} tone={TONE_BY_VARIANT[variant]} />}
    <Text variant="heading" tone={TONE_BY_VARIANT[variant]} className="shrink text-center">
      {label}
    </Text>
  </Touchable>
);
