import { screen } from "@testing-library/react-native";
import { zipSync } from "fflate";
import { Platform } from "react-native";

import { serializeBackupData } from "@/backup/backupData";
import { EMPTY_DIARY } from "@/domain/model/diary";
import { getButton, pressButton, renderApp, typeText } from "@test/support/app";
import { buildDiary, buildWear, cedar } from "@test/support/builders";
import { encodeText, exportBackupBytes } from "@test/support/fakeServices";
import { throwInjectedFailure } from "@test/support/injectedFailure";

const diary = buildDiary({
  fragrances: [{ ...cedar, photoUri: "photos/cedar.jpg" }],
  wears: [buildWear({ date: "2027-01-01" })],
  settings: { currency: "£", staleDays: 60 },
});

const SHARE_BUTTONS = Platform.OS === "android" ? ["Share"] : [];

const openSettings = async () => {
  const services = await renderApp(diary);
  await pressButton("Settings");
  return services;
};

describe("preferences", () => {
  it("store a currency chip in one press", async () => {
    const { repository } = await openSettings();

    await pressButton("Currency symbol", "€");

    expect(repository.loadDiary().settings.currency).toBe("€");
  });

  it("reject a symbol over 5 characters", async () => {
    await openSettings();

    await pressButton("Currency symbol");
    await typeText("Symbol", "dollar");
    await pressButton("Save");

    expect(screen.getByText("Use 5 characters or fewer")).toBeVisible();
  });

  it("apply a typed threshold to the covered Today screen at once", async () => {
    await openSettings();

    await pressButton("Not worn recently");
    await typeText("Days", "7");
    await pressButton("Save");

    expect(screen.getByText("8 days ago", { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe("an export", () => {
  it.each([
    [["Export backup"], /\/linger-backup-2027-01-09\.zip$/],
    [["Export as CSV", "Collection"], /\/linger-collection-2027-01-09\.csv$/],
    [["Export as CSV", "Wears"], /\/linger-wears-2027-01-09\.csv$/],
  ])("through %j shares a dated file", async (buttonNames, expectedUri) => {
    const { documents } = await openSettings();

    await pressButton(...buttonNames, ...SHARE_BUTTONS);

    expect(documents.shareFile.mock.lastCall?.[0].uri).toMatch(expectedUri);
  });

  it("blocks a second run while the share sheet is open", async () => {
    const { documents } = await openSettings();
    documents.shareFile.mockReturnValue(new Promise(() => {}));

    await pressButton("Export backup", ...SHARE_BUTTONS);

    expect(getButton("Export backup")).toBeDisabled();
  });

  it("reports a failure", async () => {
    const { zip } = await openSettings();
    jest.spyOn(zip, "zipDirectory").mockImplementation(throwInjectedFailure);

    await pressButton("Export backup", ...SHARE_BUTTONS);

    expect(screen.getByText(/^Couldn't export/)).toBeOnTheScreen();
  });
});

describe("importing a backup", () => {
  it("shows the counts in the file and on the phone", async () => {
    const { queueDocument } = await openSettings();
    queueDocument(await exportBackupBytes(buildDiary()));

    await pressButton("Import backup");

    expect(
      screen.getByLabelText("In the backup: 3 fragrances, 0 wears, 0 combinations, 0 photos"),
    ).toBeVisible();
    expect(
      screen.getByLabelText("On this phone: 1 fragrance, 1 wear, 0 combinations, 1 photo"),
    ).toBeVisible();
  });

  it("changes nothing when it is canceled", async () => {
    const services = await openSettings();
    services.queueDocument(await exportBackupBytes(buildDiary()));

    await pressButton("Import backup", "Cancel");

    expect(services.repository.loadDiary()).toEqual(diary);
    expect(services.listFileUris()).toEqual(["file:///container/documents/photos/cedar.jpg"]);
  });

  it("rejects a truncated zip and changes nothing", async () => {
    const services = await openSettings();
    services.queueDocument((await exportBackupBytes(buildDiary())).slice(0, 200));

    await pressButton("Import backup");

    expect(screen.getByText("Backup file not recognised")).toBeVisible();
    expect(services.repository.loadDiary()).toEqual(diary);
  });

  it("asks for an update when the backup is newer", async () => {
    const { queueDocument } = await openSettings();
    queueDocument(zipSync({ "data.json": encodeText('{"schemaVersion": 2}') }));

    await pressButton("Import backup");

    expect(screen.getByText("Update Linger to import this backup")).toBeVisible();
  });

  it("reports a missing photo and imports its fragrance without one", async () => {
    const { queueDocument, repository } = await openSettings();
    queueDocument(zipSync({ "data.json": encodeText(serializeBackupData(diary)) }));

    await pressButton("Import backup");
    expect(screen.getByText(/^The file is missing 1 photo/)).toBeVisible();
    await pressButton("Replace");

    expect(repository.loadDiary().fragrances).toEqual([cedar]);
  });
});

describe("Delete all data", () => {
  it("removes every record and resets the settings", async () => {
    const { repository } = await openSettings();

    await pressButton("Delete all data", "Delete everything");

    expect(repository.loadDiary()).toEqual(EMPTY_DIARY);
  });

  it("clears the image cache", async () => {
    const { photos } = await openSettings();

    await pressButton("Delete all data", "Delete everything");

    expect(photos.clearImageCache).toHaveBeenCalledTimes(1);
  });

  it("leaves no file except a recent export", async () => {
    const { listFileUris } = await openSettings();
    await pressButton("Export backup", ...SHARE_BUTTONS);

    await pressButton("Delete all data", "Delete everything");

    expect(listFileUris()).toEqual([expect.stringMatching(/\.zip$/)]);
  });
});
