import type { FragranceDeletion } from "@/domain/changes/fragranceChanges";
import { formatCount } from "@/lib/numberFormat";

/** Returns one sentence for each consequence of `deletion` whose count is not zero. */
export const listDeletionConsequences = (deletion: FragranceDeletion): string[] =>
  [
    { count: deletion.deletedWearIds.length, noun: "wear", outcome: "will be removed" },
    { count: deletion.upsertedWears.length, noun: "layered wear", outcome: "will lose it" },
    {
      count: deletion.deletedCombinationIds.length,
      noun: "combination",
      outcome: "will be removed",
    },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, noun, outcome }) => `${formatCount(count, noun)} ${outcome}`);
