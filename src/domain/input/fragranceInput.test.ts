import { buildFragrance, cedar, TODAY } from "@test/support/builders";

import {
  buildDefaultFragranceDetails,
  createFragranceInputSchema,
  toFragranceInput,
} from "./fragranceInput";

const parseInput = (overrides) =>
  createFragranceInputSchema(TODAY, null).safeParse({ ...toFragranceInput(cedar), ...overrides });

describe("createFragranceInputSchema", () => {
  it.each([
    [{ name: "  Cedar   Dusk " }, { name: "Cedar Dusk" }],
    [{ name: "x".repeat(80) }, { name: "x".repeat(80) }],
    [{ price: " " }, { price: null }],
    [{ price: "0" }, { price: 0 }],
    [{ price: "100,000" }, { price: 100_000 }],
    [{ sizeMl: "0.5" }, { sizeMl: 0.5 }],
    [{ sizeMl: "0,750" }, { sizeMl: 0.75 }],
    [{ sizeMl: "1000" }, { sizeMl: 1000 }],
    [{ purchaseDate: TODAY }, { purchaseDate: TODAY }],
  ])("accepts %j", (input, expected) => {
    expect(parseInput(input).data).toMatchObject(expected);
  });

  it.each([
    [{ name: "   " }, "Enter the fragrance's name"],
    [{ name: "x".repeat(81) }, "Use 80 characters or fewer"],
    [{ house: "" }, "Enter the house that makes it"],
    [{ price: "12abc" }, "Enter a number, like 50 or 7.5"],
    [{ price: "1.250" }, "Thousands or decimals? Write it like 1250 or 1.25"],
    [{ price: "1.2345" }, "Use 2 decimal places or fewer"],
    [{ price: "-1" }, "Enter a price from 0 to 100,000"],
    [{ price: "100000.01" }, "Enter a price from 0 to 100,000"],
    [{ sizeMl: "0.4" }, "Enter a size from 0.5 to 1,000"],
    [{ sizeMl: "1001" }, "Enter a size from 0.5 to 1,000"],
    [{ purchaseDate: "2027-01-10" }, "Date can't be in the future"],
  ])("rejects %j", (input, expectedMessage) => {
    expect(parseInput(input).error?.issues).toMatchObject([{ message: expectedMessage }]);
  });
});

describe("buildDefaultFragranceDetails", () => {
  it("takes the first of the least used colors", () => {
    const fragrances = [buildFragrance({ color: "amber" }), buildFragrance({ color: "purple" })];

    expect(buildDefaultFragranceDetails(fragrances).color).toBe("green");
  });
});
