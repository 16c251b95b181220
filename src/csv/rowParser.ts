import type { z } from "zod";

import { parsePrice, parseSizeMl, roundAmount, type SizeUnit } from "@/domain/input/amounts";
import { MAX_NOTE_LENGTH, noteSchema } from "@/domain/model/fieldSchemas";
import { type FragranceDetails, priceSchema, sizeMlSchema } from "@/domain/model/fragrance";
import type { FragranceColor } from "@/domain/model/fragranceColor";
import type { DecimalSeparator, ParsedDecimal } from "@/lib/decimal";
import type { LocalDate } from "@/lib/localDate";
import { formatNumber } from "@/lib/numberFormat";

import type { ColumnMapping } from "./columnMapping";
import { type CsvRow, getCell } from "./csvTable";
import { type DateOrder, parseDateCell } from "./dateCells";
import { CSV_FIELD_LABELS, type CsvField } from "./fields";
import {
  findBoolean,
  findColor,
  findConcentration,
  findForm,
  findStatus,
  isEmptyValue,
} from "./spellings";

const UNKNOWN_HOUSE = "Unknown";

/** Smaller differences are floating-point error from a spreadsheet, and are not reported. */
const ROUNDING_TOLERANCE = 1e-6;

/** The conventions that are decided once per file. */
export interface RowFormat {
  mapping: ColumnMapping;
  dateOrder: DateOrder;
  decimalSeparator: DecimalSeparator | undefined;
  sizeUnit: SizeUnit;
  today: LocalDate;
}

interface ParsedRow {
  values: Omit<FragranceDetails, "color">;
  color: FragranceColor | undefined;
  isArchived: boolean;
  /** One message for the user per value that was replaced or left empty. */
  adjustments: string[];
}

/** One row as it is being read. The read functions append to `adjustments`. */
interface RowContext extends CsvRow, RowFormat {
  adjustments: string[];
}

const readCell = (row: RowContext, field: CsvField): string => getCell(row, row.mapping[field]);

const reportAdjustment = (row: RowContext, field: CsvField, explanation: string): void => {
  row.adjustments.push(`${CSV_FIELD_LABELS[field]} “${readCell(row, field)}” ${explanation}`);
};

/** Returns undefined for an empty or unknown value. `fallbackLabel` names the caller's default. */
const readChoice = <Value>(
  row: RowContext,
  field: CsvField,
  findValue: (cell: string) => Value | undefined,
  fallbackLabel: string,
): Value | undefined => {
  const cell = readCell(row, field);
  if (isEmptyValue(cell)) {
    return undefined;
  }
  const value = findValue(cell);
  if (value === undefined) {
    reportAdjustment(row, field, `becomes ${fallbackLabel}`);
  }
  return value;
};

const AMOUNT_FAILURE_REASONS = {
  invalid: "isn't a number",
  ambiguous: "could be thousands or decimals",
};

const readAmount = (
  row: RowContext,
  field: CsvField,
  schema: z.ZodNumber,
  parseAmount: (cell: string) => ParsedDecimal,
): number | null => {
  const cell = readCell(row, field);
  if (isEmptyValue(cell)) {
    return null;
  }
  const amount = parseAmount(cell);
  if (typeof amount === "string") {
    reportAdjustment(row, field, `${AMOUNT_FAILURE_REASONS[amount]}, so it's left empty`);
    return null;
  }
  if (!schema.safeParse(amount).success) {
    const range = `${formatNumber(schema.minValue ?? 0)} to ${formatNumber(schema.maxValue ?? 0)}`;
    reportAdjustment(row, field, `is outside ${range}, so it's left empty`);
    return null;
  }
  const roundedAmount = roundAmount(amount);
  if (Math.abs(roundedAmount - amount) > ROUNDING_TOLERANCE) {
    reportAdjustment(row, field, `is rounded to ${roundedAmount}`);
  }
  return roundedAmount;
};

const readPurchaseDate = (row: RowContext): LocalDate | null => {
  const cell = readCell(row, "purchaseDate");
  if (isEmptyValue(cell)) {
    return null;
  }
  const date = parseDateCell(cell, row.dateOrder);
  if (date === undefined || date > row.today) {
    const reason = date === undefined ? "isn't a full date" : "is in the future";
    reportAdjustment(row, "purchaseDate", `${reason}, so it's left empty`);
    return null;
  }
  return date;
};

/** Without a concentration cell, a name such as "Cedar Dusk (Eau de Toilette)" supplies both. */
const readNameAndConcentration = (
  row: RowContext,
): Pick<FragranceDetails, "name" | "concentration"> => {
  const name = readCell(row, "name");
  if (!isEmptyValue(readCell(row, "concentration"))) {
    return {
      name,
      concentration: readChoice(row, "concentration", findConcentration, "Other") ?? "other",
    };
  }
  const [, baseName = name, suffix = ""] = /^(.+)\(([^()]+)\)$/.exec(name) ?? [];
  const concentration = findConcentration(suffix);
  return concentration === undefined
    ? { name, concentration: "other" }
    : { name: baseName, concentration };
};

const readHouse = (row: RowContext): string => {
  const house = readCell(row, "house");
  if (house === "") {
    row.adjustments.push(`House is missing, so it becomes “${UNKNOWN_HOUSE}”`);
    return UNKNOWN_HOUSE;
  }
  return house;
};

const readNotes = (row: RowContext): string => {
  const notes = readCell(row, "notesText");
  if (!noteSchema.safeParse(notes).success) {
    row.adjustments.push(
      `Notes are over ${formatNumber(MAX_NOTE_LENGTH)} characters, so they're left empty`,
    );
    return "";
  }
  return notes;
};

export const parseRow = (csvRow: CsvRow, format: RowFormat): ParsedRow => {
  const { decimalSeparator, sizeUnit } = format;
  const row: RowContext = { ...csvRow, ...format, adjustments: [] };
  const status = readChoice(row, "status", findStatus, "Owned") ?? "owned";
  return {
    values: {
      ...readNameAndConcentration(row),
      house: readHouse(row),
      form: readChoice(row, "form", findForm, "Full bottle") ?? "full_bottle",
      status: status === "archived" ? "owned" : status,
      sizeMl: readAmount(row, "sizeMl", sizeMlSchema, (cell) =>
        parseSizeMl(cell, decimalSeparator, sizeUnit),
      ),
      price: readAmount(row, "price", priceSchema, (cell) => parsePrice(cell, decimalSeparator)),
      purchaseDate: readPurchaseDate(row),
      favorite: readChoice(row, "favorite", findBoolean, "No") ?? false,
      notesText: readNotes(row),
    },
    color: readChoice(row, "color", findColor, "an automatic color"),
    isArchived: readChoice(row, "archived", findBoolean, "No") ?? status === "archived",
    adjustments: row.adjustments,
  };
};
