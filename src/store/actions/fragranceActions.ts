import { buildFragranceDeletion, buildNewFragrance } from "@/domain/changes/fragranceChanges";
import type { Fragrance, FragranceDetails } from "@/domain/model/fragrance";
import { getById } from "@/domain/queries/indexedDiary";
import { deletePhoto, storePhoto } from "@/services/photoFiles";

import type { ActionContext } from "./actionContext";

/** The photo in an editor: none, the one in app storage, or a newly picked one in the cache. */
export type PhotoSelection =
  | { kind: "none" }
  | { kind: "stored"; photoUri: string }
  | { kind: "staged"; fileUri: string };

export const toPhotoSelection = (photoUri: string | null): PhotoSelection =>
  photoUri === null ? { kind: "none" } : { kind: "stored", photoUri };

export interface FragranceActions {
  /** A new fragrance needs its id before it is saved, because the id selects its bottle shape. */
  generateFragranceId: () => string;
  /** Creates `fragranceId`, or replaces its details and its photo if it exists. */
  saveFragrance: (
    fragranceId: string,
    details: FragranceDetails,
    photo: PhotoSelection,
  ) => Promise<Fragrance>;
  toggleFavorite: (fragranceId: string) => void;
  markAsOwned: (fragranceId: string) => void;
  archiveFragrance: (fragranceId: string) => void;
  restoreFragrance: (fragranceId: string) => void;
  deleteFragrance: (fragranceId: string) => void;
}

export const createFragranceActions = ({
  services,
  getDiary,
  createChangeContext,
  commitChanges,
}: ActionContext): FragranceActions => {
  const getFragrance = (fragranceId: string): Fragrance =>
    getById(getDiary().fragrances, fragranceId);

  const commitFragrance = (fragrance: Fragrance, changes: Partial<Fragrance>): Fragrance => {
    const updatedFragrance = {
      ...fragrance,
      ...changes,
      updatedAt: createChangeContext().timestamp,
    };
    commitChanges({ upsertedFragrances: [updatedFragrance] });
    if (updatedFragrance.photoUri !== fragrance.photoUri) {
      deletePhoto(services.files, fragrance.photoUri);
    }
    return updatedFragrance;
  };

  return {
    generateFragranceId: services.generateId,

    saveFragrance: async (fragranceId, details, photo) => {
      const newPhotoUri =
        photo.kind === "staged" ? await storePhoto(services, photo.fileUri) : null;
      const photoUri = photo.kind === "stored" ? photo.photoUri : newPhotoUri;
      try {
        const fragrance =
          getDiary().fragranceById.get(fragranceId) ??
          buildNewFragrance(fragranceId, details, createChangeContext().timestamp);
        return commitFragrance(fragrance, { ...details, photoUri });
      } catch (error) {
        deletePhoto(services.files, newPhotoUri);
        throw error;
      }
    },

    toggleFavorite: (fragranceId) => {
      const fragrance = getFragrance(fragranceId);
      commitFragrance(fragrance, { favorite: !fragrance.favorite });
    },

    markAsOwned: (fragranceId) => {
      commitFragrance(getFragrance(fragranceId), { status: "owned" });
    },

    archiveFragrance: (fragranceId) => {
      commitFragrance(getFragrance(fragranceId), { archivedAt: createChangeContext().timestamp });
    },

    restoreFragrance: (fragranceId) => {
      commitFragrance(getFragrance(fragranceId), { archivedAt: null });
    },

    deleteFragrance: (fragranceId) => {
      const { photoUri } = getFragrance(fragranceId);
      commitChanges(buildFragranceDeletion(getDiary(), fragranceId));
      deletePhoto(services.files, photoUri);
    },
  };
};
