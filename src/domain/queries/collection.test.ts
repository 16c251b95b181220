import {
  buildArchivedFragrance,
  buildFragrance,
  buildIndexedDiary,
  buildWear,
  buildWears,
  cedar,
  fig,
  iris,
  listNames,
} from "@test/support/builders";

import {
  listCollectionSegments,
  listPickerFragrances,
  searchFragrances,
  sortUsages,
} from "./collection";

const sample = buildFragrance({ name: "Amber Sample", status: "to_test" });
const archived = buildArchivedFragrance({ name: "Amber Archived" });

describe("searchFragrances", () => {
  it("searches the name, the house and the notes", () => {
    const yuzu = buildFragrance({ name: "Yuzu Rain", house: "Okuda", notesText: "Shiso" });
    const diary = buildIndexedDiary({ fragrances: [cedar, yuzu] });

    expect(listNames(searchFragrances(diary, "shiso okuda yuzu"))).toEqual(["Yuzu Rain"]);
  });
});

describe("sortUsages", () => {
  it("sorts by descending wear count, then by name", () => {
    const { fragranceUsages } = buildIndexedDiary({ wears: buildWears(2, { fragrances: [iris] }) });

    expect(listNames(sortUsages(fragranceUsages, "wearCount"))).toEqual([
      "Iris Papier",
      "Cedar Dusk",
      "Fig Terrace",
    ]);
  });

  it("sorts by descending last wear, with never-worn fragrances last", () => {
    const { fragranceUsages } = buildIndexedDiary({
      wears: [
        buildWear({ date: "2027-01-01", fragrances: [fig] }),
        buildWear({ date: "2027-01-02", fragrances: [iris] }),
      ],
    });

    expect(listNames(sortUsages(fragranceUsages, "lastWorn"))).toEqual([
      "Iris Papier",
      "Fig Terrace",
      "Cedar Dusk",
    ]);
  });

  it("sorts by descending date added", () => {
    const { fragranceUsages } = buildIndexedDiary({
      fragrances: [cedar, { ...fig, createdAt: "2027-01-05T00:00:00.000Z" }],
    });

    expect(listNames(sortUsages(fragranceUsages, "dateAdded"))).toEqual([
      "Fig Terrace",
      "Cedar Dusk",
    ]);
  });
});

describe("listCollectionSegments", () => {
  it.each([
    ["owned", ["Cedar Dusk"]],
    ["to_test", ["Amber Sample"]],
    ["all", ["Amber Archived", "Amber Sample", "Cedar Dusk"]],
  ])("fills the %s segment", (segment, expected) => {
    const diary = buildIndexedDiary({ fragrances: [cedar, sample, archived] });

    const segments = listCollectionSegments(diary, { query: "", isFavoritesOnly: false });

    expect(listNames(segments[segment])).toEqual(expected);
  });
});

describe("listPickerFragrances", () => {
  it("lists Owned by most recent wear, then To Test", () => {
    const diary = buildIndexedDiary({
      fragrances: [cedar, fig, sample],
      wears: [buildWear({ fragrances: [sample, fig] })],
    });

    expect(listNames(listPickerFragrances(diary, ""))).toEqual([
      "Fig Terrace",
      "Cedar Dusk",
      "Amber Sample",
    ]);
  });

  it("omits archived fragrances without a query", () => {
    expect(listPickerFragrances(buildIndexedDiary({ fragrances: [archived] }), " ")).toEqual([]);
  });

  it("lists archived matches last", () => {
    const diary = buildIndexedDiary({ fragrances: [archived, sample] });

    expect(listNames(listPickerFragrances(diary, "amber"))).toEqual([
      "Amber Sample",
      "Amber Archived",
    ]);
  });
});
