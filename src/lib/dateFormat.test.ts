import { formatLongDate, formatRelativeDate, formatShortDate } from "./dateFormat";

const TODAY = "2027-01-09";

describe("formatShortDate", () => {
  it("omits the current year", () => {
    expect(formatShortDate("2027-01-04", TODAY)).toBe("Jan 4");
  });

  it("includes another year", () => {
    expect(formatShortDate("2026-03-01", TODAY)).toBe("Mar 1, 2026");
  });
});

describe("formatLongDate", () => {
  it("starts with the weekday", () => {
    expect(formatLongDate("2027-01-04", TODAY)).toBe("Monday, January 4");
  });
});

describe("formatRelativeDate", () => {
  it.each([
    ["2027-01-10", "Jan 10"],
    ["2027-01-09", "Today"],
    ["2027-01-08", "Yesterday"],
    ["2026-11-25", "45 days ago"],
    ["2026-11-09", "2 months ago"],
    ["2025-01-10", "23 months ago"],
    ["2025-01-09", "2 years ago"],
  ])("formats %s as %s", (date, expected) => {
    expect(formatRelativeDate(date, TODAY)).toBe(expected);
  });
});
