import { buildIndexedDiary, buildWear, cedar, fig, iris, TODAY } from "@test/support/builders";

import {
  EMPTY_WEAR_FILTER,
  filterWears,
  groupFragrancesByDate,
  listWearsThroughMonth,
} from "./history";

describe("filterWears", () => {
  it("combines the criteria with AND", () => {
    const matchingFields = {
      fragrances: [fig, cedar],
      occasion: "Work",
      weather: "cold",
      overall: 4,
    };
    const matchingWear = buildWear(matchingFields);
    const otherWears = [
      { fragrances: [fig] },
      { occasion: "Date" },
      { weather: "hot" },
      { overall: 3 },
    ].map((difference) => buildWear({ ...matchingFields, ...difference }));
    const diary = buildIndexedDiary({ wears: [matchingWear, ...otherWears] });

    const filter = { fragranceId: "cedar", occasion: "Work", weather: "cold", minOverall: 4 };

    expect(filterWears(diary, filter)).toEqual([matchingWear]);
  });

  it("excludes an unrated wear from any minimum rating", () => {
    const diary = buildIndexedDiary({ wears: [buildWear({ overall: null })] });

    expect(filterWears(diary, { ...EMPTY_WEAR_FILTER, minOverall: 1 })).toEqual([]);
  });
});

describe("listWearsThroughMonth", () => {
  const wears = ["2027-02-01", "2027-01-01", "2026-12-31", "2020-01-01"].map((date) =>
    buildWear({ date }),
  );

  it("starts at the end of an earlier month", () => {
    expect(listWearsThroughMonth(wears, "2026-12", "2027-01-31")).toMatchObject([
      { date: "2026-12-31" },
      { date: "2020-01-01" },
    ]);
  });

  it("includes later dates in the current month", () => {
    expect(listWearsThroughMonth(wears, "2027-01", "2027-01-31")).toHaveLength(4);
  });
});

describe("groupFragrancesByDate", () => {
  it("lists each fragrance of a day once, in the order applied", () => {
    const diary = buildIndexedDiary({
      wears: [
        buildWear({ createdAt: "2027-01-09T13:00:00.000Z", fragrances: [iris, cedar] }),
        buildWear({ createdAt: "2027-01-09T23:00:00.000Z", fragrances: [cedar, fig] }),
      ],
    });

    expect(groupFragrancesByDate(diary, diary.wears).get(TODAY)).toEqual([iris, cedar, fig]);
  });
});
