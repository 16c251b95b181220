import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import {
  getButton,
  listButtonLabels,
  pressButton,
  renderApp,
  searchFor,
  startWear,
  typeText,
} from "@test/support/app";
import { buildDiary, cedar, fig } from "@test/support/builders";

describe("the fragrance picker", () => {
  it("quick-adds the search text as an Owned full bottle", async () => {
    const { repository } = await renderApp();

    await pressButton("Log a wear", "Choose a fragrance");
    await searchFor("Yuzu Rain");
    await pressButton("+ New fragrance");
    await typeText("House", "Okuda");
    await pressButton("Add fragrance");

    expect(getButton("Options for Yuzu Rain")).toBeVisible();
    expect(repository.loadDiary().fragrances).toMatchObject([
      { house: "Okuda", status: "owned", form: "full_bottle", concentration: "other" },
    ]);
  });

  it("labels To Test fragrances after the Owned ones", async () => {
    await renderApp(buildDiary({ fragrances: [{ ...cedar, status: "to_test" }, fig] }));

    await pressButton("Log a wear", "Choose a fragrance");

    expect(listButtonLabels(/House A/)).toEqual([
      "Fig Terrace, House A, Never worn",
      "Cedar Dusk, House A, To Test",
    ]);
  });

  it("disables a fragrance that is already in the wear", async () => {
    await renderApp(buildDiary());

    await startWear("Cedar Dusk");
    await pressButton("Add a layer");

    expect(getButton("Cedar Dusk, House A · In this wear")).toBeDisabled();
  });

  it("closes on the hardware Back button", async () => {
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");
    await renderApp();
    await pressButton("Log a wear", "Choose a fragrance");

    await act(async () => addEventListener.mock.lastCall[1]());

    expect(screen.queryByText("+ New fragrance")).toBeNull();
  });
});
