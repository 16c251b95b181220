import type { DiaryRepository } from "@/domain/diaryRepository";

/** Files and directories, addressed by absolute `file://` URIs. */
export interface FileStorage {
  /** Resolves `relativePath` in the directory that the system keeps. */
  getDocumentUri: (relativePath: string) => string;
  /** Resolves `relativePath` in the directory that the system may empty. */
  getCacheUri: (relativePath: string) => string;
  hasFile: (fileUri: string) => boolean;
  /** Returns the names of the files and directories in `directoryUri`, or none if it is missing. */
  listEntryNames: (directoryUri: string) => string[];
  readBytes: (fileUri: string) => Promise<Uint8Array>;
  readText: (fileUri: string) => Promise<string>;
  /** Creates missing parents. Does nothing if the directory exists. */
  createDirectory: (directoryUri: string) => void;
  /** The parent directory must exist. */
  writeText: (fileUri: string, text: string) => void;
  /** The parent of `destinationUri` must exist, and `destinationUri` itself must not. */
  copyFile: (sourceUri: string, destinationUri: string) => Promise<void>;
  /** Does nothing if the file is missing. */
  deleteFile: (fileUri: string) => void;
  /** Deletes recursively. Does nothing if the directory is missing. */
  deleteDirectory: (directoryUri: string) => void;
}

export interface ZipEntry {
  path: string;
  /** Uncompressed, in bytes. */
  size: number;
}

export interface ZipArchiver {
  /** Writes the contents of `directoryUri` at the root of a new archive. */
  zipDirectory: (directoryUri: string, zipUri: string) => Promise<void>;
  listEntries: (zipUri: string) => Promise<ZipEntry[]>;
  extractArchive: (zipUri: string, directoryUri: string) => Promise<void>;
}

export const PHOTO_SIZE_PIXELS = 800;

export type PhotoSource = "camera" | "library";

export type PhotoPickResult =
  | { status: "picked"; uri: string }
  | { status: "canceled" }
  | { status: "denied" };

export interface PhotoService {
  /** A picked photo is a square JPEG of `PHOTO_SIZE_PIXELS` in the cache. The caller deletes it. */
  pickPhoto: (source: PhotoSource) => Promise<PhotoPickResult>;
  /** Returns the image source that displays `fileUri`. */
  getImageSource: (fileUri: string) => { uri: string };
  clearImageCache: () => Promise<void>;
}

export interface PickedDocument {
  /** A copy in the cache. The caller deletes it. */
  uri: string;
  name: string;
  /** In bytes. */
  size: number;
}

export interface ExportedFile {
  uri: string;
  mimeType: string;
}

export interface DocumentService {
  /** Resolves to null if the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
  /** Opens the share sheet. Also resolves if the user cancels. */
  shareFile: (file: ExportedFile) => Promise<void>;
  /** Copies `file` to a directory that the user picks. Resolves to false if the user cancels. */
  saveFile: (file: ExportedFile) => Promise<boolean>;
}

/** The capabilities that exist only on a phone. An entry point passes them to `App`. */
export interface AppServices {
  repository: DiaryRepository;
  generateId: () => string;
  files: FileStorage;
  zip: ZipArchiver;
  photos: PhotoService;
  documents: DocumentService;
}
