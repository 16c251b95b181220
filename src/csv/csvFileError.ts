/** Thrown for a file that cannot be read as a table. */
export class CsvFileError extends Error {
  override name = "CsvFileError";
  /** Names the cause and the fix for the user. */
  readonly userMessage: string;

  constructor(message: string, userMessage: string) {
    super(message);
    this.userMessage = userMessage;
  }
}
