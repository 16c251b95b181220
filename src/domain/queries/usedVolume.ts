import { sumSprays, type Wear } from "@/domain/model/wear";
import { roundDecimal } from "@/lib/decimal";

const SPRAYS_PER_ML = 10;

/** Estimates from this volume up are whole milliliters. */
const WHOLE_ML_THRESHOLD = 10;

export const countSprays = (wears: readonly Wear[], fragranceId: string): number =>
  sumSprays(wears.flatMap((wear) => wear.items).filter((item) => item.fragranceId === fragranceId));

/** Returns the volume of `sprayCount` sprays, capped at `sizeMl`. */
export const estimateUsedVolumeMl = (sprayCount: number, sizeMl: number): number => {
  const volumeMl = sprayCount / SPRAYS_PER_ML;
  return Math.min(roundDecimal(volumeMl, volumeMl < WHOLE_ML_THRESHOLD ? 1 : 0), sizeMl);
};
