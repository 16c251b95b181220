import type { ChangeSet } from "./changes/changeSet";
import type { Diary } from "./model/diary";

/** Persistent storage for the diary. A write that throws has changed nothing. */
export interface DiaryRepository {
  loadDiary: () => Diary;
  commitChanges: (changeSet: ChangeSet) => void;
  replaceDiary: (diary: Diary) => void;
}
