import { staleDaysInputSchema } from "./settingsInput";

describe("staleDaysInputSchema", () => {
  it.each([
    ["7", 7],
    [" 365 ", 365],
  ])("parses %j as %i", (text, expected) => {
    expect(staleDaysInputSchema.parse(text)).toBe(expected);
  });

  it.each(["6", "366", "7.5", "", "ten"])("rejects %j with the range", (text) => {
    expect(staleDaysInputSchema.safeParse(text).error?.issues[0]?.message).toBe(
      "Enter a whole number from 7 to 365",
    );
  });
});
