import { detectDecimalSeparator, parseDecimal } from "./decimal";

describe("parseDecimal", () => {
  it.each([
    ["89,50", 89.5],
    ["89.50", 89.5],
    ["1,250", 1250],
    ["1 250", 1250],
    ["1\u202F250,5", 1250.5],
    ["1’250.50", 1250.5],
    ["1.250,50", 1250.5],
    ["1,250.50", 1250.5],
    ["1,00,000", 100_000],
    ["0,750", 0.75],
    [",5", 0.5],
    ["12.", 12],
    ["١٢٠٫٥", 120.5],
    ["１２０", 120],
  ])("parses %j as %d", (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(["", ".", "12abc", "1e3", "0x10", "1,2,3", "12 5"])("reports %j as invalid", (text) => {
    expect(parseDecimal(text)).toBe("invalid");
  });

  it("reports a point before three digits as ambiguous", () => {
    expect(parseDecimal("1.250")).toBe("ambiguous");
  });

  it.each([
    ["1.250", 1250],
    ["1,250", "ambiguous"],
  ])("with a comma as usualSeparator parses %j as %j", (text, expected) => {
    expect(parseDecimal(text, ",")).toBe(expected);
  });
});

describe("detectDecimalSeparator", () => {
  it("uses the unambiguous values", () => {
    expect(detectDecimalSeparator(["1.250 €", "89,50 €"])).toBe(",");
  });

  it("returns a point when both separators occur", () => {
    expect(detectDecimalSeparator(["89.50", "89,50"])).toBe(".");
  });
});
