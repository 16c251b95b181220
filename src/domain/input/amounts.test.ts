import { parsePrice, parseSizeMl } from "./amounts";

describe("parsePrice", () => {
  it.each(["$120", "US$ 120", "120 €", "120,- €", "EUR 120", "120 zł", "120 kr.", "₹120"])(
    "parses %j as 120",
    (text) => {
      expect(parsePrice(text)).toBe(120);
    },
  );

  it.each(["12abc", "120k", "2 x 60"])("reports %j as invalid", (text) => {
    expect(parsePrice(text)).toBe("invalid");
  });
});

describe("parseSizeMl", () => {
  it.each([
    ["50ML", 50],
    ["7,5 ml", 7.5],
    ["100 ml / 3.4 oz", 100],
    ["3.4 fl oz (100ml)", 100],
  ])("parses %j as %d", (text, expected) => {
    expect(parseSizeMl(text)).toBe(expected);
  });

  it.each([
    ["1 oz", 30],
    ["1.6 oz", 50],
    ["1.7 fl. oz.", 50],
    ["2.5oz", 75],
    ["3.3 OZ", 100],
    ["3,4 oz", 100],
    ["4.2 ounces", 125],
    ["6.7 oz", 200],
    ["6.8 oz", 200],
  ])("maps the retail size %j to %d", (text, expected) => {
    expect(parseSizeMl(text)).toBe(expected);
  });

  it("converts any other size in ounces", () => {
    expect(parseSizeMl("0.05 oz")).toBe(1.5);
  });
});
