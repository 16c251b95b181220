import { buildNewWear, buildUpdatedWear } from "@/domain/changes/wearChanges";
import { toWearDetails } from "@/domain/input/wearInput";
import type { Wear, WearDetails } from "@/domain/model/wear";
import { getById } from "@/domain/queries/indexedDiary";

import type { ActionContext } from "./actionContext";

export interface WearActions {
  createWear: (details: WearDetails) => Wear;
  updateWear: (wearId: string, changes: Partial<WearDetails>) => void;
  deleteWear: (wearId: string) => void;
}

export const createWearActions = ({
  getDiary,
  createChangeContext,
  commitChanges,
}: ActionContext): WearActions => ({
  createWear: (details) => {
    const wear = buildNewWear(getDiary(), details, createChangeContext());
    commitChanges({ upsertedWears: [wear] });
    return wear;
  },

  updateWear: (wearId, changes) => {
    const wear = getById(getDiary().wears, wearId);
    const details = { ...toWearDetails(wear), ...changes };
    const updatedWear = buildUpdatedWear(getDiary(), wear, details, createChangeContext());
    commitChanges({ upsertedWears: [updatedWear] });
  },

  deleteWear: (wearId) => commitChanges({ deletedWearIds: [wearId] }),
});
