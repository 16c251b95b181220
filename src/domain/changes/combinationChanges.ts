import type { Combination } from "@/domain/model/combination";
import type { Diary } from "@/domain/model/diary";
import { findCombinationByFragranceIds, type IndexedDiary } from "@/domain/queries/indexedDiary";

import type { ChangeContext, ChangeSet } from "./changeSet";

/** Throws if a combination with the same set of `fragranceIds` exists. */
export const buildNewCombination = (
  diary: IndexedDiary,
  name: string,
  fragranceIds: string[],
  { timestamp, generateId }: ChangeContext,
): Combination => {
  const existingCombination = findCombinationByFragranceIds(diary, fragranceIds);
  if (existingCombination !== undefined) {
    throw new Error(
      `fragranceIds [${fragranceIds.join(", ")}] are already saved as ${existingCombination.id}`,
    );
  }
  return { id: generateId(), name, fragranceIds, createdAt: timestamp };
};

export const buildCombinationDeletion = (diary: Diary, combinationId: string): ChangeSet => ({
  upsertedWears: diary.wears
    .filter((wear) => wear.comboId === combinationId)
    .map((wear) => ({ ...wear, comboId: null })),
  deletedCombinationIds: [combinationId],
});
