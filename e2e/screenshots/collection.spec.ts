import { defineScreenshots } from "./defineScreenshots";

const SEARCH_LABEL = "Search name, house or notes";

defineScreenshots("collection", async (preview, captureScreenshot) => {
  await preview.openScenario("sample");
  await preview.openTab("Collection");
  await preview.pressButton("Sort by Name");
  await captureScreenshot("collection-sort");
  await preview.pickFromSheet("Wear count");
  await captureScreenshot("collection");
  await preview.pressButton("Sort by Wear count");
  await preview.pickFromSheet("Date added");
  await preview.pressRadio(/^All/);
  await captureScreenshot("collection-all");
  await preview.pressRadio(/^To Test/);
  await preview.pressButton("Favorites");
  await captureScreenshot("collection-no-favorites");
  await preview.pressButton("Favorites");
  await preview.fillField(SEARCH_LABEL, "cedar");
  await captureScreenshot("collection-match-elsewhere");
  await preview.fillField(SEARCH_LABEL, "lily");
  await captureScreenshot("collection-no-match");
});

defineScreenshots("fragrance detail", async (preview, captureScreenshot) => {
  const openFragrance = async (name: string) => {
    await preview.fillField(SEARCH_LABEL, name);
    await preview.pressButton(new RegExp(`^${name},`));
  };
  await preview.openScenario("sample");
  await preview.openTab("Collection");
  await preview.pressRadio(/^All/);
  await openFragrance("Cuir d’Hiver");
  await captureScreenshot("fragrance-detail-to-test");
  await preview.goBack();
  await openFragrance("First Light");
  await captureScreenshot("fragrance-detail-archived");
  await preview.goBack();
  await openFragrance("Néroli Blanc");
  await captureScreenshot("fragrance-detail-unworn");
  await preview.goBack();
  await openFragrance("Cedar Dusk");
  await captureScreenshot("fragrance-detail");
  await captureScreenshot("fragrance-detail-whole", 1500);
  await preview.pressButton("Edit");
  await captureScreenshot("fragrance-editor-whole", 1500);
  await preview.pressButton("Delete fragrance");
  await captureScreenshot("fragrance-editor-delete");
});

defineScreenshots("photos", async (preview, captureScreenshot) => {
  await preview.openScenario("sample");
  await preview.openTab("Collection");
  await preview.pressButton(/^Cedar Dusk,/);
  await preview.pressButton("Edit");
  await preview.chooseFile("Choose photo", "assets/icon.png");
  await preview.getButton("Remove photo").waitFor();
  await captureScreenshot("photo-editor");
  await preview.pressButton("Save");
  await captureScreenshot("photo-detail");
  await preview.goBack();
  for (const tab of ["Collection", "Today", "History"]) {
    await preview.openTab(tab);
    await captureScreenshot(`photo-${tab.toLowerCase()}`);
  }
});

defineScreenshots("fragrance editor", async (preview, captureScreenshot) => {
  await preview.openScenario("photo-denied");
  await preview.openTab("Collection");
  await preview.pressButton("Add fragrance");
  await preview.pressButton("Take photo");
  await captureScreenshot("photo-denied");
  await preview.fillField("Name", "Cedar Dusk");
  await preview.fillField("Price", "12abc");
  await preview.pressButton("Save");
  await captureScreenshot("fragrance-editor-invalid");
  await preview.pressButton("Nord & Vale");
  await captureScreenshot("fragrance-editor-duplicate");

  await preview.openScenario("empty");
  await preview.openTab("Collection");
  await preview.pressButton("Add fragrance");
  await preview.fillField("Name", "Cedar Dusk");
  await preview.fillField("House", "Nord & Vale");
  await preview.pressButton("Save");
  await preview.pressRadio(/^To Test, 0/);
  await captureScreenshot("collection-nothing-to-test");
});
