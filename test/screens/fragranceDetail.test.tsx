import { screen } from "@testing-library/react-native";

import { getButton, openFragrance, pressButton, queryButton, renderApp } from "@test/support/app";
import {
  buildCombination,
  buildDiary,
  buildWear,
  buildWears,
  cedar,
  fig,
} from "@test/support/builders";

const openCedar = async (overrides, wears = [], combinations = []) => {
  const services = await renderApp(
    buildDiary({ fragrances: [{ ...cedar, ...overrides }, fig], wears, combinations }),
  );
  await openFragrance("Cedar Dusk");
  return services;
};

describe("Fragrance Detail", () => {
  it("shows the average of each rating", async () => {
    await openCedar({}, [buildWear({ overall: 4 }), buildWear({ overall: 5 })]);

    expect(screen.getByLabelText("Overall: 4.5")).toBeVisible();
    expect(screen.getByLabelText("Sillage: Not rated yet")).toBeVisible();
  });

  it("shows the price of a fragrance that is not yet worn", async () => {
    await openCedar({ price: 120 });

    expect(screen.getByText("$120.00, not yet worn")).toBeVisible();
  });

  it("estimates the amount used", async () => {
    await openCedar({ sizeMl: 50 }, buildWears(10, { sprays: [15] }));

    expect(screen.getByText("About 15 of 50 ml used")).toBeVisible();
  });

  it("names the weather in which it works best", async () => {
    await openCedar({}, buildWears(2, { weather: "cold", overall: 5 }));

    expect(screen.getByLabelText("Cold, rated 5.0 overall")).toBeVisible();
  });

  it("lists its combinations", async () => {
    await openCedar({}, [], [buildCombination([fig, cedar], "Orchard")]);

    expect(getButton("Orchard, Fig Terrace + Cedar Dusk, Not worn yet")).toBeVisible();
  });

  it("updates after a wear is logged with it", async () => {
    await openCedar({});

    await pressButton("Log wear with this", "Save");

    expect(screen.getByLabelText("Wear: 1")).toBeVisible();
    expect(screen.getByLabelText("Last worn: Today")).toBeVisible();
  });

  it("restores an archived fragrance", async () => {
    const { repository } = await openCedar({ archivedAt: "2027-01-01T00:00:00.000Z" });

    await pressButton("Restore");

    expect(repository.loadDiary().fragrances[0]?.archivedAt).toBeNull();
  });
});

describe("a To Test fragrance", () => {
  it("summarizes its trials", async () => {
    await openCedar({ status: "to_test" }, buildWears(2, { overall: 4 }));

    expect(screen.getByText("Tried 2 times, rated 4.0 of 5 overall.")).toBeVisible();
  });

  it("becomes Owned in one press and keeps its wears", async () => {
    await openCedar({ status: "to_test" }, buildWears(2));

    await pressButton("Mark as owned");

    expect(screen.getByText("Owned")).toBeVisible();
    expect(screen.getByLabelText("Wears: 2")).toBeVisible();
  });

  it("cannot be marked as owned while it is archived", async () => {
    await openCedar({ status: "to_test" });

    await pressButton("Archive");

    expect(queryButton("Mark as owned")).toBeNull();
  });
});
