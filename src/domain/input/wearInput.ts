import type { z } from "zod";

import { type Wear, type WearDetails, wearDetailsSchema } from "@/domain/model/wear";
import type { LocalDate } from "@/lib/localDate";

import { createDateInputSchema } from "./dateInput";

export const createWearInputSchema = (
  today: LocalDate,
  initialDate: LocalDate,
): z.ZodType<WearDetails, WearDetails> =>
  wearDetailsSchema.extend({ date: createDateInputSchema(today, initialDate) });

export const buildDefaultWearDetails = (date: LocalDate): WearDetails => ({
  date,
  slots: [],
  occasion: null,
  weather: null,
  mood: null,
  note: "",
  longevity: null,
  projection: null,
  sillage: null,
  overall: null,
});

export const toWearDetails = (wear: Wear): WearDetails => ({
  date: wear.date,
  slots: wear.items.map(({ fragranceId, sprays }) => ({ fragranceId, sprays })),
  occasion: wear.occasion,
  weather: wear.weather,
  mood: wear.mood,
  note: wear.note,
  longevity: wear.longevity,
  projection: wear.projection,
  sillage: wear.sillage,
  overall: wear.overall,
});
