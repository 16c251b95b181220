import { getFragranceSetKey } from "@/domain/model/combination";
import { type Fragrance, isArchived, joinFragranceNames } from "@/domain/model/fragrance";
import { getFragranceIds, type Wear, type WearSlot } from "@/domain/model/wear";
import type { LocalDate } from "@/lib/localDate";

import { listWearsOnDate } from "./history";
import {
  findCombinationByFragranceIds,
  type IndexedDiary,
  listFragrancesByIds,
} from "./indexedDiary";

const MAX_RECENT_SETS = 8;

export interface RecentFragranceSet {
  setKey: string;
  /** The name of the saved combination, or the fragrance names. */
  label: string;
  fragrances: Fragrance[];
  /** The slots of the latest wear of this set. */
  slots: WearSlot[];
}

const getWearSetKey = (wear: Wear): string => getFragranceSetKey(getFragranceIds(wear.items));

/** Returns the most recently worn sets, omitting those logged `today` or with an archived member. */
export const listRecentFragranceSets = (
  diary: IndexedDiary,
  today: LocalDate,
): RecentFragranceSet[] => {
  const visitedSetKeys = new Set(listWearsOnDate(diary.wears, today).map(getWearSetKey));
  const recentSets: RecentFragranceSet[] = [];
  for (const wear of diary.wears) {
    const setKey = getWearSetKey(wear);
    if (visitedSetKeys.has(setKey)) {
      continue;
    }
    visitedSetKeys.add(setKey);
    const fragranceIds = getFragranceIds(wear.items);
    const fragrances = listFragrancesByIds(diary, fragranceIds);
    if (fragrances.some(isArchived)) {
      continue;
    }
    const combination = findCombinationByFragranceIds(diary, fragranceIds);
    const label = combination?.name ?? joinFragranceNames(fragrances);
    recentSets.push({ setKey, label, fragrances, slots: wear.items });
    if (recentSets.length === MAX_RECENT_SETS) {
      break;
    }
  }
  return recentSets;
};
