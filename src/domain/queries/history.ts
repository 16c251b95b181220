import type { Fragrance } from "@/domain/model/fragrance";
import { getFragranceIds, type Wear, type Weather } from "@/domain/model/wear";
import { appendToGroup, findPartitionIndex } from "@/lib/collections";
import {
  type DateRange,
  getMonth,
  getMonthRange,
  type LocalDate,
  type LocalMonth,
} from "@/lib/localDate";

import { type IndexedDiary, listFragrancesByIds, listFragranceWears } from "./indexedDiary";

/** Criteria combined with AND. Null disables a criterion. */
export interface WearFilter {
  fragranceId: string | null;
  occasion: string | null;
  weather: Weather | null;
  minOverall: number | null;
}

export const EMPTY_WEAR_FILTER: WearFilter = {
  fragranceId: null,
  occasion: null,
  weather: null,
  minOverall: null,
};

export const isFilterActive = (filter: WearFilter): boolean =>
  Object.values(filter).some((criterion) => criterion !== null);

/** Returns the wears that match `filter`, newest first. */
export const filterWears = (diary: IndexedDiary, filter: WearFilter): readonly Wear[] => {
  const { fragranceId, occasion, weather, minOverall } = filter;
  const wears = fragranceId === null ? diary.wears : listFragranceWears(diary, fragranceId);
  return wears.filter(
    (wear) =>
      (occasion === null || wear.occasion === occasion) &&
      (weather === null || wear.weather === weather) &&
      (minOverall === null || (wear.overall ?? 0) >= minOverall),
  );
};

/** `wears` must be ordered newest first. */
export const listWearsInRange = (wears: readonly Wear[], { start, end }: DateRange): Wear[] =>
  wears.slice(
    findPartitionIndex(wears, (wear) => wear.date > end),
    findPartitionIndex(wears, (wear) => wear.date >= start),
  );

export const listWearsOnDate = (wears: readonly Wear[], date: LocalDate): Wear[] =>
  listWearsInRange(wears, { start: date, end: date });

/**
 * Returns the wears of `month` and of all earlier months. The current month also includes later
 * dates, which exist after travel to an earlier time zone.
 */
export const listWearsThroughMonth = (
  wears: readonly Wear[],
  month: LocalMonth,
  today: LocalDate,
): readonly Wear[] => {
  if (month === getMonth(today)) {
    return wears;
  }
  const { end } = getMonthRange(month);
  return wears.slice(findPartitionIndex(wears, (wear) => wear.date > end));
};

/** Maps each date of `wears` to its distinct fragrances, in the order in which they were applied. */
export const groupFragrancesByDate = (
  diary: IndexedDiary,
  wears: readonly Wear[],
): Map<LocalDate, Fragrance[]> => {
  const fragrancesByDate = new Map<LocalDate, Fragrance[]>();
  for (const wear of [...wears].reverse()) {
    for (const fragrance of listFragrancesByIds(diary, getFragranceIds(wear.items))) {
      if (!fragrancesByDate.get(wear.date)?.includes(fragrance)) {
        appendToGroup(fragrancesByDate, wear.date, fragrance);
      }
    }
  }
  return fragrancesByDate;
};
