import {
  buildCombination,
  buildIndexedDiary,
  buildWear,
  cedar,
  fig,
  iris,
} from "@test/support/builders";

import { buildCombinationSlots, getCombinationUsage, listCombinationUsages } from "./combinations";

const combination = buildCombination([cedar, fig]);

const getUsage = (...wears) => getCombinationUsage(buildIndexedDiary({ wears }), combination);

describe("getCombinationUsage", () => {
  it("counts the set in any order", () => {
    expect(getUsage(buildWear({ fragrances: [fig, cedar] })).wears).toHaveLength(1);
  });

  it("counts a wear logged before the combination was saved", () => {
    const wear = buildWear({ date: "2020-01-01", comboId: null, fragrances: [cedar, fig] });

    expect(getUsage(wear).wears).toHaveLength(1);
  });

  it.each([
    ["a subset", [cedar]],
    ["a superset", [cedar, fig, iris]],
    ["an overlapping set", [cedar, iris]],
  ])("does not count %s", (_description, fragrances) => {
    expect(getUsage(buildWear({ fragrances })).wears).toEqual([]);
  });
});

describe("listCombinationUsages", () => {
  it("sorts by times worn, then by name", () => {
    const diary = buildIndexedDiary({
      combinations: [
        buildCombination([cedar, fig], "B"),
        buildCombination([cedar, iris], "C"),
        buildCombination([fig, iris], "A"),
      ],
      wears: [buildWear({ fragrances: [cedar, iris] })],
    });

    expect(listCombinationUsages(diary).map((usage) => usage.combination.name)).toEqual([
      "C",
      "A",
      "B",
    ]);
  });
});

describe("buildCombinationSlots", () => {
  it("uses the saved order with the sprays of the latest wear", () => {
    const usage = getUsage(
      buildWear({ date: "2027-01-01", fragrances: [cedar, fig], sprays: [9, 9] }),
      buildWear({ date: "2027-01-02", fragrances: [fig, cedar], sprays: [1, 5] }),
    );

    expect(buildCombinationSlots(usage)).toEqual([
      { fragranceId: "cedar", sprays: 5 },
      { fragranceId: "fig", sprays: 1 },
    ]);
  });

  it("uses 3 sprays for a combination without wears", () => {
    expect(buildCombinationSlots(getUsage())).toMatchObject([{ sprays: 3 }, { sprays: 3 }]);
  });
});
