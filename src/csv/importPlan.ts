import {
  type Fragrance,
  type FragranceDetails,
  fragranceDetailsSchema,
} from "@/domain/model/fragrance";
import { createColorAllocator } from "@/domain/model/fragranceColor";
import { getNameAndHouseKey } from "@/domain/queries/fragranceHints";
import { countOccurrences } from "@/lib/collections";
import { detectDecimalSeparator } from "@/lib/decimal";
import type { LocalDate } from "@/lib/localDate";

import type { ColumnMapping } from "./columnMapping";
import { type CsvTable, getCell, listColumnCells } from "./csvTable";
import { type DateOrder, type DateOrderDetection, detectDateOrder } from "./dateCells";
import { parseRow, type RowFormat } from "./rowParser";
import {
  buildSkipNotice,
  findSkipReason,
  listSkippedHeadingRows,
  type RowNotice,
} from "./skippedRows";

const SIMILAR_ROW_MESSAGE = "Will be added beside the one you already have";

interface ImportOptions {
  mapping: ColumnMapping;
  dateOrder: DateOrder;
  today: LocalDate;
}

export interface PlannedFragrance {
  rowNumber: number;
  details: FragranceDetails;
  isArchived: boolean;
}

/** The outcome of an import, before anything is stored. */
export interface ImportPlan {
  addedFragrances: PlannedFragrance[];
  /** The rows of `addedFragrances` in which a value was replaced or left empty. */
  adjustedRows: RowNotice[];
  /** The rows of `addedFragrances` with the name and house of a stored fragrance. */
  similarRows: RowNotice[];
  existingRows: RowNotice[];
  skippedRows: RowNotice[];
}

const getIdentityKey = (details: Omit<FragranceDetails, "color">): string =>
  `${getNameAndHouseKey(details)}\n${details.concentration}\n${details.form}`;

const detectRowFormat = (table: CsvTable, options: ImportOptions): RowFormat => {
  const { price, sizeMl } = options.mapping;
  const sizeHeader = getCell(table.header, sizeMl);
  return {
    ...options,
    priceSeparator: detectDecimalSeparator(listColumnCells(table, price)),
    sizeSeparator: detectDecimalSeparator(listColumnCells(table, sizeMl)),
    sizeUnit: /oz|ounce/i.test(sizeHeader) && !/ml/i.test(sizeHeader) ? "oz" : "ml",
  };
};

export const detectPurchaseDateOrder = (
  table: CsvTable,
  mapping: ColumnMapping,
): DateOrderDetection => detectDateOrder(listColumnCells(table, mapping.purchaseDate));

export const planImport = (
  table: CsvTable,
  storedFragrances: readonly Fragrance[],
  options: ImportOptions,
): ImportPlan => {
  const format = detectRowFormat(table, options);
  const allocateColor = createColorAllocator(storedFragrances);
  // Each stored fragrance matches one row, so a second identical row is added.
  const unmatchedCounts = countOccurrences(storedFragrances.map(getIdentityKey));
  const storedNameKeys = new Set(storedFragrances.map(getNameAndHouseKey));
  const plan: ImportPlan = {
    addedFragrances: [],
    adjustedRows: [],
    similarRows: [],
    existingRows: [],
    skippedRows: listSkippedHeadingRows(table),
  };

  for (const row of table.rows) {
    const skipReason = findSkipReason(row, table.header, options.mapping);
    if (skipReason !== null) {
      plan.skippedRows.push(buildSkipNotice(row, skipReason));
      continue;
    }

    const { rowNumber } = row;
    const { values, color, isArchived, adjustments } = parseRow(row, format);
    const identityKey = getIdentityKey(values);
    const unmatchedCount = unmatchedCounts.get(identityKey) ?? 0;
    if (unmatchedCount > 0) {
      unmatchedCounts.set(identityKey, unmatchedCount - 1);
      plan.existingRows.push({ rowNumber, title: values.name, messages: [values.house] });
      continue;
    }

    const details = fragranceDetailsSchema.parse({ ...values, color: color ?? allocateColor() });
    plan.addedFragrances.push({ rowNumber, details, isArchived });
    if (storedNameKeys.has(getNameAndHouseKey(values))) {
      plan.similarRows.push({ rowNumber, title: details.name, messages: [SIMILAR_ROW_MESSAGE] });
    }
    if (adjustments.length > 0) {
      plan.adjustedRows.push({ rowNumber, title: details.name, messages: adjustments });
    }
  }
  return plan;
};
