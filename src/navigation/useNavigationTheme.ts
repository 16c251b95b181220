import type { Theme } from "@react-navigation/native";

import { useIsDarkTheme, useThemeColor } from "@/components/ui/theme";

// Each family has one weight. Android uses the system font when another weight is requested.
const FONTS: Theme["fonts"] = {
  regular: { fontFamily: "Inter_400Regular", fontWeight: "normal" },
  medium: { fontFamily: "Inter_500Medium", fontWeight: "normal" },
  bold: { fontFamily: "Inter_600SemiBold", fontWeight: "normal" },
  heavy: { fontFamily: "Inter_600SemiBold", fontWeight: "normal" },
};

export const useNavigationTheme = (): Theme => {
  const dark = useIsDarkTheme();
  const background = useThemeColor("background");
  const foreground = useThemeColor("foreground");
  const border = useThemeColor("border");
  return {
    dark,
    fonts: FONTS,
    colors: {
      background,
      border,
      card: background,
      text: foreground,
      primary: foreground,
      notification: foreground,
    },
  };
};
