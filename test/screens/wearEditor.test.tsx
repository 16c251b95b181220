import { fireEvent, screen } from "@testing-library/react-native";

import {
  advanceTime,
  getButton,
  listButtonLabels,
  pressButton,
  pressRole,
  renderApp,
  startWear,
  typeText,
} from "@test/support/app";
import { buildDiary, buildWear, cedar } from "@test/support/builders";
import { throwInjectedFailure } from "@test/support/injectedFailure";
import { setFontScale } from "@test/support/window";

const listSlotNames = () =>
  listButtonLabels(/^Options for/).map((label) => label.replace("Options for ", ""));

describe("saving a wear", () => {
  it("stores every field", async () => {
    const { repository } = await renderApp(buildDiary());

    await startWear("Fig Terrace", "Cedar Dusk");
    await pressButton("More sprays of Fig Terrace", "Dinner", "Rainy", "Cozy");
    for (const rating of ["Longevity, 1", "Projection, 2", "Sillage, 3", "Overall, 4"]) {
      await pressRole("radio", `${rating} of 5 stars`);
    }
    await typeText("Note", " Lovely ");
    await pressButton("Save");

    expect(repository.loadDiary().wears).toMatchObject([
      {
        date: "2027-01-09",
        items: [
          { fragranceId: "fig", sprays: 4 },
          { fragranceId: "cedar", sprays: 3 },
        ],
        occasion: "Dinner",
        weather: "rainy",
        mood: "Cozy",
        longevity: 1,
        projection: 2,
        sillage: 3,
        overall: 4,
        note: "Lovely",
      },
    ]);
  });

  it("works in the stacked layout of 200% text, with an 80-character name", async () => {
    setFontScale(2);
    const name = "C".repeat(80);
    const { repository } = await renderApp(buildDiary({ fragrances: [{ ...cedar, name }] }));

    await startWear(name);
    await pressButton(`More sprays of ${name}`);
    await pressRole("radio", "Overall, 5 of 5 stars");
    await pressButton("Save");

    expect(repository.loadDiary().wears).toMatchObject([{ items: [{ sprays: 4 }], overall: 5 }]);
  });

  it("is disabled without a fragrance", async () => {
    await renderApp();

    await pressButton("Log a wear");

    expect(getButton("Save")).toBeDisabled();
  });

  it("stores one wear for a double tap", async () => {
    const { repository } = await renderApp(buildDiary());
    await startWear("Cedar Dusk");

    fireEvent.press(getButton("Save"));
    fireEvent.press(getButton("Save"));
    await advanceTime();

    expect(repository.loadDiary().wears).toHaveLength(1);
  });

  it("keeps the form after a failed write, so that it can be saved again", async () => {
    const { repository } = await renderApp(buildDiary());
    jest.spyOn(repository, "commitChanges").mockImplementationOnce(throwInjectedFailure);
    await startWear("Cedar Dusk");
    await typeText("Note", "Keep this");

    await pressButton("Save");
    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    await pressButton("Save");

    expect(repository.loadDiary().wears).toMatchObject([{ note: "Keep this" }]);
  });
});

describe("a slot", () => {
  it.each([
    [["Move up"], ["Fig Terrace", "Cedar Dusk"]],
    [["Remove"], ["Cedar Dusk"]],
    [
      ["Replace", /^Iris Papier,/],
      ["Cedar Dusk", "Iris Papier"],
    ],
  ])("responds to %p in its menu", async (buttonNames, expectedNames) => {
    await renderApp(buildDiary());
    await startWear("Cedar Dusk", "Fig Terrace");

    await pressButton("Options for Fig Terrace", ...buttonNames);

    expect(listSlotNames()).toEqual(expectedNames);
  });

  it("moves down", async () => {
    await renderApp(buildDiary());
    await startWear("Cedar Dusk", "Fig Terrace");

    await pressButton("Options for Cedar Dusk", "Move down");

    expect(listSlotNames()).toEqual(["Fig Terrace", "Cedar Dusk"]);
  });

  it.each([
    [1, "Fewer sprays of Cedar Dusk"],
    [20, "More sprays of Cedar Dusk"],
  ])("at %i sprays disables %j", async (sprayCount, buttonName) => {
    await renderApp(buildDiary({ wears: [buildWear({ sprays: [sprayCount] })] }));

    await pressButton(/^Cedar Dusk,/, "Edit");

    expect(getButton(buttonName)).toBeDisabled();
  });
});

describe("an occasion", () => {
  it("is cleared by pressing its selected chip", async () => {
    await renderApp();

    await pressButton("Log a wear", "Work", "Work");

    expect(getButton("Work")).not.toBeSelected();
  });

  it.each([
    [" work ", "Work"],
    ["Wedding", "Wedding"],
  ])("typed as %j selects the chip %j", async (text, expectedChip) => {
    await renderApp();

    await pressButton("Log a wear", "Custom occasion");
    await typeText("Occasion", text);
    await pressButton("Add");

    expect(getButton(expectedChip)).toBeSelected();
  });
});

describe("the note", () => {
  it("shows a counter near its limit", async () => {
    await renderApp();

    await pressButton("Log a wear");
    await typeText("Note", "x".repeat(1900));

    expect(screen.getByText("1,900 / 2,000")).toBeVisible();
  });

  it("shows an error on Save when it is over its limit", async () => {
    await renderApp(buildDiary());

    await startWear("Cedar Dusk");
    await typeText("Note", "x".repeat(2001));
    await pressButton("Save");

    expect(screen.getByText("Use 2,000 characters or fewer")).toBeVisible();
  });
});

describe("Cancel", () => {
  it("closes an unchanged form without asking", async () => {
    await renderApp();

    await pressButton("Log a wear", "Cancel");

    expect(screen.getByText("Nothing logged today")).toBeVisible();
  });

  it("keeps a changed form on Keep editing", async () => {
    await renderApp(buildDiary());
    await startWear("Cedar Dusk");

    await pressButton("Cancel", "Keep editing");

    expect(listSlotNames()).toEqual(["Cedar Dusk"]);
  });

  it("closes a changed form on Discard", async () => {
    await renderApp(buildDiary());
    await startWear("Cedar Dusk");

    await pressButton("Cancel", "Discard");

    expect(screen.getByText("Nothing logged today")).toBeVisible();
  });
});
