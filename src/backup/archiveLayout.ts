import { sumValues } from "@/lib/collections";
import type { ZipEntry } from "@/services/appServices";

import { DATA_FILE_NAME } from "./backupData";
import { BackupSizeError, type BackupSizeLimit, BackupValidationError } from "./backupErrors";

const ARCHIVE_LIMIT: BackupSizeLimit = {
  maxBytes: 2 * 1024 ** 3,
  description: "2 GB once unzipped",
};
const DATA_FILE_LIMIT: BackupSizeLimit = {
  maxBytes: 100 * 1024 ** 2,
  description: `100 MB of ${DATA_FILE_NAME}`,
};

const assertSizeLimit = (byteCount: number, limit: BackupSizeLimit): void => {
  if (byteCount > limit.maxBytes) {
    throw new BackupSizeError(byteCount, limit);
  }
};

const isDataFile = ({ path }: ZipEntry): boolean =>
  path === DATA_FILE_NAME || path.endsWith(`/${DATA_FILE_NAME}`);

/**
 * Validates the entries of an archive before extraction, which has no size cap of its own. Returns
 * the path prefix of the backup: empty, or the enclosing directory that re-zipping adds.
 */
export const locateBackupRoot = (entries: readonly ZipEntry[]): string => {
  assertSizeLimit(sumValues(entries.map((entry) => entry.size)), ARCHIVE_LIMIT);
  const dataEntries = entries.filter(isDataFile);
  const [dataEntry] = dataEntries;
  if (dataEntry === undefined || dataEntries.length > 1) {
    throw new BackupValidationError(
      `Archive has ${dataEntries.length} entries named ${DATA_FILE_NAME}; expected 1`,
    );
  }
  assertSizeLimit(dataEntry.size, DATA_FILE_LIMIT);
  const unsafeEntry = entries.find((entry) => entry.path.split("/").includes(".."));
  if (unsafeEntry !== undefined) {
    throw new BackupValidationError(`Entry path ${unsafeEntry.path} has a ".." segment`);
  }
  return dataEntry.path.slice(0, -DATA_FILE_NAME.length);
};
