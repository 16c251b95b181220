import { fireEvent, screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";

import { openFragrance, pressButton, renderApp } from "@test/support/app";
import { buildDiary, cedar } from "@test/support/builders";
import { encodeText, PICKED_PHOTO_BYTES } from "@test/support/fakeServices";
import { throwInjectedFailure } from "@test/support/injectedFailure";

jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));

const OLD_PHOTO_BYTES = encodeText("JPEG of photos/old.jpg");

const openEditorWithPhoto = async () => {
  const services = await renderApp(
    buildDiary({ fragrances: [{ ...cedar, photoUri: "photos/old.jpg" }] }),
  );
  await openFragrance("Cedar Dusk");
  await pressButton("Edit");
  return services;
};

/** Returns the stored photo, and the number of files in app storage and the cache together. */
const getPhotoState = (services) => ({
  photoBytes: services.loadDiaryWithPhotos().fragrances[0]?.photoBytes,
  fileCount: services.listFileUris().length,
});

describe("a fragrance's photo", () => {
  it("is kept when other fields are saved", async () => {
    const services = await openEditorWithPhoto();

    await pressButton("EDP", "Save");

    expect(getPhotoState(services)).toEqual({ photoBytes: OLD_PHOTO_BYTES, fileCount: 1 });
  });

  it("is the only file left after it is replaced twice", async () => {
    const services = await openEditorWithPhoto();

    await pressButton("Take photo", "Choose photo", "Save");

    expect(getPhotoState(services)).toEqual({ photoBytes: PICKED_PHOTO_BYTES, fileCount: 1 });
  });

  it("is kept when its replacement is discarded", async () => {
    const services = await openEditorWithPhoto();

    await pressButton("Choose photo", "Cancel", "Discard");

    expect(getPhotoState(services)).toEqual({ photoBytes: OLD_PHOTO_BYTES, fileCount: 1 });
  });

  it("is kept when saving its replacement fails", async () => {
    const services = await openEditorWithPhoto();
    jest.spyOn(services.repository, "commitChanges").mockImplementation(throwInjectedFailure);

    await pressButton("Choose photo", "Save", "Cancel", "Discard");

    expect(getPhotoState(services)).toEqual({ photoBytes: OLD_PHOTO_BYTES, fileCount: 1 });
  });

  it("is replaced when a failed save is repeated", async () => {
    const services = await openEditorWithPhoto();
    jest.spyOn(services.repository, "commitChanges").mockImplementationOnce(throwInjectedFailure);

    await pressButton("Choose photo", "Save", "Save");

    expect(getPhotoState(services)).toEqual({ photoBytes: PICKED_PHOTO_BYTES, fileCount: 1 });
  });

  it("is deleted when it is removed", async () => {
    const services = await openEditorWithPhoto();

    await pressButton("Remove photo", "Save");

    expect(getPhotoState(services)).toEqual({ photoBytes: null, fileCount: 0 });
  });

  it("is deleted with the fragrance", async () => {
    const services = await openEditorWithPhoto();

    await pressButton("Delete fragrance", "Delete");

    expect(services.listFileUris()).toEqual([]);
  });

  it("is not rendered when its file fails to load", async () => {
    await openEditorWithPhoto();
    await pressButton("Cancel");

    fireEvent(screen.getByLabelText("Photo of Cedar Dusk"), "error", {
      nativeEvent: { error: "Missing file" },
    });

    expect(screen.queryByLabelText("Photo of Cedar Dusk")).toBeNull();
  });
});

describe("picking a photo", () => {
  it("offers the system settings when camera access is denied", async () => {
    const { photos } = await openEditorWithPhoto();
    photos.pickPhoto.mockResolvedValue({ status: "denied" });

    await pressButton("Take photo", "Open Settings");

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it("reports a camera that cannot open", async () => {
    const { photos } = await openEditorWithPhoto();
    photos.pickPhoto.mockImplementation(throwInjectedFailure);

    await pressButton("Take photo");

    expect(screen.getByText(/^Couldn't take a photo/)).toBeOnTheScreen();
  });
});
