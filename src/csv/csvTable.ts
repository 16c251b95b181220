import Papa from "papaparse";

import { formatNumber } from "@/lib/numberFormat";
import { normalizeNewlines } from "@/lib/text";

import { CsvFileError } from "./csvFileError";
import { matchHeader } from "./fields";
import { unescapeFormula } from "./formulaEscaping";

const MAX_ROW_COUNT = 20_000;
const DELIMITERS = [",", ";", "\t", "|"];

/** The header is searched for in this many leading rows. */
const HEADER_SEARCH_ROW_COUNT = 30;

export interface CsvRow {
  /** The 1-based number that a spreadsheet shows. */
  rowNumber: number;
  cells: string[];
}

/** The non-empty rows of a file, with trimmed cells. */
export interface CsvTable {
  /** The rows above the header, usually a title. */
  leadingRows: CsvRow[];
  header: CsvRow;
  rows: CsvRow[];
}

interface HeaderCandidate {
  delimiter: string;
  rowNumber: number;
  knownHeaderCount: number;
  filledCellCount: number;
}

export const countFilledCells = (cells: readonly string[]): number =>
  cells.filter((cell) => cell.trim() !== "").length;

/** One match among other cells counts as none, because values such as "Designer" match too. */
const countKnownHeaders = (cells: readonly string[]): number => {
  const matchCount = cells.filter((cell) => matchHeader(cell) !== undefined).length;
  return matchCount === 1 && countFilledCells(cells) > 1 ? 0 : matchCount;
};

/**
 * Returns the delimiter and row with the most known headers, or else with the most filled cells.
 * Papa's own delimiter detection fails when a title precedes the header.
 */
const locateHeader = (text: string): HeaderCandidate | undefined =>
  DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }).data.map(
      (cells, rowIndex) => ({
        delimiter,
        rowNumber: rowIndex + 1,
        knownHeaderCount: countKnownHeaders(cells),
        filledCellCount: countFilledCells(cells),
      }),
    ),
  ).sort(
    (left, right) =>
      right.knownHeaderCount - left.knownHeaderCount ||
      right.filledCellCount - left.filledCellCount,
  )[0];

/** Papa recognizes a quoted cell only when the quote is its first character. */
const removeSpacesBeforeQuotedCells = (text: string, delimiter: string): string => {
  const boundary = `[${delimiter}\\n]`;
  return text.replace(
    new RegExp(`(^|${boundary}) *((?:"[^"]*")+) *(?=${boundary}|$)`, "g"),
    "$1$2",
  );
};

const parseRows = (text: string, delimiter: string): CsvRow[] => {
  const { data, errors } = Papa.parse<string[]>(removeSpacesBeforeQuotedCells(text, delimiter), {
    delimiter,
  });
  // An unbalanced quote merges all later rows into one cell, so the file is rejected.
  const [error] = errors;
  if (error !== undefined) {
    const rowNumber = (error.row ?? 0) + 1;
    throw new CsvFileError(
      `${error.code} in row ${rowNumber}`,
      `Row ${rowNumber} has a quotation mark out of place. Fix it, then save the file again.`,
    );
  }
  return data
    .map((cells, rowIndex) => ({
      rowNumber: rowIndex + 1,
      cells: cells.map((cell) => unescapeFormula(cell.trim()).trim()),
    }))
    .filter((row) => countFilledCells(row.cells) > 0);
};

/** Throws `CsvFileError` if `fileText` has no rows, too many rows or malformed quotes. */
export const parseCsvTable = (fileText: string): CsvTable => {
  const text = normalizeNewlines(fileText);
  const { delimiter = ",", rowNumber: headerRowNumber = 1 } = locateHeader(text) ?? {};
  const allRows = parseRows(text, delimiter);
  const header = allRows.find((row) => row.rowNumber === headerRowNumber);
  const rows = allRows.filter((row) => row.rowNumber > headerRowNumber);
  if (header === undefined || rows.length === 0) {
    throw new CsvFileError(
      "File has 0 rows below its header",
      "This file has no fragrances. It needs a row of column names, then one row for each fragrance.",
    );
  }
  if (rows.length > MAX_ROW_COUNT) {
    throw new CsvFileError(
      `File has ${rows.length} rows; expected at most ${MAX_ROW_COUNT}`,
      `This file has more than ${formatNumber(MAX_ROW_COUNT)} rows. Split it and import each part.`,
    );
  }
  return { leadingRows: allRows.filter((row) => row.rowNumber < headerRowNumber), header, rows };
};

/** Returns an empty string for an undefined `columnIndex` or a short row. */
export const getCell = (row: CsvRow, columnIndex: number | undefined): string =>
  columnIndex === undefined ? "" : (row.cells[columnIndex] ?? "");

export const listColumnCells = (table: CsvTable, columnIndex: number | undefined): string[] =>
  table.rows.map((row) => getCell(row, columnIndex));
