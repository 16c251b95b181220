import { parsePrice, parseSizeMl, type SizeUnit } from "@/domain/input/amounts";
import {
  CONCENTRATION_LABELS,
  DEFAULT_FRAGRANCE_DETAILS as DEFAULTS,
  FORM_LABELS,
  type FragranceDetails,
  priceSchema,
  sizeMlSchema,
  STATUS_LABELS,
} from "@/domain/model/fragrance";
import type { FragranceColor } from "@/domain/model/fragranceColor";
import type { DecimalSeparator } from "@/lib/decimal";
import type { LocalDate } from "@/lib/localDate";

import {
  readAmount,
  readChoice,
  readHouse,
  readNotes,
  readPurchaseDate,
  readText,
  type RowContext,
} from "./cellReaders";
import type { ColumnMapping } from "./columnMapping";
import type { CsvRow } from "./csvTable";
import type { DateOrder } from "./dateCells";
import {
  findBoolean,
  findColor,
  findConcentration,
  findForm,
  findNamedPrice,
  findStatusOrBoolean,
  isEmptyValue,
} from "./spellings";

/** The conventions that are decided once per file. */
export interface RowFormat {
  mapping: ColumnMapping;
  dateOrder: DateOrder;
  priceSeparator: DecimalSeparator;
  sizeSeparator: DecimalSeparator;
  sizeUnit: SizeUnit;
  today: LocalDate;
}

interface ParsedRow {
  values: Omit<FragranceDetails, "color">;
  color: FragranceColor | undefined;
  isArchived: boolean;
  /** One message for the user per value that was changed or left empty. */
  adjustments: string[];
}

/** Without a concentration cell, a name such as "Cedar Dusk (Eau de Toilette)" supplies both. */
const readNameAndConcentration = (
  context: RowContext,
): Pick<FragranceDetails, "name" | "concentration"> => {
  const name = readText(context, "name");
  const [, baseName = name, suffix = ""] = /^(.+)\(([^()]+)\)$/.exec(name) ?? [];
  const suffixConcentration = findConcentration(suffix);
  if (suffixConcentration !== undefined && isEmptyValue(readText(context, "concentration"))) {
    return { name: baseName, concentration: suffixConcentration };
  }
  const defaultLabel = CONCENTRATION_LABELS[DEFAULTS.concentration];
  const concentration = readChoice(context, "concentration", findConcentration, defaultLabel);
  return { name, concentration: concentration ?? DEFAULTS.concentration };
};

export const parseRow = (row: CsvRow, format: RowFormat): ParsedRow => {
  const context: RowContext = { row, mapping: format.mapping, adjustments: [] };
  const status =
    readChoice(context, "status", findStatusOrBoolean, STATUS_LABELS[DEFAULTS.status]) ??
    DEFAULTS.status;
  const hasArchivedStatus = status === "archived";
  return {
    values: {
      ...readNameAndConcentration(context),
      house: readHouse(context),
      form: readChoice(context, "form", findForm, FORM_LABELS[DEFAULTS.form]) ?? DEFAULTS.form,
      status: hasArchivedStatus ? "owned" : status,
      sizeMl: readAmount(context, "sizeMl", sizeMlSchema, (cell) =>
        parseSizeMl(cell, format.sizeSeparator, format.sizeUnit),
      ),
      price: readAmount(
        context,
        "price",
        priceSchema,
        (cell) => findNamedPrice(cell) ?? parsePrice(cell, format.priceSeparator),
      ),
      purchaseDate: readPurchaseDate(context, format.dateOrder, format.today),
      favorite: readChoice(context, "favorite", findBoolean, "No") ?? false,
      notesText: readNotes(context),
    },
    color: readChoice(context, "color", findColor, "an automatic color"),
    isArchived: readChoice(context, "archived", findBoolean, "No") ?? hasArchivedStatus,
    adjustments: context.adjustments,
  };
};
