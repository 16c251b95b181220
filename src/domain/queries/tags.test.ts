import { buildWear } from "@test/support/builders";

import { resolveTag, suggestTags } from "./tags";

describe("suggestTags", () => {
  it("appends custom values to the presets, most used first", () => {
    const wears = ["Bold", "Dreamy", "Dreamy", "Calm"].map((mood) => buildWear({ mood }));

    expect(suggestTags(wears, "mood").slice(5)).toEqual(["Playful", "Dreamy", "Bold"]);
  });
});

describe("resolveTag", () => {
  it.each([
    ["work", "Work"],
    ["GYM", "Gym"],
    ["wedding", "wedding"],
  ])("resolves %j to %j", (text, expected) => {
    expect(resolveTag([buildWear({ occasion: "Gym" })], "occasion", text)).toBe(expected);
  });
});
