import { cva, type VariantProps } from "class-variance-authority";
import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { mergeClassNames } from "@/lib/classNames";

/** The scale limit for text in a grid or a bar, whose width cannot grow with the text. */
export const GRID_MAX_FONT_SCALE = 1.4;

export const TONE_CLASS_NAMES = {
  default: "text-foreground",
  muted: "text-muted-foreground",
  inactive: "text-icon-inactive",
  inverse: "text-primary-foreground",
  rating: "text-rating",
  favorite: "text-favorite",
  destructive: "text-destructive",
};
export type Tone = keyof typeof TONE_CLASS_NAMES;

const getTextClassName = cva("", {
  variants: {
    variant: {
      display: "font-serif text-4xl tracking-[-0.6px]",
      title: "font-serif text-3xl tracking-[-0.4px]",
      subtitle: "font-serif text-2xl tracking-[-0.3px]",
      name: "font-serif text-xl",
      heading: "font-sans-semibold text-lg",
      strong: "font-sans-semibold text-base",
      body: "font-sans text-base",
      label: "font-sans-medium text-sm",
      detail: "font-sans text-xs",
      caption: "font-sans-medium text-2xs",
    },
    tone: TONE_CLASS_NAMES,
  },
  defaultVariants: { variant: "body", tone: "default" },
});

export type TextProps = NativeTextProps & VariantProps<typeof getTextClassName>;

export const Text = ({ variant, tone, className, ...props }: TextProps): ReactNode => (
  <NativeText
    className={mergeClassNames(getTextClassName({ variant, tone }), className)}
    {...props}
  />
);
