import "react-native-gesture-handler/jestSetup";
import { format } from "node:util";

import { TODAY } from "./builders";
import { INJECTED_FAILURE_MESSAGE } from "./injectedFailure";
import { setFontScale } from "./window";

declare global {
  function setTimeZone(timeZone: string): void;
}

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => require("./bottomSheetMock"));
jest.mock("expo-localization", () => ({ useCalendars: jest.fn(() => [{ firstWeekday: 1 }]) }));

// Jest has no layout. FlashList's own jestSetup mocks this too, but it makes FlashList undefined.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// Jest does not compile theme.css, so its variables are undefined.
jest.mock("uniwind", () => ({ ...jest.requireActual("uniwind"), useCSSVariable: () => "#000000" }));

const consoleMessages: string[] = [];

beforeEach(() => {
  // West of UTC, so that a date which is wrongly parsed as UTC falls on the previous day.
  setTimeZone("America/New_York");
  jest.useFakeTimers({ now: new Date(`${TODAY}T10:00:00`) });
  setFontScale(1);
  jest.clearAllMocks();
  for (const method of ["warn", "error"] as const) {
    jest
      .spyOn(console, method)
      .mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});

afterEach(() => {
  const messages = consoleMessages
    .splice(0)
    .filter((message) => !message.includes(INJECTED_FAILURE_MESSAGE));
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join("\n")}`);
  }
});
