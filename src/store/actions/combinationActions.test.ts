import { buildCombination, buildDiary, buildWear, cedar, fig } from "@test/support/builders";
import { openTestStore } from "@test/support/fakeServices";

const combination = buildCombination([cedar, fig]);

describe("createCombination", () => {
  it("rejects a set that is already saved in another order", () => {
    const { actions } = openTestStore(buildDiary({ combinations: [combination] }));

    expect(() => actions.createCombination("Copy", ["fig", "cedar"])).toThrow("already saved");
  });
});

describe("deleteCombination", () => {
  it("keeps its wears with a null comboId", () => {
    const wear = buildWear({ fragrances: [cedar, fig], comboId: combination.id });
    const { actions, getDiary } = openTestStore(
      buildDiary({ combinations: [combination], wears: [wear] }),
    );

    actions.deleteCombination(combination.id);

    expect(getDiary().wears).toEqual([{ ...wear, comboId: null }]);
  });
});
