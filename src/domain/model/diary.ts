import { compareCodeUnits, compareText } from "@/lib/text";

import type { Combination } from "./combination";
import type { Fragrance } from "./fragrance";
import { DEFAULT_SETTINGS, type Settings } from "./settings";
import type { Wear } from "./wear";

/**
 * All of the user's data, as one immutable value. Queries depend on the order of each array: they
 * find date ranges by binary search, and break ties by name with a stable sort.
 */
export interface Diary {
  /** Ordered by `compareByName`. */
  fragrances: readonly Fragrance[];
  /** Ordered by `compareNewestFirst`. */
  wears: readonly Wear[];
  /** Ordered by `compareByName`. */
  combinations: readonly Combination[];
  settings: Settings;
}

export const EMPTY_DIARY: Diary = {
  fragrances: [],
  wears: [],
  combinations: [],
  settings: DEFAULT_SETTINGS,
};

type NamedRecord = Fragrance | Combination;

export const compareByName = (left: NamedRecord, right: NamedRecord): number =>
  compareText(left.name, right.name) || compareCodeUnits(left.id, right.id);

export const compareNewestFirst = (left: Wear, right: Wear): number =>
  compareCodeUnits(right.date, left.date) ||
  compareCodeUnits(right.createdAt, left.createdAt) ||
  compareCodeUnits(right.id, left.id);

/** Returns a copy of `diary` with each array in the order that `Diary` requires. */
export const sortDiary = (diary: Diary): Diary => ({
  fragrances: [...diary.fragrances].sort(compareByName),
  wears: [...diary.wears].sort(compareNewestFirst),
  combinations: [...diary.combinations].sort(compareByName),
  settings: diary.settings,
});

export const listPhotoUris = (diary: Diary): string[] =>
  diary.fragrances.map((fragrance) => fragrance.photoUri).filter((photoUri) => photoUri !== null);
