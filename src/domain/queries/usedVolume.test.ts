import { buildWear, cedar, fig } from "@test/support/builders";

import { countSprays, estimateUsedVolumeMl } from "./usedVolume";

describe("countSprays", () => {
  it("excludes the other fragrances of a layered wear", () => {
    expect(countSprays([buildWear({ fragrances: [cedar, fig], sprays: [2, 5] })], "cedar")).toBe(2);
  });
});

describe("estimateUsedVolumeMl", () => {
  it("counts 0.1 ml per spray", () => {
    expect(estimateUsedVolumeMl(3, 50)).toBe(0.3);
  });

  it("rounds a large volume to whole milliliters", () => {
    expect(estimateUsedVolumeMl(153, 50)).toBe(15);
  });

  it("is capped at the size", () => {
    expect(estimateUsedVolumeMl(40, 1.5)).toBe(1.5);
  });
});
