import { formatCount, formatCurrency } from "./numberFormat";

describe("formatCount", () => {
  it.each([
    [0, "0 wears"],
    [1, "1 wear"],
    [1200, "1,200 wears"],
  ])("formats %i as %s", (count, expected) => {
    expect(formatCount(count, "wear")).toBe(expected);
  });
});

describe("formatCurrency", () => {
  it("attaches a sign to the amount", () => {
    expect(formatCurrency(1250, "€")).toBe("€1,250.00");
  });

  it("separates letters from the amount", () => {
    expect(formatCurrency(40, "CHF")).toBe("CHF\u00A040.00");
  });
});
