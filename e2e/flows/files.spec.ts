import { readFileSync } from "node:fs";

import { expect } from "@playwright/test";
import { unzipSync } from "fflate";

import { test } from "../preview";

const readPhotos = (zipPath: string) =>
  Object.values(
    unzipSync(readFileSync(zipPath), { filter: ({ name }) => name.startsWith("photos/") }),
  );

test("a backup restores the diary and its photo after all data is deleted", async ({
  preview,
  page,
}) => {
  await preview.openScenario("sample");
  await preview.openTab("Collection");
  await preview.pressButton(/^Cedar Dusk,/);
  await preview.pressButton("Edit");
  await preview.chooseFile("Choose photo", "assets/icon.png");
  await expect(preview.getButton("Remove photo")).toBeEnabled();
  await preview.pressButton("Save");
  await preview.goBack();
  const rowLabel = await preview.getButton(/^Cedar Dusk,/).getAttribute("aria-label");

  await preview.pressButton("Settings");
  const backupPath = await preview.downloadFile("Export backup");
  await preview.pressButton("Delete all data");
  await preview.pressButton("Delete everything");
  await preview.chooseFile("Import backup", backupPath);
  await expect(page.getByLabel(/^On this phone: 0 fragrances, 0 wears/)).toBeVisible();
  await preview.pressButton("Replace");

  const restoredPhotos = readPhotos(await preview.downloadFile("Export backup"));
  expect(restoredPhotos).toHaveLength(1);
  expect(restoredPhotos).toEqual(readPhotos(backupPath));
  await preview.reloadPage();
  await preview.openTab("Collection");
  await expect(preview.getButton(rowLabel ?? "").locator("img")).toHaveJSProperty(
    "naturalWidth",
    800,
  );
});

test("an imported spreadsheet's export adds nothing when it is imported", async ({ preview }) => {
  await preview.openScenario("empty");
  await preview.openTab("Collection");
  await preview.pressButton("Import from CSV");
  await preview.chooseFile("Choose a file", "test/fixtures/csv/collection-typed.csv");
  await preview.pressButton("Add 3 fragrances");
  await expect(preview.getButton(/^Thé Fumé, Atelier Sève/)).toBeVisible();

  await preview.pressButton("Settings");
  await preview.pressButton("Export as CSV");
  const exportPath = await preview.downloadFile("Collection");
  await preview.pressButton("Import from CSV");
  await preview.chooseFile("Choose a file", exportPath);

  await expect(preview.getButton("Already present: 3")).toBeVisible();
  await expect(preview.getButton("Nothing new to add")).toBeDisabled();
});
