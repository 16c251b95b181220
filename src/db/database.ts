import { sql } from "drizzle-orm";
import type { ExpoSQLiteDatabase } from "drizzle-orm/expo-sqlite";
import { migrate } from "drizzle-orm/expo-sqlite/migrator";
import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";

import { assertSupportedSchemaVersion } from "@/domain/model/schemaVersion";

import migrationBundle from "./migrations/bundle.json";
import { settings } from "./schema";

/** A Drizzle database or transaction on any synchronous SQLite driver. */
export type Database = BaseSQLiteDatabase<"sync", unknown>;

export const selectSettingsRow = (database: Database): typeof settings.$inferSelect => {
  const [row] = database.select().from(settings).all();
  if (row === undefined) {
    throw new Error("Table settings has 0 rows; expected 1");
  }
  return row;
};

/** Applies pending migrations. Throws `UnsupportedSchemaVersionError` for a newer database. */
export const migrateDatabase = async (database: Database): Promise<void> => {
  // A table rebuild needs foreign keys off, and the pragma has no effect inside the migrator's
  // transaction.
  database.run(sql`PRAGMA foreign_keys = OFF`);
  // The migrator is typed for expo-sqlite's run result, which it never reads.
  await migrate(database as ExpoSQLiteDatabase, migrationBundle);
  database.run(sql`PRAGMA foreign_keys = ON`);
  // The migrator accepts a database with unknown migrations.
  assertSupportedSchemaVersion(selectSettingsRow(database).schemaVersion);
};
