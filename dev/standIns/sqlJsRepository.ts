import { drizzle } from "drizzle-orm/sql-js";
import type { Database } from "sql.js";

import { migrateDatabase } from "@/db/database";
import { createSqliteRepository } from "@/db/sqliteRepository";
import type { DiaryRepository } from "@/domain/diaryRepository";

/** Migrates `client` and returns the app's SQLite repository on it. */
export const createSqlJsRepository = async (client: Database): Promise<DiaryRepository> => {
  const database = drizzle(client);
  await migrateDatabase(database);
  return createSqliteRepository(database);
};
