import { unzipSync, zipSync } from "fflate";

import { parseBackupData, serializeBackupData } from "@/backup/backupData";
import { buildCombination, buildDiary, buildWear, cedar, fig, iris } from "@test/support/builders";
import { encodeText, exportBackupBytes, openTestStore } from "@test/support/fakeServices";

const diary = buildDiary({
  fragrances: [{ ...cedar, photoUri: "photos/cedar.jpg" }, fig, iris],
  wears: [buildWear({ fragrances: [cedar, fig] })],
  combinations: [buildCombination([cedar, fig])],
});

/** Returns a zip with the data.json of `diary`, after `editData` has changed it. */
const buildEditedZip = (editData = (_data) => {}) => {
  const data = JSON.parse(serializeBackupData(diary));
  editData(data);
  return zipSync({ "data.json": encodeText(JSON.stringify(data)) });
};

const pickBackup = async (bytes) => {
  const { services, actions } = openTestStore();
  services.queueDocument(bytes);
  return { services, result: await actions.pickBackup() };
};

describe("an exported backup", () => {
  it("has data.json and photos/ at its root", async () => {
    expect(Object.keys(unzipSync(await exportBackupBytes(diary)))).toEqual([
      "data.json",
      "photos/cedar.jpg",
    ]);
  });
});

describe("a backup is accepted", () => {
  it("after it is zipped again inside a directory", async () => {
    const entries = unzipSync(await exportBackupBytes(diary));
    const bytes = zipSync({
      "my backup/data.json": entries["data.json"],
      "my backup/photos/cedar.jpg": entries["photos/cedar.jpg"],
      "__MACOSX/my backup/._data.json": encodeText("resource fork"),
    });

    expect((await pickBackup(bytes)).result).toMatchObject({
      backup: { diary, missingPhotoCount: 0 },
    });
  });

  it("without photos/, and counts the missing photo", async () => {
    expect((await pickBackup(buildEditedZip())).result).toMatchObject({
      backup: { missingPhotoCount: 1 },
    });
  });

  it("with a byte-order mark", () => {
    expect(parseBackupData(`\uFEFF${serializeBackupData(diary)}`)).toEqual(diary);
  });

  it("with a wear dated tomorrow", async () => {
    const bytes = buildEditedZip((data) => (data.wears[0].date = "2027-01-10"));

    expect((await pickBackup(bytes)).result?.status).toBe("staged");
  });

  it("without color and archivedAt", async () => {
    const bytes = buildEditedZip((data) => {
      delete data.fragrances[1].color;
      delete data.fragrances[1].archivedAt;
    });

    const { result } = await pickBackup(bytes);

    expect(result.backup.diary.fragrances[1]).toMatchObject({ color: "green", archivedAt: null });
  });
});

describe("a backup is malformed", () => {
  it.each([
    ["no schemaVersion", (data) => delete data.schemaVersion],
    ["no wearItems", (data) => delete data.wearItems],
    ["an impossible date", (data) => (data.wears[0].date = "2027-02-30")],
    ["21 sprays", (data) => (data.wearItems[0].sprays = 21)],
    ["a duplicate id", (data) => data.fragrances.push(data.fragrances[0])],
    ["an unknown fragranceId", (data) => (data.wearItems[0].fragranceId = "unknown")],
    ["an unknown wearId", (data) => (data.wearItems[1].wearId = "unknown")],
    ["an unknown comboId", (data) => (data.wears[0].comboId = "unknown")],
    [
      "an unknown fragrance in a combination",
      (data) => data.combinations[0].fragranceIds.push("unknown"),
    ],
    [
      "two combinations of one set",
      (data) => data.combinations.push({ ...data.combinations[0], id: "copy" }),
    ],
    ["a wear without items", (data) => (data.wearItems = [])],
    ["a fragrance twice in a wear", (data) => (data.wearItems[1].fragranceId = "cedar")],
    ["a position twice in a wear", (data) => (data.wearItems[1].position = 1)],
    [
      "a photoUri that leaves photos/",
      (data) => (data.fragrances[0].photoUri = "photos/../SQLite/linger.db"),
    ],
    ["an absolute photoUri", (data) => (data.fragrances[0].photoUri = "file:///photos/a.jpg")],
  ])("with %s", async (_description, editData) => {
    expect((await pickBackup(buildEditedZip(editData))).result).toEqual({ status: "malformed" });
  });

  it.each([
    ["is not a zip", encodeText("Name,House")],
    ["has no data.json", zipSync({ "notes.txt": encodeText("hello") })],
    ["has invalid JSON", zipSync({ "data.json": encodeText("{") })],
    [
      "has an entry outside its root",
      zipSync({ ...unzipSync(buildEditedZip()), "../outside.txt": encodeText("x") }),
    ],
  ])("when it %s", async (_description, bytes) => {
    expect((await pickBackup(bytes)).result).toEqual({ status: "malformed" });
  });
});

describe("a failed validation", () => {
  it("distinguishes a failed extraction from a malformed file", async () => {
    const { services, actions } = openTestStore();
    services.queueDocument(buildEditedZip());
    jest.spyOn(services.zip, "extractArchive").mockRejectedValue(new Error("ENOSPC"));

    expect(await actions.pickBackup()).toEqual({ status: "extractionFailed" });
  });

  it("deletes its staging files", async () => {
    const { services } = await pickBackup(zipSync({ "data.json": encodeText("{") }));

    expect(services.listFileUris()).toEqual([]);
  });
});

describe("a backup is rejected", () => {
  it("with a newer schemaVersion, whatever its shape", async () => {
    const bytes = zipSync({ "data.json": encodeText('{"schemaVersion": 2}') });

    expect((await pickBackup(bytes)).result).toEqual({ status: "newerVersion" });
  });

  it.each([
    ["data.json", 100 * 1024 ** 2 + 1, "100 MB of data.json"],
    ["photos/a.jpg", 2 * 1024 ** 3 + 1, "2 GB once unzipped"],
  ])("before extraction when %s has %i bytes", async (path, size, limitDescription) => {
    const { services, actions } = openTestStore();
    services.queueDocument(buildEditedZip());
    jest.spyOn(services.zip, "listEntries").mockResolvedValue([{ path, size }]);
    const extractArchive = jest.spyOn(services.zip, "extractArchive");

    expect(await actions.pickBackup()).toEqual({ status: "tooLarge", limitDescription });
    expect(extractArchive).not.toHaveBeenCalled();
  });
});
