import { z } from "zod";

import { areDistinct, sumValues } from "@/lib/collections";

import {
  createLineSchema,
  idSchema,
  localDateSchema,
  noteSchema,
  timestampSchema,
} from "./fieldSchemas";

export const MAX_SLOT_COUNT = 3;
export const MIN_SPRAYS = 1;
export const MAX_SPRAYS = 20;
export const DEFAULT_SPRAYS = 3;
export const MAX_RATING = 5;
export const RATING_VALUES = Array.from({ length: MAX_RATING }, (_, index) => index + 1);
const MAX_TAG_LENGTH = 40;

export const WEATHER_VALUES = ["hot", "warm", "mild", "cool", "cold", "rainy", "humid"] as const;
export type Weather = (typeof WEATHER_VALUES)[number];
export const WEATHER_LABELS: Record<Weather, string> = {
  hot: "Hot",
  warm: "Warm",
  mild: "Mild",
  cool: "Cool",
  cold: "Cold",
  rainy: "Rainy",
  humid: "Humid",
};

export const RATING_KEYS = ["longevity", "projection", "sillage", "overall"] as const;
export type RatingKey = (typeof RATING_KEYS)[number];
export const RATING_LABELS: Record<RatingKey, string> = {
  longevity: "Longevity",
  projection: "Projection",
  sillage: "Sillage",
  overall: "Overall",
};

/** A tag is a field whose value is either a preset or custom text. */
export type TagKey = "occasion" | "mood";
export const TAG_LABELS: Record<TagKey, string> = { occasion: "Occasion", mood: "Mood" };
export const tagSchema = createLineSchema(MAX_TAG_LENGTH, "Enter a word or two");

const ratingSchema = z.int().min(1).max(MAX_RATING).nullable();

/** One fragrance of a wear, as the user enters it. */
const wearSlotSchema = z.object({
  fragranceId: idSchema,
  sprays: z.int().min(MIN_SPRAYS).max(MAX_SPRAYS),
});
export type WearSlot = z.infer<typeof wearSlotSchema>;

export const getFragranceIds = (slots: readonly WearSlot[]): string[] =>
  slots.map((slot) => slot.fragranceId);

export const sumSprays = (slots: readonly WearSlot[]): number =>
  sumValues(slots.map((slot) => slot.sprays));

/** Returns whether `slots` holds 1 to `MAX_SLOT_COUNT` distinct fragrances. */
export const areSlotsValid = (slots: readonly WearSlot[]): boolean =>
  slots.length >= 1 && slots.length <= MAX_SLOT_COUNT && areDistinct(getFragranceIds(slots));

/** The fields that the user enters. */
export const wearDetailsSchema = z.object({
  date: localDateSchema,
  slots: z.array(wearSlotSchema).refine(areSlotsValid, "Choose one to three different fragrances"),
  occasion: tagSchema.nullable(),
  weather: z.enum(WEATHER_VALUES).nullable(),
  mood: tagSchema.nullable(),
  note: noteSchema,
  longevity: ratingSchema,
  projection: ratingSchema,
  sillage: ratingSchema,
  overall: ratingSchema,
});
export type WearDetails = z.infer<typeof wearDetailsSchema>;

/** A wear as the database and a backup store it, without its items. */
export const wearRecordSchema = wearDetailsSchema.omit({ slots: true }).extend({
  id: idSchema,
  comboId: idSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type WearRecord = z.infer<typeof wearRecordSchema>;

export const wearItemRecordSchema = wearSlotSchema.extend({
  id: idSchema,
  wearId: idSchema,
  position: z.int().min(1).max(MAX_SLOT_COUNT),
});
export type WearItemRecord = z.infer<typeof wearItemRecordSchema>;

/** A stored slot. */
export interface WearItem extends WearSlot {
  id: string;
}

export interface Wear extends WearRecord {
  /** In the order applied. The stored `position` is the index plus 1. */
  items: WearItem[];
}

export const getWeatherLabel = (weather: Weather | null): string | null =>
  weather === null ? null : WEATHER_LABELS[weather];
