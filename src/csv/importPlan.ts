import {
  type Fragrance,
  type FragranceDetails,
  fragranceDetailsSchema,
  MAX_NAME_LENGTH,
} from "@/domain/model/fragrance";
import { createColorAllocator } from "@/domain/model/fragranceColor";
import { getNameAndHouseKey } from "@/domain/queries/fragranceHints";
import { countOccurrences } from "@/lib/collections";
import { detectDecimalSeparator } from "@/lib/decimal";
import type { LocalDate } from "@/lib/localDate";
import { joinDetails } from "@/lib/text";

import type { ColumnMapping } from "./columnMapping";
import {
  countFilledCells,
  countKnownHeaders,
  type CsvRow,
  type CsvTable,
  listColumnCells,
} from "./csvTable";
import type { DateOrder } from "./dateCells";
import { parseRow, type RowFormat } from "./rowParser";

export interface ImportOptions {
  mapping: ColumnMapping;
  dateOrder: DateOrder;
  today: LocalDate;
}

export interface PlannedFragrance {
  rowNumber: number;
  details: FragranceDetails;
  isArchived: boolean;
}

/** A row of the file, with text for the user about it. */
export interface RowNotice {
  rowNumber: number;
  title: string;
  messages: string[];
}

/** The outcome of an import, before anything is stored. */
export interface ImportPlan {
  addedFragrances: PlannedFragrance[];
  /** The rows of `addedFragrances` in which a value was replaced or left empty. */
  adjustedRows: RowNotice[];
  existingRows: RowNotice[];
  skippedRows: RowNotice[];
}

const rowDetailsSchema = fragranceDetailsSchema.omit({ color: true });

const getIdentityKey = (details: Omit<FragranceDetails, "color">): string =>
  `${getNameAndHouseKey(details)}\n${details.concentration}\n${details.form}`;

const detectRowFormat = (table: CsvTable, options: ImportOptions): RowFormat => {
  const { price, sizeMl } = options.mapping;
  const sizeHeader = sizeMl === undefined ? "" : (table.header.cells[sizeMl] ?? "");
  return {
    ...options,
    decimalSeparator:
      detectDecimalSeparator(listColumnCells(table, price)) ??
      detectDecimalSeparator(listColumnCells(table, sizeMl)),
    sizeUnit: /oz|ounce/i.test(sizeHeader) && !/ml/i.test(sizeHeader) ? "oz" : "ml",
  };
};

const buildSkipNotice = ({ rowNumber, cells }: CsvRow, reason: string): RowNotice => ({
  rowNumber,
  title: joinDetails(cells.filter((cell) => cell !== "")),
  messages: [reason],
});

/** Reports the rows at or above the header that could be fragrances. A one-cell row is a title. */
const listSkippedHeadingRows = ({ leadingRows, header }: CsvTable): RowNotice[] => [
  ...leadingRows
    .filter((row) => countFilledCells(row.cells) > 1)
    .map((row) => buildSkipNotice(row, "Above the column names")),
  ...(countKnownHeaders(header.cells) === 0
    ? [buildSkipNotice(header, "Read as the column names")]
    : []),
];

const findLayoutProblem = ({ cells }: CsvRow, header: CsvRow): string | null => {
  if (countFilledCells(cells.slice(header.cells.length)) > 0) {
    return "Has more cells than there are columns. Put quotes around text that contains a separator";
  }
  const isRepeatedHeader = header.cells.every((cell, columnIndex) => cell === cells[columnIndex]);
  return isRepeatedHeader ? "Repeats the column names" : null;
};

export const planImport = (
  table: CsvTable,
  storedFragrances: readonly Fragrance[],
  options: ImportOptions,
): ImportPlan => {
  const format = detectRowFormat(table, options);
  const allocateColor = createColorAllocator(storedFragrances);
  // Each stored fragrance matches one row, so a second identical row is added.
  const unmatchedCounts = countOccurrences(storedFragrances.map(getIdentityKey));
  const plan: ImportPlan = {
    addedFragrances: [],
    adjustedRows: [],
    existingRows: [],
    skippedRows: listSkippedHeadingRows(table),
  };

  for (const row of table.rows) {
    const { rowNumber } = row;
    const { details: rawDetails, color, isArchived, adjustments } = parseRow(row.cells, format);
    const layoutProblem = findLayoutProblem(row, table.header);
    const details = rowDetailsSchema.safeParse(rawDetails).data;
    if (layoutProblem !== null || details === undefined) {
      // parseRow makes every field valid except the name and the house.
      const nameProblem =
        rawDetails.name === ""
          ? "Has no name"
          : `Name or house is over ${MAX_NAME_LENGTH} characters`;
      plan.skippedRows.push(buildSkipNotice(row, layoutProblem ?? nameProblem));
      continue;
    }
    const identityKey = getIdentityKey(details);
    const unmatchedCount = unmatchedCounts.get(identityKey) ?? 0;
    if (unmatchedCount > 0) {
      unmatchedCounts.set(identityKey, unmatchedCount - 1);
      plan.existingRows.push({ rowNumber, title: details.name, messages: [details.house] });
      continue;
    }
    plan.addedFragrances.push({
      rowNumber,
      details: { ...details, color: color ?? allocateColor() },
      isArchived,
    });
    if (adjustments.length > 0) {
      plan.adjustedRows.push({ rowNumber, title: details.name, messages: adjustments });
    }
  }
  return plan;
};
