import { type ClassValue, clsx } from "clsx";
import { twMerge } from "tailwind-merge";

/** Joins conditional Tailwind classes. A later class overrides an earlier one of the same kind. */
export const mergeClassNames = (...classNames: ClassValue[]): string => twMerge(clsx(classNames));
