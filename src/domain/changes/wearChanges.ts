import { getFragranceIds, type Wear, type WearDetails, type WearSlot } from "@/domain/model/wear";
import { findCombinationByFragranceIds, type IndexedDiary } from "@/domain/queries/indexedDiary";

import type { ChangeContext } from "./changeSet";

/** Returns the id of the combination with the same fragrances as `slots`, or null. */
export const findComboId = (diary: IndexedDiary, slots: readonly WearSlot[]): string | null =>
  findCombinationByFragranceIds(diary, getFragranceIds(slots))?.id ?? null;

export const buildNewWear = (
  diary: IndexedDiary,
  { slots, ...fields }: WearDetails,
  { timestamp, generateId }: ChangeContext,
): Wear => ({
  ...fields,
  id: generateId(),
  comboId: findComboId(diary, slots),
  createdAt: timestamp,
  updatedAt: timestamp,
  items: slots.map(({ fragranceId, sprays }) => ({ id: generateId(), fragranceId, sprays })),
});

export const buildUpdatedWear = (
  diary: IndexedDiary,
  wear: Wear,
  details: WearDetails,
  context: ChangeContext,
): Wear => ({ ...buildNewWear(diary, details, context), id: wear.id, createdAt: wear.createdAt });
