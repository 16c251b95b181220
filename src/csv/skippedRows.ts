import { MAX_NAME_LENGTH } from "@/domain/model/fragrance";
import { countCharacters, joinDetails } from "@/lib/text";

import type { ColumnMapping } from "./columnMapping";
import { countFilledCells, type CsvRow, type CsvTable, getCell } from "./csvTable";
import { matchHeader } from "./fields";
import { findForm, findStatus } from "./spellings";

const TOTAL_LABEL_PATTERN = /^(?:grand |sub)?(?:totals?|sum|average)\b/i;

/** A row of the file, with text for the user about it. */
export interface RowNotice {
  rowNumber: number;
  title: string;
  messages: string[];
}

export const buildSkipNotice = ({ rowNumber, cells }: CsvRow, reason: string): RowNotice => ({
  rowNumber,
  title: joinDetails(cells.filter((cell) => cell !== "")),
  messages: [reason],
});

/** Reports the rows at or above the header that could be fragrances. A one-cell row is a title. */
export const listSkippedHeadingRows = ({ leadingRows, header }: CsvTable): RowNotice[] => {
  const notices = leadingRows
    .filter((row) => countFilledCells(row.cells) > 1)
    .map((row) => buildSkipNotice(row, "Above the column names"));
  if (!header.cells.some((cell) => matchHeader(cell)?.field === "name")) {
    notices.push(
      buildSkipNotice(
        header,
        "Read as the column names. If it's a fragrance, add a row of column names above it",
      ),
    );
  }
  return notices;
};

/** Matches a status or a form such as "Wishlist" or "Decants". */
const isSectionHeading = (text: string): boolean =>
  findStatus(text) !== undefined || findForm(text.replace(/s$/i, "")) !== undefined;

/** Returns the message for a row that cannot be imported, or null. */
export const findSkipReason = (
  row: CsvRow,
  header: CsvRow,
  mapping: ColumnMapping,
): string | null => {
  const { cells } = row;
  const name = getCell(row, mapping.name);
  const house = getCell(row, mapping.house);
  if (countFilledCells(cells.slice(header.cells.length)) > 0) {
    return "Has more cells than there are columns. Put quotes around text that contains a separator";
  }
  if (header.cells.every((cell, columnIndex) => cell === cells[columnIndex])) {
    return "Repeats the column names";
  }
  if (name === "") {
    return "Has no name";
  }
  if (TOTAL_LABEL_PATTERN.test(name) && house === "") {
    return "Looks like a total, not a fragrance";
  }
  if (countFilledCells(cells) === 1 && isSectionHeading(name)) {
    return "Looks like a heading. To apply it to the rows below, add a Status or Form column";
  }
  if ([name, house].some((text) => countCharacters(text) > MAX_NAME_LENGTH)) {
    return `Name or house is over ${MAX_NAME_LENGTH} characters`;
  }
  return null;
};
