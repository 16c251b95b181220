import { drizzle } from "drizzle-orm/expo-sqlite";
import { randomUUID } from "expo-crypto";
import { openDatabaseSync } from "expo-sqlite";

import { migrateDatabase } from "@/db/database";
import { createSqliteRepository } from "@/db/sqliteRepository";
import type { AppServices } from "@/services/appServices";

import { deviceDocuments } from "./deviceDocuments";
import { deviceFiles } from "./deviceFiles";
import { devicePhotos } from "./devicePhotos";
import { deviceZip } from "./deviceZip";

const DATABASE_NAME = "linger.db";

export const createDeviceServices = async (): Promise<AppServices> => {
  const database = drizzle(openDatabaseSync(DATABASE_NAME));
  await migrateDatabase(database);
  return {
    repository: createSqliteRepository(database),
    generateId: randomUUID,
    files: deviceFiles,
    zip: deviceZip,
    photos: devicePhotos,
    documents: deviceDocuments,
  };
};
