import initSqlJs from "sql.js";

import { createSqlJsRepository } from "@dev/standIns/sqlJsRepository";

export const openSqlJsClient = async (bytes?: Uint8Array) => {
  const { Database } = await initSqlJs();
  return new Database(bytes);
};

export const openSqliteRepository = async () => createSqlJsRepository(await openSqlJsClient());
