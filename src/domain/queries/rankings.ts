import { type Fragrance, getAddedDate, hasActiveStatus } from "@/domain/model/fragrance";
import { getFragranceIds, type Wear } from "@/domain/model/wear";
import { countOccurrences } from "@/lib/collections";
import { addLocalDays, getTrailingRange, type LocalDate } from "@/lib/localDate";
import { compareCodeUnits } from "@/lib/text";

import { sortUsages } from "./collection";
import { listWearsInRange } from "./history";
import type { FragranceUsage, IndexedDiary } from "./indexedDiary";

export const ROTATION_DAY_COUNT = 90;

export interface FragranceWearCount {
  fragrance: Fragrance;
  wearCount: number;
}

/** Returns the fragrances of `wears`, most worn in `wears` first, then by name. */
export const rankFragrancesInWears = (
  diary: IndexedDiary,
  wears: readonly Wear[],
): FragranceWearCount[] => {
  const wearCounts = countOccurrences(getFragranceIds(wears.flatMap((wear) => wear.items)));
  return diary.fragrances
    .filter((fragrance) => wearCounts.has(fragrance.id))
    .map((fragrance) => ({ fragrance, wearCount: wearCounts.get(fragrance.id) ?? 0 }))
    .sort((left, right) => right.wearCount - left.wearCount);
};

/** Ranks the fragrances worn in the `ROTATION_DAY_COUNT` days that end `today`. */
export const listRotation = (diary: IndexedDiary, today: LocalDate): FragranceWearCount[] =>
  rankFragrancesInWears(
    diary,
    listWearsInRange(diary.wears, getTrailingRange(today, ROTATION_DAY_COUNT)),
  );

/** Ranks over all time, omitting fragrances without wears. */
export const listMostWornFragrances = (diary: IndexedDiary): readonly FragranceUsage[] =>
  sortUsages(
    diary.fragranceUsages.filter((usage) => usage.wearCount > 0),
    "wearCount",
  );

/** Ranks Owned fragrances over all time, including those without wears. */
export const listLeastWornFragrances = (diary: IndexedDiary): FragranceUsage[] =>
  diary.fragranceUsages
    .filter(({ fragrance }) => hasActiveStatus(fragrance, "owned"))
    .sort((left, right) => left.wearCount - right.wearCount);

/**
 * Returns Owned fragrances that have been unused for more than `staleDays` days, oldest first.
 * A fragrance without wears counts from the day on which it was added.
 */
export const listStaleFragrances = (diary: IndexedDiary, today: LocalDate): FragranceUsage[] => {
  const thresholdDate = addLocalDays(today, -diary.settings.staleDays);
  return diary.fragranceUsages
    .filter(({ fragrance }) => hasActiveStatus(fragrance, "owned"))
    .map((usage) => ({
      usage,
      unusedSince: usage.lastWornDate ?? getAddedDate(usage.fragrance),
    }))
    .filter(({ unusedSince }) => unusedSince < thresholdDate)
    .sort((left, right) => compareCodeUnits(left.unusedSince, right.unusedSince))
    .map(({ usage }) => usage);
};
