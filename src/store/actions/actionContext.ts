import type { ChangeContext, ChangeSet } from "@/domain/changes/changeSet";
import type { Diary } from "@/domain/model/diary";
import type { IndexedDiary } from "@/domain/queries/indexedDiary";
import type { AppServices } from "@/services/appServices";

/** The store's interface to its actions. A write that throws publishes nothing. */
export interface ActionContext {
  services: AppServices;
  getDiary: () => IndexedDiary;
  createChangeContext: () => ChangeContext;
  commitChanges: (changeSet: ChangeSet) => void;
  replaceDiary: (diary: Diary) => void;
}
