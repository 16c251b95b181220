import { type Combination, getFragranceSetKey } from "@/domain/model/combination";
import type { Diary } from "@/domain/model/diary";
import type { Fragrance } from "@/domain/model/fragrance";
import type { Wear } from "@/domain/model/wear";
import { appendToGroup } from "@/lib/collections";
import type { LocalDate } from "@/lib/localDate";

export interface FragranceUsage {
  fragrance: Fragrance;
  wearCount: number;
  lastWornDate: LocalDate | null;
}

/** A diary with its lookup tables. The store builds it once per diary value. */
export interface IndexedDiary extends Diary {
  /** One entry per fragrance, in the order of `fragrances`. */
  fragranceUsages: readonly FragranceUsage[];
  fragranceById: ReadonlyMap<string, Fragrance>;
  wearsByFragranceId: ReadonlyMap<string, readonly Wear[]>;
  combinationBySetKey: ReadonlyMap<string, Combination>;
}

export const indexDiary = (diary: Diary): IndexedDiary => {
  const wearsByFragranceId = new Map<string, Wear[]>();
  for (const wear of diary.wears) {
    for (const item of wear.items) {
      appendToGroup(wearsByFragranceId, item.fragranceId, wear);
    }
  }
  return {
    ...diary,
    wearsByFragranceId,
    fragranceUsages: diary.fragrances.map((fragrance) => {
      const wears = wearsByFragranceId.get(fragrance.id) ?? [];
      return { fragrance, wearCount: wears.length, lastWornDate: wears[0]?.date ?? null };
    }),
    fragranceById: new Map(diary.fragrances.map((fragrance) => [fragrance.id, fragrance])),
    combinationBySetKey: new Map(
      diary.combinations.map((combination) => [
        getFragranceSetKey(combination.fragranceIds),
        combination,
      ]),
    ),
  };
};

export const findById = <Item extends { id: string }>(
  records: readonly Item[],
  id: string,
): Item | undefined => records.find((record) => record.id === id);

/** Like `findById`, but throws if no record has `id`. */
export const getById = <Item extends { id: string }>(
  records: readonly Item[],
  id: string,
): Item => {
  const record = findById(records, id);
  if (record === undefined) {
    throw new Error(`No record with id ${id}`);
  }
  return record;
};

/** Returns the fragrances with `fragranceIds`, in that order, omitting deleted ones. */
export const listFragrancesByIds = (
  diary: IndexedDiary,
  fragranceIds: readonly string[],
): Fragrance[] => fragranceIds.flatMap((fragranceId) => diary.fragranceById.get(fragranceId) ?? []);

/** Returns the wears that include `fragranceId`, newest first. */
export const listFragranceWears = (diary: IndexedDiary, fragranceId: string): readonly Wear[] =>
  diary.wearsByFragranceId.get(fragranceId) ?? [];

/** Returns the combination with exactly `fragranceIds`, in any order. */
export const findCombinationByFragranceIds = (
  diary: IndexedDiary,
  fragranceIds: readonly string[],
): Combination | undefined => diary.combinationBySetKey.get(getFragranceSetKey(fragranceIds));
