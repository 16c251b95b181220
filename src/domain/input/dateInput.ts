import type { z } from "zod";

import { localDateSchema } from "@/domain/model/fieldSchemas";
import type { LocalDate } from "@/lib/localDate";

export const FUTURE_DATE_MESSAGE = "Date can't be in the future";

/**
 * Returns a schema that rejects dates after `today`. It accepts an unchanged `initialDate`, which
 * can be after `today` once the user has traveled to an earlier time zone.
 */
export const createDateInputSchema = (
  today: LocalDate,
  initialDate: LocalDate | null,
): z.ZodISODate =>
  localDateSchema.refine((date) => date <= today || date === initialDate, FUTURE_DATE_MESSAGE);
