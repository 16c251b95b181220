import { DEFAULT_SPRAYS, type WearSlot } from "@/domain/model/wear";

/** Replaces the fragrance at `slotIndex` and keeps its sprays, or appends a slot at that index. */
export const setSlotFragrance = (
  slots: readonly WearSlot[],
  slotIndex: number,
  fragranceId: string,
): WearSlot[] => {
  const result = [...slots];
  result[slotIndex] = { fragranceId, sprays: slots[slotIndex]?.sprays ?? DEFAULT_SPRAYS };
  return result;
};

export const setSlotSprays = (
  slots: readonly WearSlot[],
  slotIndex: number,
  sprays: number,
): WearSlot[] => slots.map((slot, index) => (index === slotIndex ? { ...slot, sprays } : slot));

export const moveSlot = (
  slots: readonly WearSlot[],
  sourceIndex: number,
  targetIndex: number,
): WearSlot[] => {
  const result = [...slots];
  const movedSlots = result.splice(sourceIndex, 1);
  result.splice(targetIndex, 0, ...movedSlots);
  return result;
};
