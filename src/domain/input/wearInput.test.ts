import { buildWear, TODAY } from "@test/support/builders";

import { createWearInputSchema, toWearDetails } from "./wearInput";

const buildSlots = (fragranceIds, sprays = 3) =>
  fragranceIds.map((fragranceId) => ({ fragranceId, sprays }));

const parseInput = (overrides, initialDate = TODAY) =>
  createWearInputSchema(TODAY, initialDate).safeParse({
    ...toWearDetails(buildWear()),
    ...overrides,
  });

describe("createWearInputSchema", () => {
  it.each([
    ["three slots", { slots: buildSlots(["a", "b", "c"]) }],
    ["1 spray", { slots: buildSlots(["a"], 1) }],
    ["20 sprays", { slots: buildSlots(["a"], 20) }],
    ["a note of 2,000 characters", { note: "x".repeat(2000) }],
    ["an occasion of 40 characters", { occasion: "x".repeat(40) }],
  ])("accepts %s", (_description, input) => {
    expect(parseInput(input).success).toBe(true);
  });

  it.each([
    ["no slots", { slots: [] }],
    ["four slots", { slots: buildSlots(["a", "b", "c", "d"]) }],
    ["a repeated fragrance", { slots: buildSlots(["a", "a"]) }],
    ["0 sprays", { slots: buildSlots(["a"], 0) }],
    ["21 sprays", { slots: buildSlots(["a"], 21) }],
    ["a note of 2,001 characters", { note: "x".repeat(2001) }],
    ["an occasion of 41 characters", { occasion: "x".repeat(41) }],
    ["a rating of 6", { overall: 6 }],
    ["a future date", { date: "2027-01-10" }],
  ])("rejects %s", (_description, input) => {
    expect(parseInput(input).success).toBe(false);
  });

  it("accepts a future date that is unchanged", () => {
    expect(parseInput({ date: "2027-01-10" }, "2027-01-10").success).toBe(true);
  });
});
