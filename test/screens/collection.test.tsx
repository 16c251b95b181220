import { screen } from "@testing-library/react-native";

import {
  getButton,
  listButtonLabels,
  openTab,
  pressButton,
  pressRole,
  renderApp,
  searchFor,
} from "@test/support/app";
import {
  buildArchivedFragrance,
  buildDiary,
  buildWear,
  cedar,
  fig,
  iris,
} from "@test/support/builders";

const mixedDiary = buildDiary({
  fragrances: [
    cedar,
    fig,
    { ...iris, status: "to_test" },
    buildArchivedFragrance({ name: "Yuzu Rain" }),
  ],
  wears: [buildWear({ date: "2027-01-04", fragrances: [fig] })],
});

const openCollection = async (diary = mixedDiary) => {
  await renderApp(diary);
  await openTab("Collection");
};

describe("Collection", () => {
  it("counts each segment", async () => {
    await openCollection();

    expect(screen.getAllByRole("radio").map((radio) => radio.props.accessibilityLabel)).toEqual([
      "Owned, 2",
      "To Test, 1",
      "All, 4",
    ]);
  });

  it("labels To Test and archived rows under All", async () => {
    await openCollection();

    await pressRole("radio", "All, 4");

    expect(listButtonLabels(/To Test|Archived/)).toEqual([
      "Iris Papier, House A · Full bottle, To Test · 0 wears",
      "Yuzu Rain, House A · Full bottle, Archived · 0 wears",
    ]);
  });

  it.each([
    ["Last worn", "Worn Jan 4"],
    ["Date added", "Added Jan 1"],
  ])("sorted by %s shows that date", async (sortLabel, expectedDate) => {
    await openCollection();

    await pressButton("Sort by Name", sortLabel);

    expect(getButton(/^Fig Terrace,/)).toHaveTextContent(expectedDate, { exact: false });
  });

  it("filters to the fragrances whose heart is pressed", async () => {
    await openCollection();

    await pressRole("checkbox", "Favorite Fig Terrace");
    await pressButton("Favorites");

    expect(listButtonLabels(/House A/)).toEqual(["Fig Terrace, House A · Full bottle, 1 wear"]);
  });

  it("leads to the segment that has a search's matches", async () => {
    await openCollection();

    await searchFor("ÍRIS");
    await pressButton("Show To Test");

    expect(getButton(/^Iris Papier,/)).toBeVisible();
  });

  it("offers to add a search that has no match", async () => {
    await openCollection();

    await searchFor("Salt Archive");
    await pressButton("Add it");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Salt Archive");
  });

  it("has an empty state for no favorites", async () => {
    await openCollection();

    await pressButton("Favorites");

    expect(screen.getByText("No favorites here")).toBeVisible();
  });

  it("starts a fragrance as To Test from the empty To Test segment", async () => {
    await openCollection(buildDiary());

    await pressRole("radio", "To Test, 0");
    await pressButton("Add one to test");

    expect(screen.getByRole("radio", { name: "To Test" })).toBeChecked();
  });
});
