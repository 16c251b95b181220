import { z } from "zod";

import { areDistinct } from "@/lib/collections";
import { truncateText } from "@/lib/text";

import { createLineSchema, idSchema, timestampSchema } from "./fieldSchemas";
import { type Fragrance, joinFragranceNames } from "./fragrance";
import { MAX_SLOT_COUNT } from "./wear";

export const MIN_COMBINATION_SIZE = 2;
const MAX_NAME_LENGTH = 60;

export const combinationSchema = z.object({
  id: idSchema,
  name: createLineSchema(MAX_NAME_LENGTH, "Enter a name"),
  /** The set identifies the combination. The order is kept for display and prefill. */
  fragranceIds: z.array(idSchema).min(MIN_COMBINATION_SIZE).max(MAX_SLOT_COUNT).refine(areDistinct),
  createdAt: timestampSchema,
});
export type Combination = z.infer<typeof combinationSchema>;

/** Returns a key that is equal for the same `fragranceIds` in any order. */
export const getFragranceSetKey = (fragranceIds: readonly string[]): string =>
  [...fragranceIds].sort().join(",");

export const suggestCombinationName = (fragrances: readonly Fragrance[]): string =>
  truncateText(joinFragranceNames(fragrances), MAX_NAME_LENGTH);
