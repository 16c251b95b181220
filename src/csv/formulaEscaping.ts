/**
 * Matches text that a spreadsheet would run as a formula. Export prefixes it with an apostrophe.
 * Text that already has such apostrophes matches too, so that removing one always restores it.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export const unescapeFormula = (cell: string): string =>
  cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
