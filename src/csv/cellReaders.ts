import type { z } from "zod";

import { roundAmount } from "@/domain/input/amounts";
import { MAX_NOTE_LENGTH } from "@/domain/model/fieldSchemas";
import type { ParsedDecimal } from "@/lib/decimal";
import type { LocalDate } from "@/lib/localDate";
import { formatNumber } from "@/lib/numberFormat";
import { countCharacters, truncateText } from "@/lib/text";

import type { ColumnMapping } from "./columnMapping";
import { type CsvRow, getCell } from "./csvTable";
import { type DateOrder, parseDateCell } from "./dateCells";
import { CSV_FIELD_LABELS, type CsvField } from "./fields";
import { isEmptyValue } from "./spellings";

const UNKNOWN_HOUSE = "Unknown";

/** Smaller differences are floating-point error from a spreadsheet, and are not reported. */
const ROUNDING_TOLERANCE = 1e-6;

const AMOUNT_FAILURE_REASONS = {
  invalid: "isn't a number",
  ambiguous: "could be thousands or decimals",
};

/** One row as it is being read. */
export interface RowContext {
  row: CsvRow;
  mapping: ColumnMapping;
  /** The read functions append a message for the user per value that they change. */
  adjustments: string[];
}

export const readText = ({ row, mapping }: RowContext, field: CsvField): string =>
  getCell(row, mapping[field]);

const reportAdjustment = (context: RowContext, field: CsvField, explanation: string): void => {
  context.adjustments.push(
    `${CSV_FIELD_LABELS[field]} “${readText(context, field)}” ${explanation}`,
  );
};

/** Returns undefined for an empty or unknown value. `defaultLabel` names the caller's default. */
export const readChoice = <Value>(
  context: RowContext,
  field: CsvField,
  findValue: (cell: string) => Value | undefined,
  defaultLabel: string,
): Value | undefined => {
  const cell = readText(context, field);
  if (isEmptyValue(cell)) {
    return undefined;
  }
  const value = findValue(cell);
  if (value === undefined) {
    reportAdjustment(context, field, `becomes ${defaultLabel}`);
  }
  return value;
};

export const readAmount = (
  context: RowContext,
  field: CsvField,
  schema: z.ZodNumber,
  parseAmount: (cell: string) => ParsedDecimal,
): number | null => {
  const cell = readText(context, field);
  if (isEmptyValue(cell)) {
    return null;
  }
  const amount = parseAmount(cell);
  if (typeof amount === "string") {
    reportAdjustment(context, field, `${AMOUNT_FAILURE_REASONS[amount]}, so it's left empty`);
    return null;
  }
  if (!schema.safeParse(amount).success) {
    const range = `${formatNumber(schema.minValue ?? 0)} to ${formatNumber(schema.maxValue ?? 0)}`;
    reportAdjustment(context, field, `is outside ${range}, so it's left empty`);
    return null;
  }
  const roundedAmount = roundAmount(amount);
  if (Math.abs(roundedAmount - amount) > ROUNDING_TOLERANCE) {
    reportAdjustment(context, field, `is rounded to ${roundedAmount}`);
  }
  return roundedAmount;
};

export const readPurchaseDate = (
  context: RowContext,
  dateOrder: DateOrder,
  today: LocalDate,
): LocalDate | null => {
  const cell = readText(context, "purchaseDate");
  if (isEmptyValue(cell)) {
    return null;
  }
  const date = parseDateCell(cell, dateOrder);
  if (date === undefined || date > today) {
    const reason = date === undefined ? "isn't a full date" : "is in the future";
    reportAdjustment(context, "purchaseDate", `${reason}, so it's left empty`);
    return null;
  }
  return date;
};

export const readHouse = (context: RowContext): string => {
  const house = readText(context, "house");
  if (house === "") {
    context.adjustments.push(`House is missing, so it becomes “${UNKNOWN_HOUSE}”`);
    return UNKNOWN_HOUSE;
  }
  return house;
};

export const readNotes = (context: RowContext): string => {
  const notes = readText(context, "notesText");
  if (countCharacters(notes) > MAX_NOTE_LENGTH) {
    context.adjustments.push(`Notes are cut to ${formatNumber(MAX_NOTE_LENGTH)} characters`);
  }
  return truncateText(notes, MAX_NOTE_LENGTH);
};
