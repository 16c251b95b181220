import { detectDateOrder, parseDateCell } from "./dateCells";

describe("parseDateCell", () => {
  it.each([
    "2026-03-12",
    "2026/3/12",
    "2026-03-12 00:00:00",
    "2026-03-12T00:00:00Z",
    "20260312",
    "12.03.2026",
    "12/3/26",
    "12 Mar 2026",
    "12-Mar-26",
    "March 12th, 2026",
    "Thursday, March 12, 2026",
    "46093",
  ])("parses %j", (cell) => {
    expect(parseDateCell(cell, "dayFirst")).toBe("2026-03-12");
  });

  it.each(["2026", "March 2026", "03/2026", "31.02.2026", "202603", "last spring"])(
    "rejects %j",
    (cell) => {
      expect(parseDateCell(cell, "dayFirst")).toBeUndefined();
    },
  );
});

describe("detectDateOrder", () => {
  it.each([
    [["03/04/2026", "24/12/2025"], "dayFirst"],
    [["03/04/2026", "12/24/2025"], "monthFirst"],
  ])("reads %j as %s", (cells, expected) => {
    expect(detectDateOrder(cells).order).toBe(expected);
  });

  it("returns an ambiguous cell when no cell decides the order", () => {
    expect(detectDateOrder(["05/05/2026", "03/04/2026"])).toEqual({
      order: null,
      ambiguousCell: "03/04/2026",
    });
  });

  it("returns an ambiguous cell when the cells conflict", () => {
    expect(detectDateOrder(["24/12/2025", "12/24/2025", "03/04/2026"]).order).toBeNull();
  });
});
