import { z } from "zod";

import { formatNumber } from "@/lib/numberFormat";
import { collapseWhitespace, normalizeNewlines } from "@/lib/text";

export const MAX_NOTE_LENGTH = 2000;

const getMaxLengthMessage = (maxLength: number): string =>
  `Use ${formatNumber(maxLength)} characters or fewer`;

export const idSchema = z.string().min(1);

export const localDateSchema = z.iso.date();

/** A UTC instant in the format of `Date.toISOString`. */
export const timestampSchema = z.iso.datetime();

/** Optional multi-line text. */
export const noteSchema = z
  .string()
  .trim()
  .overwrite(normalizeNewlines)
  .max(MAX_NOTE_LENGTH, getMaxLengthMessage(MAX_NOTE_LENGTH));

/** Returns a schema for required single-line text. */
export const createLineSchema = (maxLength: number, requiredMessage: string): z.ZodString =>
  z
    .string()
    .overwrite(collapseWhitespace)
    .min(1, requiredMessage)
    .max(maxLength, getMaxLengthMessage(maxLength));
