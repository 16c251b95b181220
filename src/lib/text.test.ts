import { compareText, toLookupKey, truncateText } from "./text";

describe("compareText", () => {
  it("ignores case and accents", () => {
    expect(["Fig", "Éclat", "amber"].sort(compareText)).toEqual(["amber", "Éclat", "Fig"]);
  });

  it("orders digits numerically", () => {
    expect(["No 19", "No 5"].sort(compareText)).toEqual(["No 5", "No 19"]);
  });
});

describe("toLookupKey", () => {
  it("removes case, accents, spaces and punctuation", () => {
    expect(toLookupKey(" L’Eau  Fumée ")).toBe("leaufumee");
  });

  it("keeps text that has only symbols", () => {
    expect(toLookupKey("🌹")).toBe("🌹");
  });
});

describe("truncateText", () => {
  it("counts a surrogate pair as one character", () => {
    expect(truncateText("ab🌹c", 3)).toBe("ab🌹");
  });
});
