import {
  buildCombination,
  buildIndexedDiary,
  buildWear,
  cedar,
  fig,
  iris,
} from "@test/support/builders";

import { buildFragranceDeletion } from "./fragranceChanges";

const deleteCedar = (diary) => buildFragranceDeletion(buildIndexedDiary(diary), "cedar");

describe("buildFragranceDeletion", () => {
  it("deletes a wear that holds only the fragrance", () => {
    const wears = [
      buildWear({ id: "only", fragrances: [cedar] }),
      buildWear({ fragrances: [fig] }),
    ];

    expect(deleteCedar({ wears }).deletedWearIds).toEqual(["only"]);
  });

  it("keeps the other items of a layered wear in order", () => {
    const wears = [buildWear({ fragrances: [iris, cedar, fig] })];

    expect(deleteCedar({ wears }).upsertedWears).toMatchObject([
      { items: [{ fragranceId: "iris" }, { fragranceId: "fig" }] },
    ]);
  });

  it("deletes only the combinations that contain the fragrance", () => {
    const combination = buildCombination([fig, cedar]);

    expect(
      deleteCedar({ combinations: [combination, buildCombination([fig, iris])] })
        .deletedCombinationIds,
    ).toEqual([combination.id]);
  });

  it("clears the comboId of a deleted combination", () => {
    const combination = buildCombination([cedar, fig]);
    const wears = [buildWear({ fragrances: [cedar, fig], comboId: combination.id })];

    expect(deleteCedar({ wears, combinations: [combination] }).upsertedWears).toMatchObject([
      { comboId: null },
    ]);
  });
});
