import { type Diary, listPhotoUris } from "@/domain/model/diary";
import { PHOTO_DIRECTORY } from "@/domain/model/fragrance";
import { runCleanup } from "@/lib/cleanup";
import type { LocalDate } from "@/lib/localDate";
import type { AppServices, ExportedFile } from "@/services/appServices";
import { createExportDirectory, createStagingDirectory } from "@/services/temporaryFiles";

import { DATA_FILE_NAME, serializeBackupData } from "./backupData";

/** Writes `diary` and its photos to a new zip file. A photo whose file is missing is left out. */
export const writeBackupFile = async (
  services: AppServices,
  diary: Diary,
  today: LocalDate,
): Promise<ExportedFile> => {
  const { files, zip } = services;
  // Zipping a list of sources drops the "photos/" prefix, so one staging directory is zipped.
  const staging = createStagingDirectory(services);
  try {
    files.writeText(staging.getChildUri(DATA_FILE_NAME), serializeBackupData(diary));
    files.createDirectory(staging.getChildUri(PHOTO_DIRECTORY));
    for (const photoUri of listPhotoUris(diary)) {
      const sourceUri = files.getDocumentUri(photoUri);
      if (files.hasFile(sourceUri)) {
        await files.copyFile(sourceUri, staging.getChildUri(photoUri));
      }
    }
    const uri = createExportDirectory(services).getChildUri(`linger-backup-${today}.zip`);
    await zip.zipDirectory(staging.uri, uri);
    return { uri, mimeType: "application/zip" };
  } finally {
    runCleanup(() => files.deleteDirectory(staging.uri));
  }
};
