import {
  addLocalDays,
  addLocalMonths,
  getMonthRange,
  listCalendarWeeks,
  toLocalDate,
} from "./localDate";

describe("toLocalDate", () => {
  it("uses the device's time zone", () => {
    expect(toLocalDate(new Date("2026-03-01T02:00:00Z"))).toBe("2026-02-28");
  });
});

describe("addLocalDays", () => {
  it("counts a 23-hour day as one day", () => {
    setTimeZone("Europe/Berlin");

    expect(addLocalDays("2023-03-27", -1)).toBe("2023-03-26");
  });

  it("includes February 29", () => {
    expect(addLocalDays("2028-03-01", -1)).toBe("2028-02-29");
  });
});

describe("addLocalMonths", () => {
  it("crosses a year boundary", () => {
    expect(addLocalMonths("2027-01", -1)).toBe("2026-12");
  });
});

describe("getMonthRange", () => {
  it("ends on February 29 in a leap year", () => {
    expect(getMonthRange("2028-02")).toEqual({ start: "2028-02-01", end: "2028-02-29" });
  });
});

describe("listCalendarWeeks", () => {
  it.each([
    [0, "2026-12-27"],
    [1, "2026-12-28"],
    [6, "2026-12-26"],
  ])("with firstWeekday %i starts on %s", (firstWeekday, expected) => {
    expect(listCalendarWeeks("2027-01", firstWeekday).flat()[0]).toBe(expected);
  });

  it("adds no week to a month that fills four exactly", () => {
    expect(listCalendarWeeks("2026-02", 0)).toHaveLength(4);
  });
});
