import { screen } from "@testing-library/react-native";

import { getButton, listButtonLabels, openTab, pressButton, renderApp } from "@test/support/app";
import { buildDiary, buildWear, cedar, fig, iris } from "@test/support/builders";

const wears = [
  buildWear({ date: "2027-01-05", fragrances: [cedar], occasion: "Work", overall: 3 }),
  buildWear({ date: "2026-12-24", fragrances: [fig], occasion: "Wedding", overall: 4 }),
  buildWear({ date: "2021-01-15", fragrances: [iris], occasion: "Work" }),
];

const openHistory = async () => {
  await renderApp(buildDiary({ wears }));
  await openTab("History");
};

/** Sorted, because FlashList positions recycled rows without reordering their elements. */
const listRowNames = () =>
  listButtonLabels(/(stars|not rated)$/)
    .map((label) => label.replace(/,.*/, ""))
    .filter((name) => !name.startsWith("Clear"))
    .sort();

describe("the History list", () => {
  it("runs back through all earlier months", async () => {
    await openHistory();

    expect(listRowNames()).toEqual(["Cedar Dusk", "Fig Terrace", "Iris Papier"]);
  });

  it("starts at the displayed month", async () => {
    await openHistory();

    await pressButton("Previous month");

    expect(listRowNames()).toEqual(["Fig Terrace", "Iris Papier"]);
  });

  it("reaches six years back in three presses after the tab", async () => {
    await openHistory();

    await pressButton(/choose month and year$/, "2021", "January 2021");

    expect(listRowNames()).toEqual(["Iris Papier"]);
  });

  it("returns to the current month on Today", async () => {
    await openHistory();

    await pressButton("Previous month", "Go to today");

    expect(getButton(/^January 2027/)).toBeVisible();
  });

  it("explains an empty month", async () => {
    await openHistory();

    await pressButton("Previous month", "Previous month");

    expect(screen.getByText("Nothing logged in November 2026.")).toBeVisible();
  });
});

describe("a selected day", () => {
  it("lists only its wears", async () => {
    await openHistory();

    await pressButton(/January 5:/);

    expect(listRowNames()).toEqual(["Cedar Dusk"]);
  });

  it("is cleared by a second press", async () => {
    await openHistory();

    await pressButton(/January 5:/, /January 5:/);

    expect(listRowNames()).toHaveLength(3);
  });

  it("offers to log a wear on that date", async () => {
    await openHistory();

    await pressButton(/January 2:/, "Log a wear for Jan 2");

    expect(getButton("Jan 2")).toBeSelected();
  });
});

describe("a filter", () => {
  it.each([
    ["Fragrance", /^Fig Terrace, House A/],
    ["Occasion", "Wedding"],
    ["Rating", "4+ stars"],
  ])("by %s lists only its matches", async (criterion, option) => {
    await openHistory();

    await pressButton(`Filter by ${criterion}`, option);

    expect(listRowNames()).toEqual(["Fig Terrace"]);
  });

  it("shows its match count", async () => {
    await openHistory();

    await pressButton("Filter by Occasion", "Work");

    expect(screen.getByText("2 matching wears")).toBeVisible();
  });

  it("is cleared by one press on its chip", async () => {
    await openHistory();

    await pressButton("Filter by Occasion", "Wedding", "Clear Occasion filter, Wedding");

    expect(listRowNames()).toHaveLength(3);
  });

  it("without matches offers Clear filters", async () => {
    await openHistory();
    await pressButton("Filter by Weather", "Humid");
    expect(screen.getByText("No wears match")).toBeVisible();

    await pressButton("Clear filters");

    expect(listRowNames()).toHaveLength(3);
  });
});
