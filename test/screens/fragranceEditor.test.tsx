import { screen } from "@testing-library/react-native";

import {
  openFragrance,
  pressButton,
  pressRole,
  renderApp,
  startFragrance,
  typeText,
} from "@test/support/app";
import {
  buildCombination,
  buildDiary,
  buildWear,
  buildWears,
  cedar,
  fig,
} from "@test/support/builders";

describe("the fragrance editor", () => {
  it("stores every field", async () => {
    const { repository } = await renderApp();

    await startFragrance("Thé Fumé", "Atelier Sève");
    for (const choice of ["To Test", "Decant", "Olive"]) {
      await pressRole("radio", choice);
    }
    await typeText("Size", "0,750");
    await typeText("Price", "1.250,50");
    await pressButton("Extrait", "Purchase date", /January 2:/);
    await pressRole("checkbox", "Favorite");
    await typeText("Notes", "Smoky");
    await pressButton("Save");

    expect(repository.loadDiary().fragrances).toMatchObject([
      {
        name: "Thé Fumé",
        house: "Atelier Sève",
        status: "to_test",
        form: "decant",
        color: "olive",
        sizeMl: 0.75,
        price: 1250.5,
        concentration: "extrait",
        purchaseDate: "2027-01-02",
        favorite: true,
        notesText: "Smoky",
      },
    ]);
  });

  it("keeps a price typed with a comma when it is saved again", async () => {
    const { repository } = await renderApp();
    await startFragrance("Cedar Dusk");
    await typeText("Price", "89,50");

    await pressButton("Save", /^Cedar Dusk,/, "Edit");
    expect(screen.getByLabelText("Price")).toHaveDisplayValue("89.50");
    await pressButton("Save");

    expect(repository.loadDiary().fragrances).toMatchObject([{ price: 89.5 }]);
  });

  it("saves once an invalid price is corrected", async () => {
    const { repository } = await renderApp();
    await startFragrance("Cedar Dusk");
    await typeText("Price", "12abc");
    await pressButton("Save");
    expect(screen.getByText("Enter a number, like 50 or 7.5")).toBeVisible();

    await typeText("Price", "12");
    await pressButton("Save");

    expect(repository.loadDiary().fragrances).toMatchObject([{ price: 12 }]);
  });

  it("suggests a house from the collection", async () => {
    await renderApp(buildDiary({ fragrances: [{ ...cedar, house: "Atelier Sève" }] }));

    await startFragrance("Thé Fumé", "seve");
    await pressButton("Atelier Sève");

    expect(screen.getByLabelText("House")).toHaveDisplayValue("Atelier Sève");
  });

  it("allows the same name and house twice, with a hint", async () => {
    const { repository } = await renderApp(buildDiary({ fragrances: [cedar] }));

    await startFragrance("cedar dusk", "House A");
    expect(screen.getByText(/^Cedar Dusk is already in your collection/)).toBeVisible();
    await pressButton("Save");

    expect(repository.loadDiary().fragrances).toHaveLength(2);
  });

  it("asks before discarding a change", async () => {
    await renderApp();

    await startFragrance("Cedar Dusk");
    await pressButton("Cancel");

    expect(screen.getByText("Discard changes?")).toBeVisible();
  });

  it("does not render other inputs on a keystroke", async () => {
    await renderApp();
    await startFragrance("Cedar Dusk");
    const previousProps = screen.getByLabelText("Price").props;

    await typeText("Size", "5");

    expect(screen.getByLabelText("Price").props).toBe(previousProps);
  });
});

describe("the delete confirmation", () => {
  const diary = buildDiary({
    wears: [buildWear(), ...buildWears(2, { fragrances: [cedar, fig] })],
    combinations: [buildCombination([cedar, fig])],
  });

  it.each([
    [
      "Cedar Dusk",
      ["1 wear will be removed", "2 layered wears will lose it", "1 combination will be removed"],
    ],
    ["Iris Papier", []],
  ])("for %s states each count that is not zero", async (name, expected) => {
    await renderApp(diary);

    await openFragrance(name);
    await pressButton("Edit", "Delete fragrance");

    expect(screen.queryAllByText(/^\d+ .* will /).map((text) => text.props.children)).toEqual(
      expected,
    );
  });

  it("offers to archive, which keeps the wears", async () => {
    const { repository } = await renderApp(diary);

    await openFragrance("Cedar Dusk");
    await pressButton("Edit", "Delete fragrance", "Archive instead");

    expect(screen.getByText("Archived")).toBeVisible();
    expect(repository.loadDiary().wears).toEqual(diary.wears);
  });
});
