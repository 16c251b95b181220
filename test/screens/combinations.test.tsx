import { screen } from "@testing-library/react-native";

import {
  getButton,
  listButtonLabels,
  openTab,
  pressButton,
  queryButton,
  renderApp,
  startWear,
  typeText,
} from "@test/support/app";
import { buildCombination, buildDiary, buildWear, cedar, fig, iris } from "@test/support/builders";
import { throwInjectedFailure } from "@test/support/injectedFailure";

const wear = buildWear({
  fragrances: [cedar, fig],
  sprays: [2, 5],
  overall: 4,
  note: "Green and dry",
});
const diary = buildDiary({
  wears: [wear],
  combinations: [
    buildCombination([cedar, fig], "Orchard"),
    buildCombination([cedar, iris], "Library"),
  ],
});

const openCombinations = async (initialDiary = diary) => {
  const services = await renderApp(initialDiary);
  await openTab("Insights");
  await pressButton("See all combinations");
  return services;
};

describe("Save as combination", () => {
  it("is not offered for one fragrance", async () => {
    await renderApp(buildDiary());

    await startWear("Cedar Dusk");

    expect(queryButton("Save as combination")).toBeNull();
  });

  it("prefills the fragrance names, cut to 60 characters", async () => {
    await renderApp(buildDiary({ fragrances: [cedar, { ...fig, name: "F".repeat(80) }] }));

    await startWear("Cedar Dusk", "F".repeat(80));
    await pressButton("Save as combination");

    expect(screen.getByLabelText("Combination name")).toHaveDisplayValue(
      "Cedar Dusk + ".padEnd(60, "F"),
    );
  });

  it("requires a name", async () => {
    await renderApp(buildDiary());
    await startWear("Cedar Dusk", "Fig Terrace");

    await pressButton("Save as combination");
    await typeText("Combination name", " ");
    await pressButton("Save combination");

    expect(screen.getByText("Enter a name")).toBeVisible();
  });

  it("keeps its dialog open after a failed write", async () => {
    const { repository } = await renderApp(buildDiary());
    jest.spyOn(repository, "commitChanges").mockImplementation(throwInjectedFailure);
    await startWear("Cedar Dusk", "Fig Terrace");

    await pressButton("Save as combination", "Save combination");

    expect(screen.getByLabelText("Name this combination")).toHaveTextContent(/Couldn't save/);
  });

  it("becomes Open existing for a saved set in another order", async () => {
    await renderApp(diary);
    await startWear("Fig Terrace", "Cedar Dusk");

    await pressButton("Open existing");

    expect(getButton("Orchard, Cedar Dusk + Fig Terrace, Worn 1 time")).toBeVisible();
  });

  it("can apply the existing combination", async () => {
    await renderApp(diary);
    await startWear("Fig Terrace", "Cedar Dusk");

    await pressButton("Open existing", "Apply this combination");

    expect(screen.getByLabelText("5 sprays of Fig Terrace")).toBeVisible();
  });

  it("is offered on Wear Detail for an unsaved layering", async () => {
    await renderApp(buildDiary({ wears: [wear] }));

    await pressButton(/^Cedar Dusk \+ Fig Terrace,/, "Save as combination");
    await typeText("Combination name", "Orchard");
    await pressButton("Save combination");

    expect(getButton("Saved as Orchard")).toBeVisible();
  });
});

describe("Apply saved combo", () => {
  it("replaces the slots and keeps the other fields", async () => {
    const { repository } = await renderApp(diary);
    await startWear("Iris Papier");

    await pressButton("Dinner", "Apply saved combo", /^Orchard,/, "Save");

    expect(repository.loadDiary().wears[0]).toMatchObject({
      occasion: "Dinner",
      items: [
        { fragranceId: "cedar", sprays: 2 },
        { fragranceId: "fig", sprays: 5 },
      ],
    });
  });

  it("searches by fragrance name", async () => {
    await renderApp(diary);

    await pressButton("Log a wear", "Apply saved combo");
    await typeText("Search combinations", "iris");

    expect(listButtonLabels(/Cedar Dusk/)).toEqual([
      "Library, Cedar Dusk + Iris Papier, Not worn yet",
    ]);
  });

  it("explains how to save the first combination", async () => {
    await renderApp();

    await pressButton("Log a wear", "Apply saved combo");

    expect(screen.getByText(/^Layer two or three fragrances/)).toBeVisible();
  });
});

describe("Combinations", () => {
  it("has an empty state", async () => {
    await openCombinations(buildDiary({ wears: [wear] }));

    expect(screen.getByText("No combinations yet")).toBeVisible();
  });

  it("renames a combination", async () => {
    await openCombinations();

    await pressButton("Options for Orchard", "Rename");
    await typeText("Combination name", "Grove");
    await pressButton("Rename");

    expect(getButton(/^Grove,/)).toBeVisible();
  });

  it("deletes a combination after stating that its wears stay", async () => {
    const { repository } = await openCombinations();

    await pressButton("Options for Orchard", "Delete");
    expect(screen.getByText("Its wears stay in your diary.")).toBeVisible();
    await pressButton("Delete");

    expect(repository.loadDiary()).toMatchObject({
      combinations: [{ name: "Library" }],
      wears: [wear],
    });
  });
});

describe("See wears", () => {
  it.each([
    ["the average ratings", "4.0"],
    ["when it was last worn", "Today"],
    ["each wear's note", "Green and dry"],
  ])("shows %s", async (_description, expectedText) => {
    await openCombinations();

    await pressButton("Options for Orchard", "See wears");

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it("updates when a wear is deleted", async () => {
    await openCombinations();

    await pressButton(
      "Options for Orchard",
      "See wears",
      /Green and dry/,
      "Edit",
      "Delete wear",
      "Delete",
    );

    expect(screen.getByLabelText("Wears: 0")).toBeVisible();
  });

  it("updates when a wear is edited to match the set", async () => {
    await renderApp(diary);
    await pressButton(/^Cedar Dusk \+ Fig Terrace,/, "Edit");

    await pressButton(
      "Options for Fig Terrace",
      "Replace",
      /^Iris Papier,/,
      "Save",
      "Saved as Library",
    );

    expect(screen.getByLabelText("Wear: 1")).toBeVisible();
  });
});
