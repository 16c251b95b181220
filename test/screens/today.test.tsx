import { screen } from "@testing-library/react-native";

import {
  openTab,
  getButton,
  listButtonLabels,
  pressButton,
  pressRole,
  renderApp,
} from "@test/support/app";
import { buildDiary, buildFragrance, buildWear, cedar, fig } from "@test/support/builders";
import { throwInjectedFailure } from "@test/support/injectedFailure";

const diaryWithYesterday = buildDiary({
  wears: [buildWear({ date: "2027-01-08", fragrances: [fig, cedar], sprays: [1, 5], overall: 5 })],
});

describe("Wear again", () => {
  it("logs the last sprays in one press", async () => {
    const { repository } = await renderApp(diaryWithYesterday);

    await pressButton("Wear Fig Terrace + Cedar Dusk again");

    expect(repository.loadDiary().wears[0]).toMatchObject({
      date: "2027-01-09",
      overall: null,
      items: [
        { fragranceId: "fig", sprays: 1 },
        { fragranceId: "cedar", sprays: 5 },
      ],
    });
  });

  it("removes the new wear on Undo", async () => {
    const { repository } = await renderApp(diaryWithYesterday);
    await pressButton("Wear Fig Terrace + Cedar Dusk again");

    await pressButton("Undo");

    expect(repository.loadDiary()).toEqual(diaryWithYesterday);
  });

  it("withdraws Undo when Today loses the focus", async () => {
    await renderApp(diaryWithYesterday);
    await pressButton("Wear Fig Terrace + Cedar Dusk again");

    await openTab("History");

    expect(screen.queryByText("Undo")).toBeNull();
  });

  it("ignores the second press of a double tap", async () => {
    const wears = [cedar, fig].map((fragrance) =>
      buildWear({ date: "2027-01-08", fragrances: [fragrance] }),
    );
    const { repository } = await renderApp(buildDiary({ wears }));

    await pressButton("Wear Cedar Dusk again", "Wear Fig Terrace again");

    expect(repository.loadDiary().wears).toHaveLength(3);
  });

  it("reports a failed write", async () => {
    const { repository } = await renderApp(diaryWithYesterday);
    jest.spyOn(repository, "commitChanges").mockImplementation(throwInjectedFailure);

    await pressButton("Wear Fig Terrace + Cedar Dusk again");

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  });
});

describe("a wear card", () => {
  it("stores the overall rating when a star is pressed", async () => {
    const { repository } = await renderApp(buildDiary({ wears: [buildWear()] }));

    await pressRole("radio", "Overall, 4 of 5 stars");

    expect(repository.loadDiary().wears).toMatchObject([{ overall: 4 }]);
  });

  it("clears the rating when the selected star is pressed", async () => {
    const { repository } = await renderApp(buildDiary({ wears: [buildWear({ overall: 4 })] }));

    await pressRole("radio", "Overall, 4 of 5 stars");

    expect(repository.loadDiary().wears).toMatchObject([{ overall: null }]);
  });
});

describe("the last seven days", () => {
  it("open the editor on an empty day", async () => {
    await renderApp(diaryWithYesterday);

    await pressButton("Sunday, January 3: nothing logged");

    expect(getButton("Jan 3")).toBeSelected();
  });

  it("open History on a filled day", async () => {
    await renderApp(diaryWithYesterday);

    await pressButton("Friday, January 8: Fig Terrace, Cedar Dusk");

    expect(getButton("Log a wear for Jan 8")).toBeVisible();
  });
});

describe("Not worn recently", () => {
  it("is hidden when there is nothing to list", async () => {
    await renderApp(diaryWithYesterday);

    expect(screen.queryByText("Not worn recently")).toBeNull();
  });

  it("shows the three oldest", async () => {
    const fragrances = [2023, 2022, 2021, 2020].map((year) =>
      buildFragrance({ name: `Added ${year}`, createdAt: `${year}-06-01T00:00:00.000Z` }),
    );
    await renderApp(buildDiary({ fragrances }));

    expect(listButtonLabels(/Never worn$/)).toEqual([
      "Added 2020, Never worn",
      "Added 2021, Never worn",
      "Added 2022, Never worn",
    ]);
  });
});
