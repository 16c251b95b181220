import { z } from "zod";

import { settingsSchema } from "@/domain/model/settings";
import { parseDecimal } from "@/lib/decimal";

/** Parses the typed "not worn recently" threshold. */
export const staleDaysInputSchema: z.ZodType<number, string> = z
  .string()
  .transform((text) => parseDecimal(text))
  .pipe(settingsSchema.shape.staleDays);
