import {
  buildArchivedFragrance,
  buildFragrance,
  buildIndexedDiary,
  buildWear,
  cedar,
  fig,
  iris,
  listNames,
} from "@test/support/builders";

import { getCostPerWear, getFragranceCost, listFragranceCosts } from "./costPerWear";

describe("getCostPerWear", () => {
  it("rounds half a cent up", () => {
    expect(getCostPerWear(2.01, 2)).toBe(1.01);
  });

  it("returns null without wears", () => {
    expect(getCostPerWear(120, 0)).toBeNull();
  });
});

describe("getFragranceCost", () => {
  it("returns 0 for a gift", () => {
    expect(getFragranceCost(buildFragrance({ price: 0 }), 2)?.costPerWear).toBe(0);
  });

  it("includes an archived fragrance", () => {
    expect(getFragranceCost(buildArchivedFragrance({ price: 10 }), 2)?.costPerWear).toBe(5);
  });

  it("returns null without a price", () => {
    expect(getFragranceCost(buildFragrance({ price: null }), 2)).toBeNull();
  });

  it("returns null for a To Test fragrance", () => {
    expect(getFragranceCost(buildFragrance({ price: 10, status: "to_test" }), 2)).toBeNull();
  });
});

describe("listFragranceCosts", () => {
  it("lists worn fragrances by descending cost, then unworn ones by descending price", () => {
    const diary = buildIndexedDiary({
      fragrances: [
        { ...cedar, price: 10 },
        { ...fig, price: 20 },
        { ...iris, price: 300 },
        buildFragrance({ name: "Yuzu", price: 400 }),
      ],
      wears: [buildWear({ fragrances: [cedar, fig] })],
    });

    expect(listNames(listFragranceCosts(diary))).toEqual([
      "Fig Terrace",
      "Cedar Dusk",
      "Yuzu",
      "Iris Papier",
    ]);
  });
});
