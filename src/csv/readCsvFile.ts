import type { FileStorage, PickedDocument } from "@/services/appServices";

import { CsvFileError } from "./csvFileError";
import { type CsvTable, parseCsvTable } from "./csvTable";

const MAX_FILE_MEGABYTES = 10;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 ** 2;

const ENCODING_MESSAGE =
  "This file isn't UTF-8 text. In your spreadsheet app, save it as “CSV UTF-8” and try again.";

const decodeUtf8 = (bytes: Uint8Array): string => {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new CsvFileError("File is not valid UTF-8", ENCODING_MESSAGE);
  }
};

/** Throws `CsvFileError` if `pickedFile` is too large or is not a UTF-8 table. */
export const readCsvFile = async (
  files: FileStorage,
  pickedFile: PickedDocument,
): Promise<CsvTable> => {
  if (pickedFile.size > MAX_FILE_BYTES) {
    throw new CsvFileError(
      `File has ${pickedFile.size} bytes; expected at most ${MAX_FILE_BYTES}`,
      `This file is larger than ${MAX_FILE_MEGABYTES} MB. Split it and import each part.`,
    );
  }
  const text = decodeUtf8(await files.readBytes(pickedFile.uri));
  if (text.includes("\0")) {
    throw new CsvFileError("File contains NUL characters", ENCODING_MESSAGE);
  }
  return parseCsvTable(text);
};
