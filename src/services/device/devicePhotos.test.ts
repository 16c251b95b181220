import { ImageManipulator } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import { deviceFiles } from "./deviceFiles";
import { devicePhotos } from "./devicePhotos";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

/** Mocks a picker that reports a size of 0 × 0 for an image that renders as 4000 × 3000. */
const mockPickedImage = () => {
  const sourceUri = deviceFiles.getCacheUri("source.heic");
  deviceFiles.writeText(sourceUri, "HEIC with GPS tags");
  const image = {
    width: 4000,
    height: 3000,
    release: jest.fn(),
    saveAsync: jest.fn().mockResolvedValue({ uri: "file:///cache/square.jpg" }),
  };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: sourceUri, width: 0, height: 0 }],
  });
  return { sourceUri, image, context };
};

describe("devicePhotos.pickPhoto", () => {
  it("opens the library without requesting a permission", async () => {
    mockPickedImage();

    expect(await devicePhotos.pickPhoto("library")).toEqual({
      status: "picked",
      uri: "file:///cache/square.jpg",
    });
    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  it("asks the picker for a square crop", async () => {
    mockPickedImage();

    await devicePhotos.pickPhoto("library");

    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsEditing: true, aspect: [1, 1] }),
    );
  });

  it("crops the center square of the rendered image", async () => {
    const { context } = mockPickedImage();

    await devicePhotos.pickPhoto("library");

    expect(context.crop).toHaveBeenCalledWith({
      originX: 500,
      originY: 0,
      width: 3000,
      height: 3000,
    });
  });

  it("re-encodes as an 800 × 800 JPEG", async () => {
    const { context, image } = mockPickedImage();

    await devicePhotos.pickPhoto("library");

    expect(context.resize).toHaveBeenCalledWith({ width: 800, height: 800 });
    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
  });

  it("deletes the picker's copy of the original", async () => {
    const { sourceUri } = mockPickedImage();

    await devicePhotos.pickPhoto("library");

    expect(deviceFiles.hasFile(sourceUri)).toBe(false);
  });

  it("releases the context and both images when encoding fails", async () => {
    const { context, image } = mockPickedImage();
    image.saveAsync.mockRejectedValue(new Error("Disk full"));

    await expect(devicePhotos.pickPhoto("library")).rejects.toThrow("Disk full");
    expect(context.release).toHaveBeenCalledTimes(1);
    expect(image.release).toHaveBeenCalledTimes(2);
  });

  it("reports a canceled picker", async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await devicePhotos.pickPhoto("library")).toEqual({ status: "canceled" });
  });

  it("does not open the camera when its permission is denied", async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await devicePhotos.pickPhoto("camera")).toEqual({ status: "denied" });
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });
});
