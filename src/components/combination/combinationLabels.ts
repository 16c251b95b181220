import { joinFragranceNames } from "@/domain/model/fragrance";
import type { CombinationUsage } from "@/domain/queries/combinations";
import { formatCount } from "@/lib/numberFormat";

export const formatTimesWorn = (wearCount: number): string =>
  wearCount === 0 ? "Not worn yet" : `Worn ${formatCount(wearCount, "time")}`;

/** Returns the fragrance names, or their houses when the names are also the combination's name. */
export const getCombinationSubtitle = ({ combination, fragrances }: CombinationUsage): string => {
  const names = joinFragranceNames(fragrances);
  return names === combination.name ? fragrances.map(({ house }) => house).join(" + ") : names;
};

/** Returns the accessibility label of a combination's row or card. */
export const describeCombination = ({ combination, fragrances, wears }: CombinationUsage): string =>
  `${combination.name}, ${joinFragranceNames(fragrances)}, ${formatTimesWorn(wears.length)}`;

export const NO_COMBINATIONS_TITLE = "No combinations yet";
export const NO_COMBINATIONS_MESSAGE =
  "Layer two or three fragrances in a wear, then choose “Save as combination”.";
