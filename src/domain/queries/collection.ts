import {
  type Fragrance,
  type FragranceStatus,
  hasActiveStatus,
  isArchived,
} from "@/domain/model/fragrance";
import { memoizeByReference } from "@/lib/memoize";
import { buildSearchText, createSearchMatcher } from "@/lib/search";
import { compareCodeUnits } from "@/lib/text";

import type { FragranceUsage, IndexedDiary } from "./indexedDiary";

export type CollectionSegment = FragranceStatus | "all";

export const COLLECTION_SORTS = ["name", "wearCount", "lastWorn", "dateAdded"] as const;
export type CollectionSort = (typeof COLLECTION_SORTS)[number];

export interface CollectionFilter {
  query: string;
  isFavoritesOnly: boolean;
}

type UsageComparator = (left: FragranceUsage, right: FragranceUsage) => number;

const COMPARATORS: Record<Exclude<CollectionSort, "name">, UsageComparator> = {
  wearCount: (left, right) => right.wearCount - left.wearCount,
  lastWorn: (left, right) => compareCodeUnits(right.lastWornDate ?? "", left.lastWornDate ?? ""),
  dateAdded: (left, right) => compareCodeUnits(right.fragrance.createdAt, left.fragrance.createdAt),
};

const getSearchText = memoizeByReference((fragrance: Fragrance) =>
  buildSearchText([fragrance.name, fragrance.house, fragrance.notesText]),
);

/** Returns the fragrances whose name, house and notes hold every word of `query`, by name. */
export const searchFragrances = (diary: IndexedDiary, query: string): readonly FragranceUsage[] => {
  if (query.trim() === "") {
    return diary.fragranceUsages;
  }
  const isMatch = createSearchMatcher(query);
  return diary.fragranceUsages.filter((usage) => isMatch(getSearchText(usage.fragrance)));
};

/** `usages` must be ordered by name, which the stable sort keeps for ties. */
export const sortUsages = (
  usages: readonly FragranceUsage[],
  sort: CollectionSort,
): readonly FragranceUsage[] => (sort === "name" ? usages : [...usages].sort(COMPARATORS[sort]));

/** Returns the fragrances of each segment that match `filter`, by name. */
export const listCollectionSegments = (
  diary: IndexedDiary,
  { query, isFavoritesOnly }: CollectionFilter,
): Record<CollectionSegment, readonly FragranceUsage[]> => {
  const matches = searchFragrances(diary, query).filter(
    ({ fragrance }) => !isFavoritesOnly || fragrance.favorite,
  );
  return {
    owned: matches.filter(({ fragrance }) => hasActiveStatus(fragrance, "owned")),
    to_test: matches.filter(({ fragrance }) => hasActiveStatus(fragrance, "to_test")),
    all: matches,
  };
};

/**
 * Returns Owned, then To Test fragrances, each most recently worn first. Archived fragrances follow
 * only when there is a `query`.
 */
export const listPickerFragrances = (diary: IndexedDiary, query: string): FragranceUsage[] => {
  const matches = sortUsages(searchFragrances(diary, query), "lastWorn");
  const hasQuery = query.trim() !== "";
  return [
    ...matches.filter(({ fragrance }) => hasActiveStatus(fragrance, "owned")),
    ...matches.filter(({ fragrance }) => hasActiveStatus(fragrance, "to_test")),
    ...matches.filter(({ fragrance }) => hasQuery && isArchived(fragrance)),
  ];
};
