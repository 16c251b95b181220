import type { Fragrance, FragranceDetails } from "@/domain/model/fragrance";
import type { Wear } from "@/domain/model/wear";
import { type IndexedDiary, listFragranceWears } from "@/domain/queries/indexedDiary";

import type { ChangeSet } from "./changeSet";
import { findComboId } from "./wearChanges";

/** The changes that delete a fragrance. The confirmation dialog counts the same arrays. */
export interface FragranceDeletion extends ChangeSet {
  /** Layered wears, without the fragrance. */
  upsertedWears: Wear[];
  /** Wears that held only the fragrance. */
  deletedWearIds: string[];
  deletedCombinationIds: string[];
}

export const buildNewFragrance = (
  id: string,
  details: FragranceDetails,
  timestamp: string,
): Fragrance => ({
  ...details,
  id,
  photoUri: null,
  archivedAt: null,
  createdAt: timestamp,
  updatedAt: timestamp,
});

export const buildFragranceDeletion = (
  diary: IndexedDiary,
  fragranceId: string,
): FragranceDeletion => {
  const upsertedWears: Wear[] = [];
  const deletedWearIds: string[] = [];
  for (const wear of listFragranceWears(diary, fragranceId)) {
    const items = wear.items.filter((item) => item.fragranceId !== fragranceId);
    if (items.length === 0) {
      deletedWearIds.push(wear.id);
    } else {
      upsertedWears.push({ ...wear, items, comboId: findComboId(diary, items) });
    }
  }
  const deletedCombinationIds = diary.combinations
    .filter((combination) => combination.fragranceIds.includes(fragranceId))
    .map((combination) => combination.id);
  return {
    upsertedWears,
    deletedWearIds,
    deletedCombinationIds,
    deletedFragranceIds: [fragranceId],
  };
};
