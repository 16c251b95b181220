import type { Fragrance } from "@/domain/model/fragrance";

import type { IndexedDiary } from "./indexedDiary";

const CENTS_PER_UNIT = 100;

export interface FragranceCost {
  fragrance: Fragrance;
  price: number;
  wearCount: number;
  /** Null until the first wear. */
  costPerWear: number | null;
}

/** Divides in whole cents, so that half a cent rounds up. Returns null if `wearCount` is 0. */
export const getCostPerWear = (price: number, wearCount: number): number | null => {
  if (wearCount === 0) {
    return null;
  }
  const priceCents = Math.round(price * CENTS_PER_UNIT);
  return Math.round(priceCents / wearCount) / CENTS_PER_UNIT;
};

/** Returns null unless `fragrance` is Owned and has a price. */
export const getFragranceCost = (fragrance: Fragrance, wearCount: number): FragranceCost | null => {
  const { status, price } = fragrance;
  if (status !== "owned" || price === null) {
    return null;
  }
  return { fragrance, price, wearCount, costPerWear: getCostPerWear(price, wearCount) };
};

/** Returns worn fragrances by descending cost per wear, then unworn ones by descending price. */
export const listFragranceCosts = (diary: IndexedDiary): FragranceCost[] => {
  const costs = diary.fragranceUsages
    .map(({ fragrance, wearCount }) => getFragranceCost(fragrance, wearCount))
    .filter((cost) => cost !== null)
    .sort((left, right) => (right.costPerWear ?? right.price) - (left.costPerWear ?? left.price));
  return [
    ...costs.filter((cost) => cost.wearCount > 0),
    ...costs.filter((cost) => cost.wearCount === 0),
  ];
};
