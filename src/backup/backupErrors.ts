/** Thrown for a file that is not a well-formed backup. */
export class BackupValidationError extends Error {
  override name = "BackupValidationError";
}

/** Thrown when a listed archive fails to extract, because it is damaged or storage is full. */
export class BackupExtractionError extends Error {
  override name = "BackupExtractionError";
}

export interface BackupSizeLimit {
  maxBytes: number;
  /** Shown to the user. */
  description: string;
}

/** Thrown before extraction for a backup over one of the size limits. */
export class BackupSizeError extends Error {
  override name = "BackupSizeError";
  readonly limit: BackupSizeLimit;

  constructor(byteCount: number, limit: BackupSizeLimit) {
    super(`Uncompressed size is ${byteCount} bytes; expected at most ${limit.maxBytes}`);
    this.limit = limit;
  }
}
