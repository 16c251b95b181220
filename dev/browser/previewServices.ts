import { randomUUID } from "expo-crypto";
import { get, set } from "idb-keyval";
import initSqlJs from "sql.js/dist/sql-wasm-inline.js";

import type { DiaryRepository } from "@/domain/diaryRepository";
import { toLocalDate } from "@/lib/localDate";
import type { AppServices } from "@/services/appServices";
import { createMemoryFiles } from "@dev/standIns/memoryFiles";
import { createMemoryZip } from "@dev/standIns/memoryZip";
import { createSqlJsRepository } from "@dev/standIns/sqlJsRepository";

import { createBrowserDocuments, createBrowserPhotos } from "./browserPickers";
import { consumeScenario } from "./scenarios";

const SNAPSHOT_KEY = "linger-preview";

interface Snapshot {
  databaseBytes: Uint8Array;
  bytesByUri: Map<string, Uint8Array>;
}

const observeWrites = (repository: DiaryRepository, onWrite: () => void): DiaryRepository => ({
  loadDiary: repository.loadDiary,
  commitChanges: (changeSet) => {
    repository.commitChanges(changeSet);
    onWrite();
  },
  replaceDiary: (diary) => {
    repository.replaceDiary(diary);
    onWrite();
  },
});

/** Runs the app's own repository on sql.js, and keeps it and the files in IndexedDB. */
export const createPreviewServices = async (): Promise<AppServices> => {
  const scenario = consumeScenario();
  const snapshot = scenario ? undefined : await get<Snapshot>(SNAPSHOT_KEY);
  const { Database } = await initSqlJs();
  const client = new Database(snapshot?.databaseBytes);
  const repository = await createSqlJsRepository(client);
  const files = createMemoryFiles({ bytesByUri: snapshot?.bytesByUri });

  const saveSnapshot = (): Promise<void> => {
    const databaseBytes = client.export();
    // export() reopens the database, which resets its pragmas.
    client.run("PRAGMA foreign_keys = ON");
    return set(SNAPSHOT_KEY, { databaseBytes, bytesByUri: files.bytesByUri } satisfies Snapshot);
  };

  if (scenario) {
    repository.replaceDiary(scenario.buildDiary(toLocalDate(new Date())));
    await saveSnapshot();
  }

  const services: AppServices = {
    // The snapshot waits for the next frame, since a phone has no such step to delay a render.
    repository: observeWrites(repository, () =>
      requestAnimationFrame(() => setTimeout(() => void saveSnapshot())),
    ),
    generateId: randomUUID,
    files,
    zip: createMemoryZip(files),
    photos: createBrowserPhotos(files),
    documents: createBrowserDocuments(files),
  };
  return scenario?.injectFault?.(services) ?? services;
};
