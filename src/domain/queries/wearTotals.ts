import type { Diary } from "@/domain/model/diary";
import type { Fragrance } from "@/domain/model/fragrance";
import {
  addLocalMonths,
  getMonth,
  getMonthRange,
  getYear,
  getYearRange,
  type LocalDate,
  type LocalMonth,
  MONTHS_PER_YEAR,
} from "@/lib/localDate";

import { listWearsInRange } from "./history";
import type { IndexedDiary } from "./indexedDiary";
import { rankFragrancesInWears } from "./rankings";

export interface MonthTotal {
  month: LocalMonth;
  wearCount: number;
  mostWornFragrance: Fragrance | null;
}

export const countWearsThisMonth = (diary: Diary, today: LocalDate): number =>
  listWearsInRange(diary.wears, getMonthRange(getMonth(today))).length;

export const countWearsThisYear = (diary: Diary, today: LocalDate): number =>
  listWearsInRange(diary.wears, getYearRange(getYear(today))).length;

/** Returns the totals of the 12 months that end with the month of `today`, oldest first. */
export const countWearsByMonth = (diary: IndexedDiary, today: LocalDate): MonthTotal[] =>
  Array.from({ length: MONTHS_PER_YEAR }, (_, index) => {
    const month = addLocalMonths(getMonth(today), index + 1 - MONTHS_PER_YEAR);
    const wears = listWearsInRange(diary.wears, getMonthRange(month));
    const [mostWorn] = rankFragrancesInWears(diary, wears);
    return { month, wearCount: wears.length, mostWornFragrance: mostWorn?.fragrance ?? null };
  });
