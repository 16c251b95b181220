import { createStore, type ReadonlyStore } from "@tanstack/react-store";

import { applyChangeSet } from "@/domain/changes/changeSet";
import { indexDiary, type IndexedDiary } from "@/domain/queries/indexedDiary";
import type { AppServices } from "@/services/appServices";

import type { ActionContext } from "./actions/actionContext";
import { type BackupActions, createBackupActions } from "./actions/backupActions";
import { type CombinationActions, createCombinationActions } from "./actions/combinationActions";
import { createCsvImportActions, type CsvImportActions } from "./actions/csvImportActions";
import { createExportActions, type ExportActions } from "./actions/exportActions";
import { createFragranceActions, type FragranceActions } from "./actions/fragranceActions";
import { createPhotoActions, type PhotoActions } from "./actions/photoActions";
import { createSettingsActions, type SettingsActions } from "./actions/settingsActions";
import { createWearActions, type WearActions } from "./actions/wearActions";
import { deleteUnusedFiles } from "./unusedFiles";

/** An action that fails throws or rejects, and leaves the diary unchanged. */
export type DiaryActions = WearActions &
  FragranceActions &
  PhotoActions &
  CombinationActions &
  SettingsActions &
  BackupActions &
  ExportActions &
  CsvImportActions;

export interface DiaryStore {
  diary: ReadonlyStore<IndexedDiary>;
  actions: DiaryActions;
}

/** Loads the diary from `services` and deletes the files that an earlier run left unused. */
export const openDiaryStore = (services: AppServices): DiaryStore => {
  const { repository, generateId } = services;
  const storedDiary = createStore(repository.loadDiary());
  const indexedDiary = createStore(() => indexDiary(storedDiary.get()));
  deleteUnusedFiles(services.files, storedDiary.get());

  const context: ActionContext = {
    services,
    getDiary: () => indexedDiary.get(),
    createChangeContext: () => ({ timestamp: new Date().toISOString(), generateId }),
    commitChanges: (changeSet) => {
      repository.commitChanges(changeSet);
      storedDiary.setState((diary) => applyChangeSet(diary, changeSet));
    },
    replaceDiary: (diary) => {
      repository.replaceDiary(diary);
      storedDiary.setState(() => diary);
    },
  };

  return {
    diary: indexedDiary,
    actions: {
      ...createWearActions(context),
      ...createFragranceActions(context),
      ...createPhotoActions(context),
      ...createCombinationActions(context),
      ...createSettingsActions(context),
      ...createBackupActions(context),
      ...createExportActions(context),
      ...createCsvImportActions(context),
    },
  };
};
