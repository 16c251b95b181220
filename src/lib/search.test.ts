import { buildSearchText, createSearchMatcher } from "./search";

const isMatch = (query, ...fields) => createSearchMatcher(query)(buildSearchText(fields));

describe("createSearchMatcher", () => {
  it.each([
    ["leau dhiver", "L’Eau d’Hiver"],
    ["l'eau", "L’Eau d’Hiver"],
    ["coeur", "Cœur Noir"],
    ["solvik", "Sølvik"],
    ["weisser", "Weißer Tee"],
    ["no 18", "N°18"],
    ["n°18", "No. 18"],
    ["THÉ", "the fume"],
    ["oud-wood", "Oud Wood"],
    ["資生", "資生堂"],
    ["زهور", "زهور الريف"],
    ["αιγαιο", "ΑΙΓΑΊΟ"],
    ["%", "100% Iris"],
  ])("matches %j to %j", (query, text) => {
    expect(isMatch(query, text)).toBe(true);
  });

  it("matches words in any order across fields", () => {
    expect(isMatch("pepper vale cedar", "Cedar Dusk", "Nord & Vale", "Black pepper")).toBe(true);
  });

  it("does not split a word at an apostrophe", () => {
    expect(isMatch("d'or", "Cedar Dusk", "Nord & Vale")).toBe(false);
  });

  it("requires every word", () => {
    expect(isMatch("cedar rose", "Cedar Dusk")).toBe(false);
  });

  it.each(["%", ".*", "("])("treats %j as literal text", (query) => {
    expect(isMatch(query, "Cedar Dusk")).toBe(false);
  });
});
