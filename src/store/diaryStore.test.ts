import { createMemoryFiles } from "@dev/standIns/memoryFiles";
import { buildDiary, cedar } from "@test/support/builders";
import { createFakeServices, encodeText, openTestStore } from "@test/support/fakeServices";
import { throwInjectedFailure } from "@test/support/injectedFailure";

import { openDiaryStore } from "./diaryStore";

const HOUR_MS = 3_600_000;
const diaryWithPhoto = buildDiary({ fragrances: [{ ...cedar, photoUri: "photos/cedar.jpg" }] });

describe("openDiaryStore", () => {
  it("deletes unreferenced files in photos/ only", () => {
    const services = createFakeServices(diaryWithPhoto);
    for (const path of ["photos/orphan.jpg", "SQLite/linger.db"]) {
      services.files.writeBytes(services.files.getDocumentUri(path), encodeText(path));
    }

    openDiaryStore(services);

    expect(services.listFileUris()).toEqual([
      "file:///container/documents/photos/cedar.jpg",
      "file:///container/documents/SQLite/linger.db",
    ]);
  });

  it("deletes no photo when the diary fails to load", () => {
    const services = createFakeServices(diaryWithPhoto);
    jest.spyOn(services.repository, "loadDiary").mockImplementation(throwInjectedFailure);

    expect(() => openDiaryStore(services)).toThrow("Injected");
    expect(services.listFileUris()).toHaveLength(1);
  });

  it("opens when the cleanup fails", () => {
    const services = createFakeServices(diaryWithPhoto);
    jest.spyOn(services.files, "listEntryNames").mockImplementation(throwInjectedFailure);

    expect(openDiaryStore(services).diary.get().fragrances).toHaveLength(1);
  });

  it.each([
    [23, 1],
    [24, 0],
  ])("%i hours after an export leaves %i exported files", async (hourCount, expectedFileCount) => {
    const { services, actions } = openTestStore();
    await actions.shareExport("backup");
    jest.advanceTimersByTime(hourCount * HOUR_MS);

    openDiaryStore(services);

    expect(services.listFileUris()).toHaveLength(expectedFileCount);
  });

  it("resolves a saved photo after the document directory moves", async () => {
    const { services, actions } = openTestStore();
    const { uri } = await actions.pickPhoto("library");
    const { photoUri } = await actions.saveFragrance("cedar", cedar, {
      kind: "staged",
      fileUri: uri,
    });

    const movedStore = openDiaryStore({
      ...services,
      files: createMemoryFiles({ containerUri: "file:///moved" }),
    });

    expect(movedStore.actions.getImageUri({ kind: "stored", photoUri })).toMatch(
      /^file:\/\/\/moved\/documents\/photos\/[\w-]+\.jpg$/,
    );
  });
});
