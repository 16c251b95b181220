import {
  BackupExtractionError,
  BackupSizeError,
  BackupValidationError,
} from "@/backup/backupErrors";
import { stageBackup, type StagedBackup, storeBackupPhotos } from "@/backup/importBackup";
import { EMPTY_DIARY } from "@/domain/model/diary";
import { UnsupportedSchemaVersionError } from "@/domain/model/schemaVersion";
import { logCleanupFailure, runCleanup } from "@/lib/cleanup";
import { deleteUnusedFiles } from "@/store/unusedFiles";

import type { ActionContext } from "./actionContext";

export type { StagedBackup };

/** The reason why a picked file cannot be restored. */
export type BackupRejection =
  | { status: "malformed" }
  | { status: "extractionFailed" }
  | { status: "newerVersion" }
  | { status: "tooLarge"; limitDescription: string };

export type BackupPickResult = { status: "staged"; backup: StagedBackup } | BackupRejection;

export interface BackupActions {
  /** Picks and validates a backup without changing the diary. Resolves to null on cancel. */
  pickBackup: () => Promise<BackupPickResult | null>;
  restoreBackup: (backup: StagedBackup) => Promise<void>;
  discardBackup: (backup: StagedBackup) => void;
  deleteAllData: () => Promise<void>;
}

/** Rethrows an `error` that is not caused by the file's contents. */
const toBackupRejection = (error: unknown): BackupRejection => {
  if (error instanceof BackupValidationError) {
    return { status: "malformed" };
  }
  if (error instanceof BackupExtractionError) {
    return { status: "extractionFailed" };
  }
  if (error instanceof UnsupportedSchemaVersionError) {
    return { status: "newerVersion" };
  }
  if (error instanceof BackupSizeError) {
    return { status: "tooLarge", limitDescription: error.limit.description };
  }
  throw error;
};

export const createBackupActions = ({
  services,
  getDiary,
  replaceDiary,
}: ActionContext): BackupActions => {
  const purgeUnusedData = async (): Promise<void> => {
    deleteUnusedFiles(services.files, getDiary());
    await services.photos.clearImageCache().catch(logCleanupFailure);
  };

  return {
    pickBackup: async () => {
      const pickedFile = await services.documents.pickDocument();
      if (pickedFile === null) {
        return null;
      }
      try {
        return { status: "staged", backup: await stageBackup(services, pickedFile.uri) };
      } catch (error) {
        return toBackupRejection(error);
      } finally {
        runCleanup(() => services.files.deleteFile(pickedFile.uri));
      }
    },

    restoreBackup: async (backup) => {
      try {
        replaceDiary(await storeBackupPhotos(services, backup));
      } finally {
        // Deletes the old photos after a success, and the new copies after a failure.
        await purgeUnusedData();
      }
    },

    discardBackup: (backup) =>
      runCleanup(() => services.files.deleteDirectory(backup.directoryUri)),

    deleteAllData: async () => {
      replaceDiary(EMPTY_DIARY);
      await purgeUnusedData();
    },
  };
};
