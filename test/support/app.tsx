import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { App } from "@/app";
import type { Diary } from "@/domain/model/diary";
import type { AppServices } from "@/services/appServices";

import { createFakeServices } from "./fakeServices";

type Name = string | RegExp;

/** Runs pending promises and the timers of the next `durationMs`. */
export const advanceTime = (durationMs = 50) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

export const renderAppWith = async (createServices: () => Promise<AppServices>) => {
  render(<App createServices={createServices} />);
  await advanceTime();
  await advanceTime();
};

/** Renders the whole app on in-memory services that hold `diary`, and returns those services. */
export const renderApp = async (diary?: Diary) => {
  const services = createFakeServices(diary);
  await renderAppWith(async () => services);
  return services;
};

/**
 * Returns the last match, which is in the open dialog if there is one. A button whose own label
 * matches is preferred, because `name` also matches any text inside a button.
 */
export const getButton = (name: Name) => {
  const buttons = screen.getAllByRole("button", { name });
  const labeledElements = screen.queryAllByLabelText(name);
  return buttons.findLast((button) => labeledElements.includes(button)) ?? buttons.at(-1);
};

export const queryButton = (name: Name) => screen.queryByRole("button", { name });

export const listButtonLabels = (name: Name): string[] =>
  screen.queryAllByRole("button", { name }).map((button) => button.props.accessibilityLabel);

export const pressButton = async (...names: Name[]) => {
  for (const name of names) {
    fireEvent.press(getButton(name));
    await advanceTime();
  }
};

export const pressRole = async (role: "radio" | "checkbox", name: Name) => {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
};

export const openTab = async (name: string) => {
  fireEvent.press(screen.getByLabelText(`${name} tab`));
  await advanceTime();
};

export const typeText = async (label: string, text: string) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
};

export const searchFor = (query: string) => typeText("Search name, house or notes", query);

/** Opens the wear editor from a "Log a wear" button and fills one slot per name. */
export const startWear = async (firstName: string, ...layerNames: string[]) => {
  await pressButton("Log a wear", "Choose a fragrance", new RegExp(`^${firstName},`));
  for (const name of layerNames) {
    await pressButton("Add a layer", new RegExp(`^${name},`));
  }
};

export const openFragrance = async (name: string) => {
  await openTab("Collection");
  await pressRole("radio", /^All/);
  await pressButton(new RegExp(`^${name},`));
};

/** Opens the editor for a new fragrance and fills its required fields. */
export const startFragrance = async (name: string, house = "House A") => {
  await openTab("Collection");
  await pressButton("Add fragrance");
  await typeText("Name", name);
  await typeText("House", house);
};

/** Moves the clock to the local `dateTime` without running timers, then resumes the app. */
export const resumeAppAt = async (dateTime: string) => {
  jest.setSystemTime(new Date(dateTime));
  await act(async () => {
    for (const [, listener] of jest.mocked(AppState).addEventListener.mock.calls) {
      listener("active");
    }
  });
};
