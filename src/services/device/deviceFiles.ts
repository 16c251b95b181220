import { Directory, File, Paths } from "expo-file-system";

import type { FileStorage } from "@/services/appServices";

// expo-file-system throws when asked to delete or list a missing entry.
const deleteIfExists = (entry: File | Directory): void => {
  if (entry.exists) {
    entry.delete();
  }
};

export const deviceFiles: FileStorage = {
  getDocumentUri: (relativePath) => Paths.join(Paths.document, relativePath),
  getCacheUri: (relativePath) => Paths.join(Paths.cache, relativePath),
  hasFile: (fileUri) => new File(fileUri).exists,
  listEntryNames: (directoryUri) => {
    const directory = new Directory(directoryUri);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  readBytes: (fileUri) => new File(fileUri).bytes(),
  readText: (fileUri) => new File(fileUri).text(),
  createDirectory: (directoryUri) =>
    new Directory(directoryUri).create({ intermediates: true, idempotent: true }),
  writeText: (fileUri, text) => new File(fileUri).write(text),
  copyFile: (sourceUri, destinationUri) => new File(sourceUri).copy(new File(destinationUri)),
  deleteFile: (fileUri) => deleteIfExists(new File(fileUri)),
  deleteDirectory: (directoryUri) => deleteIfExists(new Directory(directoryUri)),
};
