import { buildCombinationDeletion, buildNewCombination } from "@/domain/changes/combinationChanges";
import { getById } from "@/domain/queries/indexedDiary";

import type { ActionContext } from "./actionContext";

export interface CombinationActions {
  createCombination: (name: string, fragranceIds: string[]) => void;
  renameCombination: (combinationId: string, name: string) => void;
  deleteCombination: (combinationId: string) => void;
}

export const createCombinationActions = ({
  getDiary,
  createChangeContext,
  commitChanges,
}: ActionContext): CombinationActions => ({
  createCombination: (name, fragranceIds) => {
    const combination = buildNewCombination(getDiary(), name, fragranceIds, createChangeContext());
    commitChanges({ upsertedCombinations: [combination] });
  },

  renameCombination: (combinationId, name) => {
    const combination = getById(getDiary().combinations, combinationId);
    commitChanges({ upsertedCombinations: [{ ...combination, name }] });
  },

  deleteCombination: (combinationId) =>
    commitChanges(buildCombinationDeletion(getDiary(), combinationId)),
});
