import { countOccurrences } from "@/lib/collections";

/** In the order in which new fragrances take them. */
export const FRAGRANCE_COLORS = [
  "amber",
  "green",
  "purple",
  "blue",
  "pink",
  "olive",
  "orange",
  "violet",
  "cyan",
  "red",
  "yellow",
  "brown",
] as const;

export type FragranceColor = (typeof FRAGRANCE_COLORS)[number];

export const COLOR_LABELS: Record<FragranceColor, string> = {
  amber: "Amber",
  green: "Green",
  purple: "Purple",
  blue: "Blue",
  pink: "Pink",
  olive: "Olive",
  orange: "Orange",
  violet: "Violet",
  cyan: "Cyan",
  red: "Red",
  yellow: "Yellow",
  brown: "Brown",
};

/**
 * Returns a function that yields the least used color, counting those of `fragrances` and its own
 * earlier results.
 */
export const createColorAllocator = (
  fragrances: readonly { color?: FragranceColor | null }[],
): (() => FragranceColor) => {
  const counts = countOccurrences(fragrances.map((fragrance) => fragrance.color));
  const getCount = (color: FragranceColor): number => counts.get(color) ?? 0;
  return () => {
    const leastUsedColor = FRAGRANCE_COLORS.reduce((best, color) =>
      getCount(color) < getCount(best) ? color : best,
    );
    counts.set(leastUsedColor, getCount(leastUsedColor) + 1);
    return leastUsedColor;
  };
};
