import { z } from "zod";

import {
  DEFAULT_FRAGRANCE_DETAILS,
  type Fragrance,
  type FragranceDetails,
  fragranceDetailsSchema,
  priceSchema,
  sizeMlSchema,
} from "@/domain/model/fragrance";
import { createColorAllocator } from "@/domain/model/fragranceColor";
import type { ParsedDecimal } from "@/lib/decimal";
import type { LocalDate } from "@/lib/localDate";

import { parsePrice, parseSizeMl, roundAmount } from "./amounts";
import { createDateInputSchema } from "./dateInput";

/** `FragranceDetails` with its numbers as typed text. */
export interface FragranceInput extends Omit<FragranceDetails, "sizeMl" | "price"> {
  sizeMl: string;
  price: string;
}

const PARSE_FAILURE_MESSAGES = {
  invalid: "Enter a number, like 50 or 7.5",
  ambiguous: "Thousands or decimals? Write it like 1250 or 1.25",
};

const createAmountInputSchema = (
  parseAmount: (text: string) => ParsedDecimal,
  amountSchema: z.ZodNumber,
): z.ZodType<number | null, string> =>
  z
    .string()
    .trim()
    .transform((text, context) => {
      const amount = text === "" ? null : parseAmount(text);
      if (typeof amount === "string") {
        context.addIssue(PARSE_FAILURE_MESSAGES[amount]);
        return z.NEVER;
      }
      return amount;
    })
    .pipe(
      amountSchema
        .refine((amount) => roundAmount(amount) === amount, "Use 2 decimal places or fewer")
        .nullable(),
    );

export const createFragranceInputSchema = (
  today: LocalDate,
  initialPurchaseDate: LocalDate | null,
): z.ZodType<FragranceDetails, FragranceInput> =>
  fragranceDetailsSchema.extend({
    sizeMl: createAmountInputSchema(parseSizeMl, sizeMlSchema),
    price: createAmountInputSchema(parsePrice, priceSchema),
    purchaseDate: createDateInputSchema(today, initialPurchaseDate).nullable(),
  });

export const quickAddSchema = fragranceDetailsSchema.pick({ name: true, house: true });

/** Returns the details of a new fragrance, in the color that `fragrances` use least. */
export const buildDefaultFragranceDetails = (
  fragrances: readonly Fragrance[],
): FragranceDetails => {
  const allocateColor = createColorAllocator(fragrances);
  return { ...DEFAULT_FRAGRANCE_DETAILS, color: allocateColor() };
};

const formatPriceInput = (price: number): string =>
  Number.isInteger(price) ? String(price) : price.toFixed(2);

export const toFragranceInput = (details: FragranceDetails): FragranceInput => ({
  ...details,
  sizeMl: details.sizeMl === null ? "" : String(details.sizeMl),
  price: details.price === null ? "" : formatPriceInput(details.price),
});
