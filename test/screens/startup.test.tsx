import { screen } from "@testing-library/react-native";

import { UnsupportedSchemaVersionError } from "@/domain/model/schemaVersion";
import { pressButton, renderAppWith } from "@test/support/app";
import { buildDiary, buildWear, cedar } from "@test/support/builders";
import { createFakeServices } from "@test/support/fakeServices";
import { throwInjectedFailure } from "@test/support/injectedFailure";

describe("start-up", () => {
  it("opens on Retry after the database failed to open", async () => {
    await renderAppWith(
      jest
        .fn()
        .mockRejectedValueOnce(new Error("SQLITE_BUSY"))
        .mockResolvedValue(createFakeServices()),
    );
    expect(screen.getByText("Couldn't open your diary")).toBeVisible();

    await pressButton("Retry");

    expect(screen.getByText("Nothing logged today")).toBeVisible();
  });

  it("asks for an update when the database is newer", async () => {
    await renderAppWith(() => Promise.reject(new UnsupportedSchemaVersionError()));

    expect(screen.getByText(/Update the app to open it/)).toBeVisible();
  });
});

describe("the error boundary", () => {
  it("renders the app again on Retry", async () => {
    const services = createFakeServices(
      buildDiary({ fragrances: [{ ...cedar, photoUri: "photos/a.jpg" }], wears: [buildWear()] }),
    );
    const getImageSource = jest
      .spyOn(services.photos, "getImageSource")
      .mockImplementation(throwInjectedFailure);
    await renderAppWith(async () => services);
    expect(screen.getByText("Something went wrong")).toBeVisible();

    getImageSource.mockRestore();
    await pressButton("Retry");

    expect(screen.getByText("Cedar Dusk")).toBeVisible();
  });
});
