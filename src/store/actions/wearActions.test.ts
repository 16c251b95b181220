import { toWearDetails } from "@/domain/input/wearInput";
import { buildCombination, buildDiary, buildWear, cedar, fig } from "@test/support/builders";
import { openTestStore } from "@test/support/fakeServices";
import { throwInjectedFailure } from "@test/support/injectedFailure";

const combination = buildCombination([cedar, fig]);

describe("createWear", () => {
  it("sets comboId to the combination with the same set", () => {
    const { actions } = openTestStore(buildDiary({ combinations: [combination] }));

    const wear = actions.createWear(toWearDetails(buildWear({ fragrances: [fig, cedar] })));

    expect(wear.comboId).toBe(combination.id);
  });

  it("publishes nothing when the commit fails", () => {
    const { actions, services, getDiary } = openTestStore(buildDiary());
    jest.spyOn(services.repository, "commitChanges").mockImplementation(throwInjectedFailure);

    expect(() => actions.createWear(toWearDetails(buildWear()))).toThrow("Injected");
    expect(getDiary().wears).toEqual([]);
  });
});

describe("updateWear", () => {
  it("clears comboId when the set changes", () => {
    const wear = buildWear({ fragrances: [cedar, fig], comboId: combination.id });
    const { actions, getDiary } = openTestStore(
      buildDiary({ combinations: [combination], wears: [wear] }),
    );

    actions.updateWear(wear.id, { slots: [{ fragranceId: "cedar", sprays: 3 }] });

    expect(getDiary().wears).toMatchObject([{ comboId: null }]);
  });

  it("keeps createdAt and advances updatedAt", () => {
    const wear = buildWear({ createdAt: "2027-01-02T08:00:00.000Z" });
    const { actions, getDiary } = openTestStore(buildDiary({ wears: [wear] }));

    actions.updateWear(wear.id, { overall: 5 });

    expect(getDiary().wears).toMatchObject([
      { createdAt: "2027-01-02T08:00:00.000Z", updatedAt: "2027-01-09T15:00:00.000Z" },
    ]);
  });
});
