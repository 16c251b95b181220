import { defineScreenshots } from "./defineScreenshots";

defineScreenshots("first use", async (preview, captureScreenshot) => {
  await preview.openScenario("empty");
  for (const tab of ["History", "Collection", "Insights", "Today"]) {
    await preview.openTab(tab);
    await captureScreenshot(`${tab.toLowerCase()}-empty`);
  }
  await preview.pressButton("Log a wear");
  await captureScreenshot("wear-editor-empty");
  await preview.pressButton("Apply saved combo");
  await captureScreenshot("combination-picker-empty");
  await preview.pickFromSheet("Close");
  await preview.pressButton("Choose a fragrance");
  await captureScreenshot("picker-empty");
  await preview.pressInSheet("+ New fragrance");
  await preview.fillField("Name", "Cedar Dusk");
  await preview.pressInSheet("Add fragrance");
  await captureScreenshot("picker-quick-add");
  await preview.fillField("House", "Nord & Vale");
  await preview.pickFromSheet("Add fragrance");
  await preview.pressButton("Save");
  await captureScreenshot("today-first-wear");
  await preview.openTab("Insights");
  await captureScreenshot("insights-one-wear", 1400);
  await preview.pressButton("See all combinations");
  await captureScreenshot("combinations-empty");
});

defineScreenshots("wear editor", async (preview, captureScreenshot) => {
  await preview.openScenario("sample");
  await captureScreenshot("today");
  await preview.pressButton("Log a wear");
  await preview.pressButton("Choose a fragrance");
  await preview.pickFromSheet(/^Cedar Dusk/);
  await preview.pressButton("Add a layer");
  await captureScreenshot("picker");
  await preview.fillField("Search name, house or notes", "lily");
  await captureScreenshot("picker-no-match");
  await preview.fillField("Search name, house or notes", "the fume");
  await preview.pickFromSheet(/^Thé Fumé/);
  for (const rating of ["Longevity, 4", "Projection, 3", "Overall, 4"]) {
    await preview.pressRadio(`${rating} of 5 stars`);
  }
  for (const chip of ["Work", "Cold", "Calm"]) {
    await preview.pressButton(chip);
  }
  await captureScreenshot("wear-editor-whole", 1560);
  await captureScreenshot("wear-editor");
  await preview.pressButton("Pick a date");
  await captureScreenshot("wear-editor-date");
  await preview.pickFromSheet("Close");
  await preview.pressButton("Options for Cedar Dusk");
  await captureScreenshot("wear-editor-slot-menu");
  await preview.pickFromSheet("Close");
  await preview.pressButton("Save as combination");
  await captureScreenshot("wear-editor-save-combination");
  await preview.pressButton("Save combination");
  await preview.pressButton("Open existing");
  await captureScreenshot("wear-editor-open-existing");
  await preview.pickFromSheet("Close");
  await preview.pressButton("Apply saved combo");
  await captureScreenshot("combination-picker");
  await preview.pickFromSheet(/^Late Train/);
  await captureScreenshot("wear-editor-three-slots");
  await preview.pressButton("Cancel");
  await captureScreenshot("wear-editor-discard");
});

defineScreenshots("wear detail", async (preview, captureScreenshot) => {
  await preview.openScenario("sample");
  await preview.pressButton(/^Cedar Dusk \+ Vanille Nocturne/);
  await preview.pressButton("Edit");
  await preview.fillField("Note", "Smoke first, then the vanilla softens it by lunch.");
  await preview.pressButton("Delete wear");
  await captureScreenshot("wear-editor-delete");
  await preview.pressButton("Cancel");
  await preview.pressButton("Save");
  await captureScreenshot("wear-detail");
  await preview.goBack();
  await preview.pressButton("Wear Reading Room again");
  await captureScreenshot("today-undo");
});

defineScreenshots("failures", async (preview, captureScreenshot) => {
  await preview.openScenario("write-failure");
  await preview.pressButton("Log a wear");
  await preview.pressButton("Choose a fragrance");
  await preview.pickFromSheet(/^Cedar Dusk/);
  await preview.pressButton("Save");
  await captureScreenshot("wear-editor-write-failure");
  await preview.openScenario("startup-failure");
  await captureScreenshot("startup-failure");
});

defineScreenshots("long names", async (preview, captureScreenshot) => {
  await preview.openScenario("long-names");
  for (const tab of ["History", "Collection", "Insights", "Today"]) {
    await preview.openTab(tab);
    await captureScreenshot(`long-${tab.toLowerCase()}`, 1200);
  }
  await preview.pressButton(/^Cedar Dusk .* sprays/);
  await captureScreenshot("long-wear-detail", 1200);
  await preview.pressButton(/^Cedar Dusk .* sprays$/);
  await captureScreenshot("long-fragrance-detail", 1200);
  await preview.getText("Performance").scrollIntoViewIfNeeded();
  await preview.getText("Combinations").scrollIntoViewIfNeeded();
  await captureScreenshot("long-fragrance-detail-scrolled");
  await preview.pressButton("Log wear with this");
  await captureScreenshot("long-wear-editor", 1200);
  await preview.pressButton("Add a layer");
  await captureScreenshot("long-picker");
});
