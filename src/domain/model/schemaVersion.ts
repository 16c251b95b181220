/** The version of the stored data model, in the database and in a backup. */
export const SCHEMA_VERSION = 1;

/** Thrown for data that a later release wrote. */
export class UnsupportedSchemaVersionError extends Error {
  override name = "UnsupportedSchemaVersionError";
}

export const assertSupportedSchemaVersion = (schemaVersion: number): void => {
  if (schemaVersion > SCHEMA_VERSION) {
    throw new UnsupportedSchemaVersionError(
      `Unsupported schemaVersion ${schemaVersion}; expected at most ${SCHEMA_VERSION}`,
    );
  }
};
