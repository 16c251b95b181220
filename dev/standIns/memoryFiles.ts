import { strFromU8, strToU8 } from "fflate";

import type { FileStorage } from "@/services/appServices";

export interface MemoryFiles extends FileStorage {
  bytesByUri: Map<string, Uint8Array>;
  /** Creates missing parent directories. */
  writeBytes: (fileUri: string, bytes: Uint8Array) => void;
}

interface MemoryFilesOptions {
  containerUri?: string;
  bytesByUri?: Map<string, Uint8Array>;
}

const getParentUri = (uri: string): string => uri.slice(0, uri.lastIndexOf("/"));

const isWithinDirectory = (uri: string, directoryUri: string): boolean =>
  `${uri}/`.startsWith(`${directoryUri}/`);

/** An in-memory `FileStorage` that throws where expo-file-system does. */
export const createMemoryFiles = ({
  containerUri = "file:///container",
  bytesByUri = new Map(),
}: MemoryFilesOptions = {}): MemoryFiles => {
  const directoryUris = new Set<string>();

  const listUrisWithin = (directoryUri: string): string[] =>
    [...directoryUris, ...bytesByUri.keys()].filter((uri) => isWithinDirectory(uri, directoryUri));

  const writeIntoExistingDirectory = (fileUri: string, bytes: Uint8Array): void => {
    if (listUrisWithin(getParentUri(fileUri)).length === 0) {
      throw new Error(`Parent directory of ${fileUri} does not exist`);
    }
    bytesByUri.set(fileUri, bytes);
  };

  const readBytes = (fileUri: string): Promise<Uint8Array> => {
    const bytes = bytesByUri.get(fileUri);
    return bytes ? Promise.resolve(bytes) : Promise.reject(new Error(`${fileUri} does not exist`));
  };

  return {
    bytesByUri,
    readBytes,
    getDocumentUri: (relativePath) => `${containerUri}/documents/${relativePath}`,
    getCacheUri: (relativePath) => `${containerUri}/cache/${relativePath}`,
    hasFile: (fileUri) => bytesByUri.has(fileUri),
    listEntryNames: (directoryUri) => {
      const names = listUrisWithin(directoryUri).flatMap(
        (uri) => uri.slice(directoryUri.length).split("/")[1] ?? [],
      );
      return [...new Set(names)];
    },
    readText: async (fileUri) => strFromU8(await readBytes(fileUri)),
    createDirectory: (directoryUri) => {
      directoryUris.add(directoryUri);
    },
    writeBytes: (fileUri, bytes) => {
      bytesByUri.set(fileUri, bytes);
    },
    writeText: (fileUri, text) => writeIntoExistingDirectory(fileUri, strToU8(text)),
    copyFile: async (sourceUri, destinationUri) => {
      if (bytesByUri.has(destinationUri)) {
        throw new Error(`${destinationUri} already exists`);
      }
      writeIntoExistingDirectory(destinationUri, await readBytes(sourceUri));
    },
    deleteFile: (fileUri) => {
      bytesByUri.delete(fileUri);
    },
    deleteDirectory: (directoryUri) => {
      for (const uri of listUrisWithin(directoryUri)) {
        directoryUris.delete(uri);
        bytesByUri.delete(uri);
      }
    },
  };
};
