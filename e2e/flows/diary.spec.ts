import { expect } from "@playwright/test";

import { test } from "../preview";

const NOTE_PADDING = 12;

test("a new user's layered and rated wear survives a reload", async ({ preview, page }) => {
  await page.goto("/");
  await preview.pressButton("Log a wear");
  await preview.pressButton("Choose a fragrance");
  await preview.quickAddFragrance("Cedar Dusk", "Nord & Vale");
  await preview.pressButton("Add a layer");
  await preview.quickAddFragrance("Thé Fumé", "Atelier Sève");
  await preview.pressButton("Fewer sprays of Thé Fumé");
  await preview.pressRadio("Overall, 4 of 5 stars");
  await preview.pressButton("Save");

  await preview.reloadPage();

  await expect(preview.getButton("Cedar Dusk + Thé Fumé, 5 sprays")).toBeVisible();
  await expect(page.getByRole("radio", { name: "Overall, 4 of 5 stars" })).toBeChecked();
});

test("Wear again logs in one tap, and Undo removes the wear", async ({ preview }) => {
  await preview.openScenario("sample");
  const wearCard = preview.getButton(/^Thé Fumé \+ Iris Papier,/);

  await preview.pressButton("Wear Reading Room again");
  await expect(wearCard).toBeVisible();
  await preview.getText("Undo").click();

  await expect(wearCard).toBeHidden();
});

test("a sheet opened from a menu stays open after the menu has closed", async ({
  preview,
  page,
}) => {
  await preview.openScenario("sample");
  await preview.pressButton(/^Cedar Dusk \+ Vanille Nocturne,/);
  await preview.pressButton("Edit");
  await preview.pressButton("Options for Cedar Dusk");

  await preview.pressInSheet("Replace");
  await expect(page.getByRole("dialog", { name: "Cedar Dusk" })).toHaveCount(0);
  await preview.pickFromSheet(/^Thé Fumé,/);

  await expect(preview.getButton("Options for Thé Fumé")).toBeVisible();
});

test("an invalid field is scrolled into view", async ({ preview }) => {
  await preview.openScenario("empty");
  await preview.openTab("Collection");
  await preview.pressButton("Add fragrance");
  await preview.fillField("Price", "12abc");
  await preview.fillField("House", "Nord & Vale");
  await preview.fillField("Name", "Cedar Dusk");

  await preview.pressButton("Save");

  await expect(preview.getText("Enter a number, like 50 or 7.5")).toBeInViewport();
});

test("Next moves the focus through the fragrance editor", async ({ preview, page }) => {
  await preview.openScenario("empty");
  await preview.openTab("Collection");
  await preview.pressButton("Add fragrance");
  await preview.fillField("Name", "Cedar Dusk");

  for (const label of ["House", "Size", "Price", "Notes"]) {
    await page.keyboard.press("Enter");
    await expect(page.getByLabel(label, { exact: true })).toBeFocused();
  }
});

test("the end of a 30-line note stays above the Save bar", async ({ preview, page }) => {
  await preview.openScenario("empty");
  await preview.pressButton("Log a wear");

  await preview.fillField("Note", "Line\n".repeat(29));
  await page.keyboard.type("Last line");

  const noteBox = await page.getByLabel("Note", { exact: true }).boundingBox();
  const saveBox = await preview.getButton("Save").boundingBox();
  expect(noteBox.y + noteBox.height).toBeLessThan(saveBox.y + NOTE_PADDING);
});
