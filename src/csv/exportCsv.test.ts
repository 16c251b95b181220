import Papa from "papaparse";

import {
  buildCombination,
  buildIndexedDiary,
  buildWear,
  buildWears,
  cedar,
  fig,
} from "@test/support/builders";

import { serializeCsv } from "./exportCsv";

const exportRecords = (diary, kind) =>
  Papa.parse(serializeCsv(buildIndexedDiary(diary), kind), { header: true }).data;

describe("serializeCsv", () => {
  it("starts with a byte-order mark", () => {
    expect(serializeCsv(buildIndexedDiary(), "collection")).toMatch(/^\uFEFFName,House,/);
  });

  it("adds wear statistics to each fragrance", () => {
    const diary = { fragrances: [{ ...cedar, price: 120 }], wears: buildWears(3) };

    expect(exportRecords(diary, "collection")).toMatchObject([
      { "Wear count": "3", "Last worn": "2027-01-09", "Cost per wear": "40.00" },
    ]);
  });

  it("writes a layered wear as one row", () => {
    const diary = {
      wears: [buildWear({ fragrances: [fig, cedar], sprays: [2, 4], weather: "cold", overall: 5 })],
      combinations: [buildCombination([cedar, fig], "Orchard")],
    };

    expect(exportRecords(diary, "wears")).toMatchObject([
      {
        "Fragrance 1": "Fig Terrace",
        "Sprays 1": "2",
        "Fragrance 2": "Cedar Dusk",
        "Sprays 2": "4",
        "Fragrance 3": "",
        Combination: "Orchard",
        Weather: "Cold",
        Overall: "5",
      },
    ]);
  });

  it.each(["=1+1", "+1", "- too sweet", "@home", "=A1\nsecond line"])(
    "escapes the formula %j",
    (note) => {
      expect(exportRecords({ wears: [buildWear({ note })] }, "wears")).toMatchObject([
        { Note: `'${note}` },
      ]);
    },
  );
});
