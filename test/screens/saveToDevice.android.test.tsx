import { screen } from "@testing-library/react-native";

import { pressButton, renderApp } from "@test/support/app";

describe("Save to device", () => {
  it("confirms a saved file", async () => {
    await renderApp();

    await pressButton("Settings", "Export backup", "Save to device");

    expect(screen.getByText("Saved to your device")).toBeOnTheScreen();
  });

  it("confirms nothing when the directory picker is canceled", async () => {
    const { documents } = await renderApp();
    documents.saveFile.mockResolvedValue(false);

    await pressButton("Settings", "Export backup", "Save to device");

    expect(screen.queryByText("Saved to your device")).toBeNull();
  });
});
