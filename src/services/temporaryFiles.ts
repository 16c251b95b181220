import { millisecondsInDay } from "date-fns/constants";

import type { AppServices, FileStorage } from "./appServices";

/** Holds picked photos and unpacked backups while an operation needs them. */
const STAGING_DIRECTORY = "staging";

/** Holds one subdirectory per export, named `<epoch milliseconds>-<id>`. */
const EXPORT_DIRECTORY = "exports";

/** An Android share target can read an export long after the share sheet has closed. */
const EXPORT_RETENTION_MS = millisecondsInDay;

interface TemporaryDirectory {
  uri: string;
  getChildUri: (relativePath: string) => string;
}

const createCacheDirectory = (files: FileStorage, path: string): TemporaryDirectory => {
  const uri = files.getCacheUri(path);
  files.createDirectory(uri);
  return { uri, getChildUri: (relativePath) => files.getCacheUri(`${path}/${relativePath}`) };
};

export const createStagingDirectory = ({ files, generateId }: AppServices): TemporaryDirectory =>
  createCacheDirectory(files, `${STAGING_DIRECTORY}/${generateId()}`);

/** Each export gets its own directory, because Android does not truncate an existing zip file. */
export const createExportDirectory = ({ files, generateId }: AppServices): TemporaryDirectory =>
  createCacheDirectory(files, `${EXPORT_DIRECTORY}/${Date.now()}-${generateId()}`);

/** Deletes all staged files, and exports older than `EXPORT_RETENTION_MS`. */
export const deleteTemporaryFiles = (files: FileStorage): void => {
  files.deleteDirectory(files.getCacheUri(STAGING_DIRECTORY));
  for (const directoryName of files.listEntryNames(files.getCacheUri(EXPORT_DIRECTORY))) {
    const ageMs = Date.now() - Number.parseInt(directoryName, 10);
    if (ageMs >= EXPORT_RETENTION_MS) {
      files.deleteDirectory(files.getCacheUri(`${EXPORT_DIRECTORY}/${directoryName}`));
    }
  }
};
