import { z } from "zod";

import { createLineSchema } from "./fieldSchemas";

const MAX_CURRENCY_LENGTH = 5;
const MIN_STALE_DAYS = 7;
const MAX_STALE_DAYS = 365;

export const settingsSchema = z.object({
  currency: createLineSchema(MAX_CURRENCY_LENGTH, "Enter a symbol"),
  staleDays: z
    .int(`Enter a whole number from ${MIN_STALE_DAYS} to ${MAX_STALE_DAYS}`)
    .min(MIN_STALE_DAYS)
    .max(MAX_STALE_DAYS),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = { currency: "$", staleDays: 30 };
