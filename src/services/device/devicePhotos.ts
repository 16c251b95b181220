import { Image } from "expo-image";
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
import {
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import { runCleanup } from "@/lib/cleanup";
import {
  PHOTO_SIZE_PIXELS,
  type PhotoPickResult,
  type PhotoService,
  type PhotoSource,
} from "@/services/appServices";

import { deviceFiles } from "./deviceFiles";

const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: "images",
  allowsEditing: true,
  aspect: [1, 1],
};

const JPEG_QUALITY = 0.85;

/** Always re-encodes, because `sourceUri` can be HEIC and can carry GPS tags. */
const renderSquareJpeg = async (sourceUri: string): Promise<string> => {
  const context = ImageManipulator.manipulate(sourceUri);
  let sourceImage: ImageRef | undefined;
  let squareImage: ImageRef | undefined;
  try {
    // The picker can report a width and height of 0, so the rendered image is measured.
    sourceImage = await context.renderAsync();
    const { width, height } = sourceImage;
    const side = Math.min(width, height);
    squareImage = await context
      .crop({
        originX: Math.floor((width - side) / 2),
        originY: Math.floor((height - side) / 2),
        width: side,
        height: side,
      })
      .resize({ width: PHOTO_SIZE_PIXELS, height: PHOTO_SIZE_PIXELS })
      .renderAsync();
    const { uri } = await squareImage.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return uri;
  } finally {
    sourceImage?.release();
    squareImage?.release();
    context.release();
  }
};

const pickPhoto = async (source: PhotoSource): Promise<PhotoPickResult> => {
  // The system library picker needs no permission, and requesting one fails on older Android.
  if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) {
    return { status: "denied" };
  }
  const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
  if (asset === undefined) {
    return { status: "canceled" };
  }
  try {
    return { status: "picked", uri: await renderSquareJpeg(asset.uri) };
  } finally {
    runCleanup(() => deviceFiles.deleteFile(asset.uri));
  }
};

export const devicePhotos: PhotoService = {
  pickPhoto,
  getImageSource: (fileUri) => ({ uri: fileUri }),
  clearImageCache: async () => {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
