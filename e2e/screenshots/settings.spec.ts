import { defineScreenshots } from "./defineScreenshots";

const CSV_DIRECTORY = "test/fixtures/csv";

defineScreenshots("settings", async (preview, captureScreenshot) => {
  await preview.openScenario("sample");
  await preview.pressButton("Settings");
  await captureScreenshot("settings");
  for (const [label, name] of [
    ["Currency symbol", "currency"],
    ["Not worn recently", "threshold"],
    ["Delete all data", "delete-all"],
  ] as const) {
    await preview.pressButton(label);
    await captureScreenshot(`settings-${name}`);
    await preview.pressButton("Cancel");
  }
  await preview.chooseFile("Import backup", await preview.downloadFile("Export backup"));
  await captureScreenshot("settings-replace");
  await preview.pressButton("Cancel");
  await preview.chooseFile("Import backup", "assets/icon.png");
  await captureScreenshot("settings-malformed-backup");
  await preview.pressButton("OK");
  await preview.pressButton("Export as CSV");
  await captureScreenshot("settings-export-csv");
});

defineScreenshots("CSV import", async (preview, captureScreenshot) => {
  await preview.openScenario("empty");
  await preview.openTab("Collection");
  await preview.pressButton("Import from CSV");
  await captureScreenshot("csv-start");
  await preview.chooseFile("Choose a file", "assets/icon.png");
  await captureScreenshot("csv-rejected");
  await preview.chooseFile(
    "Choose another file",
    `${CSV_DIRECTORY}/collection-ambiguous-dates.csv`,
  );
  await captureScreenshot("csv-date-question");
  await preview.pressButton("collection-ambiguous-dates.csv");
  await preview.chooseFile("Choose a file", {
    name: "hajuvedet.csv",
    mimeType: "text/csv",
    buffer: Buffer.from("Nimi,Merkki\nCedar Dusk,Nord & Vale"),
  });
  await captureScreenshot("csv-no-name-column");
  await preview.pressButton("Name");
  await captureScreenshot("csv-column-picker");
  await preview.pickFromSheet("Nimi");
  await preview.pressButton("hajuvedet.csv");
  await preview.chooseFile("Choose a file", `${CSV_DIRECTORY}/collection-typed.csv`);
  await captureScreenshot("csv-review-whole", 1500);
  await preview.pressButton("To add: 3");
  await captureScreenshot("csv-rows");
});
