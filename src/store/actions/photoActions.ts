import { runCleanup } from "@/lib/cleanup";
import type { PhotoPickResult, PhotoSource } from "@/services/appServices";
import { pickStagedPhoto } from "@/services/photoFiles";

import type { ActionContext } from "./actionContext";
import type { PhotoSelection } from "./fragranceActions";

export type { PhotoSource };

export interface PhotoActions {
  pickPhoto: (source: PhotoSource) => Promise<PhotoPickResult>;
  /** Deletes the file of a staged `photo`. A stored photo is left alone. */
  discardStagedPhoto: (photo: PhotoSelection) => void;
  /** Returns the URI from which expo-image loads `photo`. */
  getImageUri: (photo: PhotoSelection) => string | null;
}

export const createPhotoActions = ({ services }: ActionContext): PhotoActions => ({
  pickPhoto: (source) => pickStagedPhoto(services, source),

  discardStagedPhoto: (photo) => {
    if (photo.kind === "staged") {
      runCleanup(() => services.files.deleteFile(photo.fileUri));
    }
  },

  getImageUri: (photo) => {
    if (photo.kind === "none") {
      return null;
    }
    const fileUri =
      photo.kind === "staged" ? photo.fileUri : services.files.getDocumentUri(photo.photoUri);
    return services.photos.getImageSource(fileUri).uri;
  },
});
