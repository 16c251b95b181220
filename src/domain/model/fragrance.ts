import { z } from "zod";

import { type LocalDate, toLocalDate } from "@/lib/localDate";
import { formatNumber } from "@/lib/numberFormat";

import {
  createLineSchema,
  idSchema,
  localDateSchema,
  noteSchema,
  timestampSchema,
} from "./fieldSchemas";
import { FRAGRANCE_COLORS } from "./fragranceColor";

export const CONCENTRATIONS = ["edt", "edp", "parfum", "extrait", "edc", "other"] as const;
export type Concentration = (typeof CONCENTRATIONS)[number];
export const CONCENTRATION_LABELS: Record<Concentration, string> = {
  edt: "EDT",
  edp: "EDP",
  parfum: "Parfum",
  extrait: "Extrait",
  edc: "EDC",
  other: "Other",
};

export const FRAGRANCE_FORMS = ["full_bottle", "decant", "sample"] as const;
export type FragranceForm = (typeof FRAGRANCE_FORMS)[number];
export const FORM_LABELS: Record<FragranceForm, string> = {
  full_bottle: "Full bottle",
  decant: "Decant",
  sample: "Sample",
};

export const FRAGRANCE_STATUSES = ["owned", "to_test"] as const;
export type FragranceStatus = (typeof FRAGRANCE_STATUSES)[number];
export const STATUS_LABELS: Record<FragranceStatus, string> = {
  owned: "Owned",
  to_test: "To Test",
};

/** The directory of photo files, both in the document directory and in a backup. */
export const PHOTO_DIRECTORY = "photos";

export const MAX_NAME_LENGTH = 80;
const MIN_SIZE_ML = 0.5;
const MAX_SIZE_ML = 1000;
const MAX_PRICE = 100_000;

const createAmountSchema = (noun: string, min: number, max: number): z.ZodNumber => {
  const rangeMessage = `Enter a ${noun} from ${formatNumber(min)} to ${formatNumber(max)}`;
  return z.number().min(min, rangeMessage).max(max, rangeMessage);
};

export const sizeMlSchema = createAmountSchema("size", MIN_SIZE_ML, MAX_SIZE_ML);
export const priceSchema = createAmountSchema("price", 0, MAX_PRICE);

/** The fields that the user enters. */
export const fragranceDetailsSchema = z.object({
  name: createLineSchema(MAX_NAME_LENGTH, "Enter the fragrance's name"),
  house: createLineSchema(MAX_NAME_LENGTH, "Enter the house that makes it"),
  concentration: z.enum(CONCENTRATIONS),
  form: z.enum(FRAGRANCE_FORMS),
  status: z.enum(FRAGRANCE_STATUSES),
  sizeMl: sizeMlSchema.nullable(),
  price: priceSchema.nullable(),
  purchaseDate: localDateSchema.nullable(),
  favorite: z.boolean(),
  notesText: noteSchema,
  color: z.enum(FRAGRANCE_COLORS),
});
export type FragranceDetails = z.infer<typeof fragranceDetailsSchema>;

export const fragranceSchema = fragranceDetailsSchema.extend({
  id: idSchema,
  /** Relative to the document directory, whose absolute path changes when iOS updates the app. */
  photoUri: z
    .string()
    .regex(new RegExp(`^${PHOTO_DIRECTORY}/\\w[\\w.-]*$`))
    .nullable(),
  archivedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Fragrance = z.infer<typeof fragranceSchema>;

export const DEFAULT_FRAGRANCE_DETAILS: Omit<FragranceDetails, "color"> = {
  name: "",
  house: "",
  concentration: "other",
  form: "full_bottle",
  status: "owned",
  sizeMl: null,
  price: null,
  purchaseDate: null,
  favorite: false,
  notesText: "",
};

export const isArchived = (fragrance: Fragrance): boolean => fragrance.archivedAt !== null;

/** Returns whether `fragrance` has `status` and is not archived. */
export const hasActiveStatus = (fragrance: Fragrance, status: FragranceStatus): boolean =>
  fragrance.status === status && !isArchived(fragrance);

export const getStatusLabel = (fragrance: Fragrance): string =>
  isArchived(fragrance) ? "Archived" : STATUS_LABELS[fragrance.status];

/** Returns null for an Owned fragrance, which rows do not label. */
export const getStatusBadgeLabel = (fragrance: Fragrance): string | null =>
  hasActiveStatus(fragrance, "owned") ? null : getStatusLabel(fragrance);

/** Returns the local date of `createdAt`. */
export const getAddedDate = (fragrance: Fragrance): LocalDate =>
  toLocalDate(new Date(fragrance.createdAt));

/** Returns null for "other", which rows and badges omit. */
export const getConcentrationLabel = ({ concentration }: FragranceDetails): string | null =>
  concentration === "other" ? null : CONCENTRATION_LABELS[concentration];

export const joinFragranceNames = (fragrances: readonly Fragrance[]): string =>
  fragrances.map((fragrance) => fragrance.name).join(" + ");
