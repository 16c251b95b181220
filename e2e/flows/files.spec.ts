import { readFileSync } from "node:fs";

import { expect } from "@playwright/test";
import { unzipSync } from "fflate";

import { type Preview, test } from "../preview";

/** Omits the names of the photos, which an import changes. */
const readBackup = (zipPath: string) => {
  const { "data.json": dataBytes, ...photos } = unzipSync(readFileSync(zipPath));
  return {
    data: JSON.parse(new TextDecoder().decode(dataBytes).replace(/photos\/[\w-]+/g, "")),
    photos: Object.values(photos),
  };
};

const addPhotoToCedarDusk = async (preview: Preview) => {
  await preview.openScenario("sample");
  await preview.openTab("Collection");
  await preview.pressButton(/^Cedar Dusk,/);
  await preview.pressButton("Edit");
  await preview.chooseFile("Choose photo", "assets/icon.png");
  await expect(preview.getButton("Remove photo")).toBeEnabled();
  await preview.pressButton("Save");
  await preview.goBack();
};

test("a photo survives a reload", async ({ preview }) => {
  await addPhotoToCedarDusk(preview);

  await preview.reloadPage();

  await expect(preview.getButton(/^Cedar Dusk \+/).locator("img")).toHaveJSProperty(
    "naturalWidth",
    800,
  );
});

test("a backup restores every record and photo after all data is deleted", async ({
  preview,
  page,
}) => {
  await addPhotoToCedarDusk(preview);
  await preview.pressButton("Settings");
  const backupPath = await preview.downloadFile("Export backup");

  await preview.pressButton("Delete all data");
  await preview.pressButton("Delete everything");
  await preview.chooseFile("Import backup", backupPath);
  await expect(page.getByLabel(/^In the backup: 24 fragrances, .* 1 photo$/)).toBeVisible();
  await expect(page.getByLabel(/^On this phone: 0 fragrances, 0 wears/)).toBeVisible();
  await preview.pressButton("Replace");

  expect(readBackup(await preview.downloadFile("Export backup"))).toEqual(readBackup(backupPath));
});

test("an imported spreadsheet's export adds nothing when it is imported", async ({ preview }) => {
  await preview.openScenario("empty");
  await preview.openTab("Collection");
  await preview.pressButton("Import from CSV");
  await preview.chooseFile("Choose a file", "test/fixtures/csv/collection-typed.csv");
  await preview.pressButton("Add 3 fragrances");
  await expect(preview.getButton(/^Thé Fumé, EDP, Atelier Sève/)).toBeVisible();

  await preview.pressButton("Settings");
  await preview.pressButton("Export as CSV");
  const exportPath = await preview.downloadFile("Collection");
  await preview.pressButton("Import from CSV");
  await preview.chooseFile("Choose a file", exportPath);

  await expect(preview.getButton("Already present: 3")).toBeVisible();
  await expect(preview.getButton("Nothing new to add")).toBeDisabled();
});
