import {
  buildArchivedFragrance,
  buildFragrance,
  buildIndexedDiary,
  buildWear,
  cedar,
  fig,
  iris,
  listNames,
  TODAY,
} from "@test/support/builders";

import {
  listLeastWornFragrances,
  listMostWornFragrances,
  listRotation,
  listStaleFragrances,
} from "./rankings";

describe("listStaleFragrances", () => {
  const listStaleNames = (diary) => listNames(listStaleFragrances(buildIndexedDiary(diary), TODAY));

  it("omits a fragrance last worn exactly staleDays ago", () => {
    expect(listStaleNames({ wears: [buildWear({ date: "2026-12-10" })] })).toEqual([]);
  });

  it("includes a fragrance last worn one day more than staleDays ago", () => {
    expect(listStaleNames({ wears: [buildWear({ date: "2026-12-09" })] })).toEqual(["Cedar Dusk"]);
  });

  it("counts a never-worn fragrance from the local date of createdAt", () => {
    // December 9 in New York.
    const fragrances = [{ ...cedar, createdAt: "2026-12-10T03:00:00.000Z" }];

    expect(listStaleNames({ fragrances })).toEqual(["Cedar Dusk"]);
  });

  it("sorts worn and never-worn fragrances together, oldest first", () => {
    const fragrances = [cedar, fig, { ...iris, createdAt: "2026-06-01T12:00:00.000Z" }];
    const wears = [
      buildWear({ date: "2026-07-01", fragrances: [cedar] }),
      buildWear({ date: "2026-05-01", fragrances: [fig] }),
    ];

    expect(listStaleNames({ fragrances, wears })).toEqual([
      "Fig Terrace",
      "Iris Papier",
      "Cedar Dusk",
    ]);
  });

  it("omits To Test and archived fragrances", () => {
    const createdAt = "2020-01-01T00:00:00.000Z";
    const fragrances = [
      buildFragrance({ createdAt, status: "to_test" }),
      buildArchivedFragrance({ createdAt }),
    ];

    expect(listStaleNames({ fragrances })).toEqual([]);
  });
});

describe("listRotation", () => {
  it("includes the day 89 days before today", () => {
    const diary = buildIndexedDiary({ wears: [buildWear({ date: "2026-10-12" })] });

    expect(listRotation(diary, TODAY)).toEqual([{ fragrance: cedar, wearCount: 1 }]);
  });

  it("excludes the day 90 days before today", () => {
    const diary = buildIndexedDiary({ wears: [buildWear({ date: "2026-10-11" })] });

    expect(listRotation(diary, TODAY)).toEqual([]);
  });

  it("sorts by wear count, then by name", () => {
    const diary = buildIndexedDiary({
      wears: [buildWear({ fragrances: [iris, fig, cedar] }), buildWear({ fragrances: [iris] })],
    });

    expect(listNames(listRotation(diary, TODAY))).toEqual([
      "Iris Papier",
      "Cedar Dusk",
      "Fig Terrace",
    ]);
  });
});

describe("listMostWornFragrances", () => {
  it("breaks ties by name", () => {
    const diary = buildIndexedDiary({ wears: [buildWear({ fragrances: [iris, fig, cedar] })] });

    expect(listNames(listMostWornFragrances(diary))).toEqual([
      "Cedar Dusk",
      "Fig Terrace",
      "Iris Papier",
    ]);
  });

  it("omits fragrances without wears", () => {
    expect(listMostWornFragrances(buildIndexedDiary())).toEqual([]);
  });
});

describe("listLeastWornFragrances", () => {
  it("starts with the fragrances without wears, by name", () => {
    const diary = buildIndexedDiary({ wears: [buildWear({ fragrances: [cedar] })] });

    expect(listNames(listLeastWornFragrances(diary))).toEqual([
      "Fig Terrace",
      "Iris Papier",
      "Cedar Dusk",
    ]);
  });

  it("omits To Test and archived fragrances", () => {
    const fragrances = [buildFragrance({ status: "to_test" }), buildArchivedFragrance()];

    expect(listLeastWornFragrances(buildIndexedDiary({ fragrances }))).toEqual([]);
  });
});
