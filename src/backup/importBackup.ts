import { type Diary, listPhotoUris } from "@/domain/model/diary";
import type { Fragrance } from "@/domain/model/fragrance";
import { runCleanup } from "@/lib/cleanup";
import type { AppServices } from "@/services/appServices";
import { storePhoto } from "@/services/photoFiles";
import { createStagingDirectory } from "@/services/temporaryFiles";

import { locateBackupRoot } from "./archiveLayout";
import { DATA_FILE_NAME, parseBackupData } from "./backupData";
import { BackupExtractionError, BackupValidationError } from "./backupErrors";

/** A validated backup, unpacked in the cache until it is restored or discarded. */
export interface StagedBackup {
  diary: Diary;
  directoryUri: string;
  /** Maps each `photoUri` of `diary` to its unpacked file, if the archive has one. */
  photoFileUris: ReadonlyMap<string, string>;
  missingPhotoCount: number;
}

/** Unpacks and validates `zipUri` without changing the stored diary. */
export const stageBackup = async (services: AppServices, zipUri: string): Promise<StagedBackup> => {
  const { files, zip } = services;
  // The zip library's error codes differ between iOS and Android, so the failed step decides.
  const entries = await zip.listEntries(zipUri).catch((cause: unknown) => {
    throw new BackupValidationError(`${zipUri} is not a readable zip archive`, { cause });
  });
  const rootPrefix = locateBackupRoot(entries);
  const staging = createStagingDirectory(services);
  try {
    await zip.extractArchive(zipUri, staging.uri).catch((cause: unknown) => {
      throw new BackupExtractionError(`Failed to extract ${zipUri}`, { cause });
    });
    const diary = parseBackupData(
      await files.readText(staging.getChildUri(rootPrefix + DATA_FILE_NAME)),
    );
    const photoFileUris = new Map<string, string>();
    let missingPhotoCount = 0;
    for (const photoUri of listPhotoUris(diary)) {
      const fileUri = staging.getChildUri(rootPrefix + photoUri);
      if (files.hasFile(fileUri)) {
        photoFileUris.set(photoUri, fileUri);
      } else {
        missingPhotoCount += 1;
      }
    }
    return { diary, directoryUri: staging.uri, photoFileUris, missingPhotoCount };
  } catch (error) {
    runCleanup(() => files.deleteDirectory(staging.uri));
    throw error;
  }
};

/**
 * Copies the photos of `backup` into app storage under new names, so that no stored photo is
 * overwritten. Returns the backup's diary with those names.
 */
export const storeBackupPhotos = async (
  services: AppServices,
  backup: StagedBackup,
): Promise<Diary> => {
  const fragrances: Fragrance[] = [];
  for (const fragrance of backup.diary.fragrances) {
    const fileUri =
      fragrance.photoUri === null ? undefined : backup.photoFileUris.get(fragrance.photoUri);
    const photoUri = fileUri === undefined ? null : await storePhoto(services, fileUri);
    fragrances.push({ ...fragrance, photoUri });
  }
  return { ...backup.diary, fragrances };
};
