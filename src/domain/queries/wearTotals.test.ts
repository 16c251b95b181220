import { buildIndexedDiary, buildWear, cedar, fig, iris, TODAY } from "@test/support/builders";

import { countWearsByMonth, countWearsThisMonth, countWearsThisYear } from "./wearTotals";

const buildDiaryWithDates = (...dates) =>
  buildIndexedDiary({ wears: dates.map((date) => buildWear({ date })) });

describe("countWearsThisMonth", () => {
  it("counts a wear of three fragrances once", () => {
    const diary = buildIndexedDiary({ wears: [buildWear({ fragrances: [cedar, fig, iris] })] });

    expect(countWearsThisMonth(diary, TODAY)).toBe(1);
  });

  it("spans February 1 to February 29 in a leap year", () => {
    const diary = buildDiaryWithDates("2028-01-31", "2028-02-01", "2028-02-29", "2028-03-01");

    expect(countWearsThisMonth(diary, "2028-02-29")).toBe(2);
  });
});

describe("countWearsThisYear", () => {
  it("starts on January 1", () => {
    expect(countWearsThisYear(buildDiaryWithDates("2026-12-31", "2027-01-01"), TODAY)).toBe(1);
  });
});

describe("countWearsByMonth", () => {
  it("returns 12 months across the year change, oldest first", () => {
    const diary = buildDiaryWithDates(
      "2026-01-31",
      "2026-02-01",
      "2026-12-31",
      "2027-01-01",
      TODAY,
    );

    const counts = countWearsByMonth(diary, TODAY).map((total) => total.wearCount);

    expect(counts).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 2]);
  });

  it("does not skip February when today is March 31", () => {
    expect(countWearsByMonth(buildIndexedDiary(), "2027-03-31").at(-2)?.month).toBe("2027-02");
  });

  it("returns the most worn fragrance of a month", () => {
    const diary = buildIndexedDiary({
      wears: [buildWear({ fragrances: [cedar, iris] }), buildWear({ fragrances: [iris] })],
    });

    expect(countWearsByMonth(diary, TODAY).at(-1)?.mostWornFragrance).toBe(iris);
  });
});
