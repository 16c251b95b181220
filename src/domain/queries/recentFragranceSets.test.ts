import {
  buildArchivedFragrance,
  buildCombination,
  buildFragrance,
  buildIndexedDiary,
  buildWear,
  cedar,
  fig,
  TODAY,
} from "@test/support/builders";

import { listRecentFragranceSets } from "./recentFragranceSets";

const YESTERDAY = "2027-01-08";

const listLabels = (diary) =>
  listRecentFragranceSets(buildIndexedDiary(diary), TODAY).map((set) => set.label);

describe("listRecentFragranceSets", () => {
  it("lists each set once, most recent first", () => {
    const wears = [
      buildWear({ date: "2027-01-01", fragrances: [cedar, fig] }),
      buildWear({ date: "2027-01-02", fragrances: [cedar] }),
      buildWear({ date: "2027-01-03", fragrances: [fig, cedar] }),
    ];

    expect(listLabels({ wears })).toEqual(["Fig Terrace + Cedar Dusk", "Cedar Dusk"]);
  });

  it("labels a saved combination with its name", () => {
    const wears = [buildWear({ date: YESTERDAY, fragrances: [fig, cedar] })];

    expect(
      listLabels({ wears, combinations: [buildCombination([cedar, fig], "Orchard")] }),
    ).toEqual(["Orchard"]);
  });

  it("omits a set that is logged today", () => {
    expect(
      listLabels({ wears: [buildWear({ date: YESTERDAY }), buildWear({ date: TODAY })] }),
    ).toEqual([]);
  });

  it("omits a set with an archived fragrance", () => {
    const fragrances = [cedar, buildArchivedFragrance()];

    expect(listLabels({ fragrances, wears: [buildWear({ date: YESTERDAY, fragrances })] })).toEqual(
      [],
    );
  });

  it("returns at most eight sets", () => {
    const fragrances = Array.from({ length: 9 }, () => buildFragrance());
    const wears = fragrances.map((fragrance) =>
      buildWear({ date: YESTERDAY, fragrances: [fragrance] }),
    );

    expect(listLabels({ fragrances, wears })).toHaveLength(8);
  });
});
