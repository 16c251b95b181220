import type { Combination } from "@/domain/model/combination";
import type { Fragrance } from "@/domain/model/fragrance";
import { DEFAULT_SPRAYS, type Wear, type WearSlot } from "@/domain/model/wear";
import { buildSearchText, createSearchMatcher } from "@/lib/search";

import { type IndexedDiary, listFragrancesByIds, listFragranceWears } from "./indexedDiary";

export interface CombinationUsage {
  combination: Combination;
  fragrances: Fragrance[];
  /** Every wear of exactly this set, newest first, including wears logged before it was saved. */
  wears: Wear[];
}

const listFragranceSetWears = (diary: IndexedDiary, fragranceIds: readonly string[]): Wear[] => {
  const [firstFragranceId = ""] = fragranceIds;
  return listFragranceWears(diary, firstFragranceId).filter(
    ({ items }) =>
      items.length === fragranceIds.length &&
      items.every((item) => fragranceIds.includes(item.fragranceId)),
  );
};

export const getCombinationUsage = (
  diary: IndexedDiary,
  combination: Combination,
): CombinationUsage => ({
  combination,
  fragrances: listFragrancesByIds(diary, combination.fragranceIds),
  wears: listFragranceSetWears(diary, combination.fragranceIds),
});

/** Returns every combination, most worn first, then by name. */
export const listCombinationUsages = (diary: IndexedDiary): CombinationUsage[] =>
  diary.combinations
    .map((combination) => getCombinationUsage(diary, combination))
    .sort((left, right) => right.wears.length - left.wears.length);

export const listFragranceCombinations = (
  diary: IndexedDiary,
  fragranceId: string,
): CombinationUsage[] =>
  listCombinationUsages(diary).filter(({ combination }) =>
    combination.fragranceIds.includes(fragranceId),
  );

/** Matches `query` against each combination's name and its fragrances' names and houses. */
export const searchCombinations = (
  usages: readonly CombinationUsage[],
  query: string,
): CombinationUsage[] => {
  const isMatch = createSearchMatcher(query);
  return usages.filter(({ combination, fragrances }) => {
    const fragranceFields = fragrances.flatMap(({ name, house }) => [name, house]);
    return isMatch(buildSearchText([combination.name, ...fragranceFields]));
  });
};

/** Returns slots in the combination's order, with the sprays of its latest wear or the default. */
export const buildCombinationSlots = ({ combination, wears }: CombinationUsage): WearSlot[] =>
  combination.fragranceIds.map((fragranceId) => {
    const latestItem = wears[0]?.items.find((item) => item.fragranceId === fragranceId);
    return { fragranceId, sprays: latestItem?.sprays ?? DEFAULT_SPRAYS };
  });
