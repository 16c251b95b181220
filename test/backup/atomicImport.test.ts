import { inspect } from "node:util";

import { openDiaryStore } from "@/store/diaryStore";
import { createSqlJsRepository } from "@dev/standIns/sqlJsRepository";
import { buildDiary, buildWear, cedar, fig, iris } from "@test/support/builders";
import { createFakeServices, exportBackupBytes, openTestStore } from "@test/support/fakeServices";
import { INJECTED_FAILURE_MESSAGE, throwInjectedFailure } from "@test/support/injectedFailure";
import { openSqlJsClient } from "@test/support/sqlite";

const oldDiary = buildDiary({
  fragrances: [{ ...cedar, photoUri: "photos/cedar.jpg" }],
  wears: [buildWear()],
});
const newDiary = buildDiary({
  fragrances: [
    { ...fig, photoUri: "photos/fig.jpg" },
    { ...iris, photoUri: "photos/iris.jpg" },
  ],
  wears: [buildWear({ fragrances: [fig, iris] })],
  settings: { currency: "€", staleDays: 60 },
});

const FILE_METHOD_NAMES = [
  "hasFile",
  "listEntryNames",
  "readText",
  "createDirectory",
  "copyFile",
  "deleteFile",
  "deleteDirectory",
];

/** Resolves to whether the backup was restored. Rethrows any error that was not injected. */
const importPickedBackup = async (actions) => {
  try {
    const result = await actions.pickBackup();
    if (result.status === "staged") {
      await actions.restoreBackup(result.backup);
    }
    return result.status === "staged";
  } catch (error) {
    if (!inspect(error).includes(INJECTED_FAILURE_MESSAGE)) {
      throw error;
    }
    return false;
  }
};

/** Imports `newDiary` over `oldDiary`, failing the file, zip or SQL call at `failingCallIndex`. */
const runImport = async (failingCallIndex) => {
  const client = await openSqlJsClient();
  const { services, actions } = openTestStore(oldDiary, await createSqlJsRepository(client));
  services.queueDocument(await exportBackupBytes(newDiary));

  let callCount = 0;
  const injectFailure = (target, methodName) => {
    const method = target[methodName].bind(target);
    return jest.spyOn(target, methodName).mockImplementation((...values) => {
      callCount += 1;
      return callCount - 1 === failingCallIndex ? throwInjectedFailure() : method(...values);
    });
  };
  const spies = [
    ...FILE_METHOD_NAMES.map((methodName) => injectFailure(services.files, methodName)),
    injectFailure(services.zip, "listEntries"),
    injectFailure(services.zip, "extractArchive"),
    injectFailure(client, "prepare"),
  ];

  const hasSucceeded = await importPickedBackup(actions);
  spies.forEach((spy) => spy.mockRestore());
  return { services, callCount, hasSucceeded };
};

const runImportFailingEachCall = async () => {
  const { callCount } = await runImport(-1);
  const runs = [];
  for (let callIndex = 0; callIndex < callCount; callIndex += 1) {
    runs.push(await runImport(callIndex));
  }
  return runs;
};

describe("an import with a failure at any one step", () => {
  it("stores wholly the new diary if it succeeds, and wholly the old one if it fails", async () => {
    const runs = await runImportFailingEachCall();

    expect(new Set(runs.map((run) => run.hasSucceeded))).toEqual(new Set([true, false]));
    for (const { services, hasSucceeded } of runs) {
      const expectedDiary = createFakeServices(
        hasSucceeded ? newDiary : oldDiary,
      ).loadDiaryWithPhotos();
      expect(services.loadDiaryWithPhotos()).toEqual(expectedDiary);
    }
  });

  it("leaves no unreferenced photo after the next start-up", async () => {
    for (const { services, hasSucceeded } of await runImportFailingEachCall()) {
      openDiaryStore(services);

      expect(services.files.listEntryNames(services.files.getDocumentUri("photos"))).toHaveLength(
        hasSucceeded ? 2 : 1,
      );
    }
  });
});
