import { screen } from "@testing-library/react-native";

import { getButton, listButtonLabels, openTab, pressButton, renderApp } from "@test/support/app";
import { buildDiary } from "@test/support/builders";
import { encodeText } from "@test/support/fakeServices";
import { readFixture } from "@test/support/fixtures";
import { throwInjectedFailure } from "@test/support/injectedFailure";

const reviewFile = async (bytes, diary?) => {
  const services = await renderApp(diary);
  services.queueDocument(bytes, "perfumes.csv");
  await pressButton("Settings", "Import from CSV", "Choose a file");
  return services;
};

describe("the CSV review", () => {
  it("is reachable from the empty Collection", async () => {
    await renderApp();

    await openTab("Collection");
    await pressButton("Import from CSV");

    expect(getButton("Choose a file")).toBeVisible();
  });

  it("counts each outcome", async () => {
    await reviewFile(
      encodeText("Name,House\nCedar Dusk,House A\nYuzu,Okuda\nSalt,\n,Nord"),
      buildDiary(),
    );

    expect(listButtonLabels(/: \d+$/)).toEqual([
      "To add: 2",
      "Already present: 1",
      "Adjusted: 1",
      "Skipped: 1",
    ]);
  });

  it("shows each field's column with a sample value", async () => {
    await reviewFile(readFixture("csv/collection-site-export.csv"));

    expect(getButton("House")).toHaveTextContent(/Nord & Vale.*“Brand”/);
  });

  it("names the columns that are not imported", async () => {
    await reviewFile(readFixture("csv/collection-site-export.csv"));

    expect(screen.getByText("Not imported: Year, Gender, Quantity, Date of Entry")).toBeVisible();
  });

  it("stores the fragrances only when it is confirmed", async () => {
    const { repository } = await reviewFile(readFixture("csv/collection-typed.csv"));
    expect(repository.loadDiary().fragrances).toEqual([]);

    await pressButton("Add 3 fragrances");

    expect(screen.getByRole("radio", { name: "All, 3" })).toBeVisible();
  });

  it("stays open after a failed write", async () => {
    const { repository } = await reviewFile(readFixture("csv/collection-typed.csv"));
    jest.spyOn(repository, "commitChanges").mockImplementation(throwInjectedFailure);

    await pressButton("Add 3 fragrances");

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(getButton("Add 3 fragrances")).toBeEnabled();
  });

  it.each([
    ["April 3", ["2026-04-03", "2026-04-05"]],
    ["March 4", ["2026-03-04", "2026-05-04"]],
  ])("reads the whole column in the order of the answer %s", async (answer, expectedDates) => {
    const { repository } = await reviewFile(readFixture("csv/collection-ambiguous-dates.csv"));
    expect(getButton("Choose a date to continue")).toBeDisabled();

    await pressButton(answer, "Add 2 fragrances");

    expect(repository.loadDiary().fragrances.map((fragrance) => fragrance.purchaseDate)).toEqual(
      expectedDates,
    );
  });

  it("lets the user match an unknown header", async () => {
    const { repository } = await reviewFile(encodeText("Nimi,House\nYuzu,Okuda"));
    expect(getButton("Choose the Name column")).toBeDisabled();

    await pressButton("Name", "Nimi", "Add 1 fragrance");

    expect(repository.loadDiary().fragrances).toMatchObject([{ name: "Yuzu", house: "Okuda" }]);
  });

  it("warns when the file looks like a log of wears", async () => {
    await reviewFile(encodeText("Date,Fragrance,Sprays\n2026-01-01,Yuzu,3"));

    expect(screen.getByText(/^This looks like a log of wears/)).toBeVisible();
  });

  it("warns of a row that differs from a stored fragrance only in concentration", async () => {
    await reviewFile(encodeText("Name,House,Concentration\nCedar Dusk,House A,EDP"), buildDiary());

    expect(screen.getByText("Will be added beside the one you already have")).toBeVisible();
  });

  it("names the cause of an unreadable file", async () => {
    await reviewFile(Uint8Array.of(0xff, 0xfe));

    expect(screen.getByText(/^This file isn't UTF-8 text/)).toBeVisible();
  });
});
