import { screen } from "@testing-library/react-native";
import { useCalendars } from "expo-localization";

import {
  advanceTime,
  getButton,
  openTab,
  pressButton,
  renderApp,
  resumeAppAt,
  startWear,
  typeText,
} from "@test/support/app";
import { buildDiary, buildWear } from "@test/support/builders";

const setLocalTime = (dateTime) => jest.setSystemTime(new Date(dateTime));

describe("the current date", () => {
  it.each([
    ["the app resumes", () => resumeAppAt("2027-02-01T08:00")],
    ["midnight passes", () => advanceTime(3000)],
  ])("advances on Today and Insights when %s", async (_event, reachNextDay) => {
    setLocalTime("2027-01-31T23:59:58");
    await renderApp(buildDiary({ wears: [buildWear({ date: "2027-01-31" })] }));
    await openTab("Insights");
    expect(screen.getByLabelText("1 wear this month")).toBeVisible();

    await reachNextDay();

    expect(screen.getByLabelText("0 wears this month")).toBeVisible();
    await openTab("Today");
    expect(screen.getByText("Nothing logged today")).toBeVisible();
  });
});

describe("a day selected in History", () => {
  it("keeps its month displayed after the month ends", async () => {
    await renderApp(buildDiary({ wears: [buildWear()] }));
    await openTab("History");
    await pressButton(/January 9:/);

    await resumeAppAt("2027-02-01T08:00");

    expect(getButton(/January 9:/)).toBeSelected();
  });
});

describe("a wear's date", () => {
  it("is kept, with the note, when midnight passes in the editor", async () => {
    setLocalTime("2027-01-09T23:58");
    const { repository } = await renderApp(buildDiary());
    await startWear("Cedar Dusk");
    await typeText("Note", "Late night");

    await resumeAppAt("2027-01-10T00:02");
    await pressButton("Save");

    expect(repository.loadDiary().wears).toMatchObject([
      { date: "2027-01-09", note: "Late night" },
    ]);
  });

  it("stays valid when travel puts it in the future", async () => {
    setTimeZone("Asia/Tokyo");
    setLocalTime("2027-03-10T08:00");
    const { repository } = await renderApp(buildDiary());
    await startWear("Cedar Dusk");
    await pressButton("Save");

    setTimeZone("Pacific/Honolulu");
    await resumeAppAt("2027-03-09T22:00");
    await openTab("History");
    await pressButton(/^Cedar Dusk,/, "Edit");
    await typeText("Note", "Lasted the flight");
    await pressButton("Save");

    expect(repository.loadDiary().wears).toMatchObject([
      { date: "2027-03-10", note: "Lasted the flight" },
    ]);
  });

  it("is the previous calendar day for Yesterday after a clock change", async () => {
    setTimeZone("Europe/Berlin");
    setLocalTime("2023-03-27T00:30");
    const { repository } = await renderApp(buildDiary());

    await startWear("Cedar Dusk");
    await pressButton("Yesterday", "Save");

    expect(repository.loadDiary().wears).toMatchObject([{ date: "2023-03-26" }]);
  });

  it("can be picked from the calendar", async () => {
    const { repository } = await renderApp(buildDiary());

    await startWear("Cedar Dusk");
    await pressButton("Pick a date", "Previous month", /December 24, 2026/, "Save");

    expect(repository.loadDiary().wears).toMatchObject([{ date: "2026-12-24" }]);
  });

  it("cannot be a future day", async () => {
    await renderApp();

    await pressButton("Log a wear", "Pick a date", /January 10:/);

    expect(screen.getByText("Date can't be in the future")).toBeVisible();
    await pressButton("Close");
    expect(getButton("Today")).toBeSelected();
  });
});

describe("with a device week that starts on Monday", () => {
  it.each([
    ["History", () => openTab("History")],
    ["the date picker", () => pressButton("Log a wear", "Pick a date")],
  ])("%s starts on Monday", async (_name, openCalendar) => {
    jest.mocked(useCalendars).mockReturnValue([{ firstWeekday: 2 }]);
    await renderApp(buildDiary({ wears: [buildWear()] }));

    await openCalendar();

    const weekdayLabels = screen
      .getAllByText(/^[MTWFS]$/, { includeHiddenElements: true })
      .slice(-7);
    expect(weekdayLabels.map((label) => label.props.children).join("")).toBe("MTWTFSS");
  });
});
