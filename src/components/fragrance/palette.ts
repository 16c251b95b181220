import type { FragranceColor } from "@/domain/model/fragranceColor";

/** The same in both themes. */
export const HEX_BY_COLOR: Record<FragranceColor, string> = {
  amber: "#E09A3E",
  green: "#4FA585",
  purple: "#B067A8",
  blue: "#5486DB",
  pink: "#EE9DB4",
  olive: "#9DB259",
  orange: "#F0805F",
  violet: "#9A8BE0",
  cyan: "#5FBFCF",
  red: "#D9536A",
  yellow: "#EBCB52",
  brown: "#A67B5B",
};

/** The opacity of a fragrance's color behind its artwork. */
export const TINT_OPACITY = 0.14;

const TINT_ALPHA_HEX = Math.round(TINT_OPACITY * 255).toString(16);

export const getTintColor = (color: FragranceColor): string => HEX_BY_COLOR[color] + TINT_ALPHA_HEX;
