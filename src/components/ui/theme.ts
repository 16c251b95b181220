import { useCSSVariable, useUniwind } from "uniwind";

type ColorToken = "background" | "foreground" | "muted-foreground" | "border";

/** Returns a color of theme.css, for props that cannot take a class name. */
export const useThemeColor = (token: ColorToken): string =>
  String(useCSSVariable(`--color-${token}`));

export const useIsDarkTheme = (): boolean => useUniwind().theme === "dark";
