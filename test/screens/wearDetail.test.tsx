import { screen } from "@testing-library/react-native";

import { toWearDetails } from "@/domain/input/wearInput";
import { getButton, pressButton, pressRole, renderApp } from "@test/support/app";
import { buildDiary, buildWear, cedar, fig } from "@test/support/builders";

const wear = buildWear({
  date: "2027-01-04",
  fragrances: [cedar, fig],
  sprays: [1, 2],
  occasion: "Work",
  weather: "rainy",
  mood: "Calm",
  note: "Still on my scarf",
  sillage: 3,
});

const openWearDetail = async () => {
  const services = await renderApp(buildDiary({ wears: [wear] }));
  await pressButton(/^Monday, January 4/, /^Cedar Dusk \+ Fig Terrace,/);
  return services;
};

describe("Wear Detail", () => {
  it("shows every field", async () => {
    await openWearDetail();

    for (const label of [
      "Cedar Dusk, House A, 1 spray",
      "Fig Terrace, House A, 2 sprays",
      "Occasion: Work",
      "Weather: Rainy",
      "Mood: Calm",
    ]) {
      expect(screen.getByLabelText(label)).toBeVisible();
    }
    expect(screen.getByText("Still on my scarf")).toBeVisible();
    expect(screen.getByRole("radio", { name: "Sillage, 3 of 5 stars" })).toBeChecked();
  });

  it("stores a rating without changing the other fields", async () => {
    const { repository } = await openWearDetail();

    await pressRole("radio", "Longevity, 5 of 5 stars");

    expect(repository.loadDiary().wears.map(toWearDetails)).toEqual([
      { ...toWearDetails(wear), longevity: 5 },
    ]);
  });

  it("duplicates every field with today's date", async () => {
    const { repository } = await openWearDetail();

    await pressButton("Duplicate", "Save");

    expect(repository.loadDiary().wears.map(toWearDetails)).toEqual([
      { ...toWearDetails(wear), date: "2027-01-09" },
      toWearDetails(wear),
    ]);
  });

  it("links each fragrance to Fragrance Detail", async () => {
    await openWearDetail();

    await pressButton(/^Fig Terrace,/);

    expect(screen.getByRole("heading", { name: "Fig Terrace" })).toBeVisible();
  });

  it("closes, with its editor, when the wear is deleted", async () => {
    await openWearDetail();

    await pressButton("Edit", "Dinner", "Delete wear", "Delete");

    expect(screen.getByText("Your diary is empty")).toBeVisible();
  });

  it("drops a fragrance that is deleted on a screen above it", async () => {
    await openWearDetail();

    await pressButton(/^Fig Terrace,/, "Edit", "Delete fragrance", "Delete");

    expect(getButton("Duplicate")).toBeVisible();
    expect(screen.queryByText("Fig Terrace")).toBeNull();
  });

  it("closes at any depth of the stack when its wear is deleted", async () => {
    await renderApp(buildDiary({ wears: [buildWear()] }));
    await pressButton(
      /^Cedar Dusk, 3 sprays/,
      /^Cedar Dusk, House A/,
      /^Cedar Dusk, Jan 9/,
      /^Cedar Dusk, House A/,
    );

    await pressButton("Edit", "Delete fragrance", "Delete");

    expect(screen.getByText("Nothing logged today")).toBeVisible();
  });
});
