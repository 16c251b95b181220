import type { LocalDate } from "@/lib/localDate";

import { type CombinationUsage, listCombinationUsages } from "./combinations";
import { type FragranceCost, listFragranceCosts } from "./costPerWear";
import type { FragranceUsage, IndexedDiary } from "./indexedDiary";
import {
  type FragranceWearCount,
  listLeastWornFragrances,
  listMostWornFragrances,
  listRotation,
  listStaleFragrances,
} from "./rankings";
import {
  countWearsByMonth,
  countWearsThisMonth,
  countWearsThisYear,
  type MonthTotal,
} from "./wearTotals";

interface Insights {
  monthWearCount: number;
  yearWearCount: number;
  monthTotals: MonthTotal[];
  rotation: readonly FragranceWearCount[];
  stale: readonly FragranceUsage[];
  costs: readonly FragranceCost[];
  mostWorn: readonly FragranceUsage[];
  leastWorn: readonly FragranceUsage[];
  combinations: readonly CombinationUsage[];
}

export const buildInsights = (diary: IndexedDiary, today: LocalDate): Insights => ({
  monthWearCount: countWearsThisMonth(diary, today),
  yearWearCount: countWearsThisYear(diary, today),
  monthTotals: countWearsByMonth(diary, today),
  rotation: listRotation(diary, today),
  stale: listStaleFragrances(diary, today),
  costs: listFragranceCosts(diary),
  mostWorn: listMostWornFragrances(diary),
  leastWorn: listLeastWornFragrances(diary),
  combinations: listCombinationUsages(diary),
});
