import { applyChangeSet } from "@/domain/changes/changeSet";
import type { DiaryRepository } from "@/domain/diaryRepository";
import { type Diary, EMPTY_DIARY } from "@/domain/model/diary";
import { toDiaryRecords } from "@/domain/model/diaryRecords";
import { listIntegrityViolations } from "@/domain/model/integrity";

/** An in-memory `DiaryRepository`. Like SQLite, it rejects a write that breaks a reference. */
export const createMemoryRepository = (): DiaryRepository => {
  let storedDiary = EMPTY_DIARY;

  const replaceDiary = (diary: Diary) => {
    const [violation] = listIntegrityViolations(toDiaryRecords(diary));
    if (violation !== undefined) {
      throw new Error(`Integrity constraint failed: ${violation}`);
    }
    storedDiary = diary;
  };

  return {
    loadDiary: () => storedDiary,
    commitChanges: (changeSet) => replaceDiary(applyChangeSet(storedDiary, changeSet)),
    replaceDiary,
  };
};
