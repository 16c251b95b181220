import { type Diary, listPhotoUris } from "@/domain/model/diary";
import { PHOTO_DIRECTORY } from "@/domain/model/fragrance";
import { runCleanup } from "@/lib/cleanup";

import type { AppServices, FileStorage, PhotoPickResult, PhotoSource } from "./appServices";
import { createStagingDirectory } from "./temporaryFiles";

// A photo file is written before the commit that refers to it and deleted after the commit that
// drops it, so an interruption can leave an unreferenced file but never a missing one.

/** Picks a photo and moves it to the staging directory, which start-up empties. */
export const pickStagedPhoto = async (
  services: AppServices,
  source: PhotoSource,
): Promise<PhotoPickResult> => {
  const result = await services.photos.pickPhoto(source);
  if (result.status !== "picked") {
    return result;
  }
  try {
    const stagedUri = createStagingDirectory(services).getChildUri("photo.jpg");
    await services.files.copyFile(result.uri, stagedUri);
    return { status: "picked", uri: stagedUri };
  } finally {
    runCleanup(() => services.files.deleteFile(result.uri));
  }
};

export const deletePhoto = (files: FileStorage, photoUri: string | null): void => {
  if (photoUri !== null) {
    runCleanup(() => files.deleteFile(files.getDocumentUri(photoUri)));
  }
};

/**
 * Copies `sourceUri` into app storage and returns its `photoUri`. The name is always new, because
 * expo-image caches by URI.
 */
export const storePhoto = async (
  { files, generateId }: AppServices,
  sourceUri: string,
): Promise<string> => {
  const photoUri = `${PHOTO_DIRECTORY}/${generateId()}.jpg`;
  files.createDirectory(files.getDocumentUri(PHOTO_DIRECTORY));
  try {
    await files.copyFile(sourceUri, files.getDocumentUri(photoUri));
  } catch (error) {
    deletePhoto(files, photoUri);
    throw error;
  }
  return photoUri;
};

export const deleteUnreferencedPhotos = (files: FileStorage, diary: Diary): void => {
  const referencedUris = new Set(listPhotoUris(diary));
  for (const fileName of files.listEntryNames(files.getDocumentUri(PHOTO_DIRECTORY))) {
    const photoUri = `${PHOTO_DIRECTORY}/${fileName}`;
    if (!referencedUris.has(photoUri)) {
      deletePhoto(files, photoUri);
    }
  }
};
