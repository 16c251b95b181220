import { type CsvTable, listColumnCells } from "./csvTable";
import { CSV_FIELDS, type CsvField, matchHeader } from "./fields";
import { findConcentration, findForm } from "./spellings";

/** The column index of each field that has one. */
export type ColumnMapping = Partial<Record<CsvField, number>>;

const isConcentrationColumn = (cells: readonly string[]): boolean =>
  cells.filter(findConcentration).length > cells.filter(findForm).length;

export const matchColumns = (table: CsvTable): ColumnMapping => {
  const matches = table.header.cells
    .flatMap((header, columnIndex) => {
      const match = matchHeader(header);
      return match === undefined ? [] : [{ ...match, columnIndex }];
    })
    .sort((left, right) => left.synonymIndex - right.synonymIndex);

  const mapping: ColumnMapping = {};
  for (const { field, columnIndex } of matches) {
    // A "Type" column holds forms in some files and concentrations in others.
    const isConcentration =
      field === "form" && isConcentrationColumn(listColumnCells(table, columnIndex));
    mapping[isConcentration ? "concentration" : field] ??= columnIndex;
  }
  return mapping;
};

/** Returns `mapping` with `columnIndex` assigned to `field` and to no other field. */
export const assignColumn = (
  mapping: ColumnMapping,
  field: CsvField,
  columnIndex: number | undefined,
): ColumnMapping => {
  const result: ColumnMapping = {};
  for (const otherField of CSV_FIELDS) {
    if (mapping[otherField] !== columnIndex) {
      result[otherField] = mapping[otherField];
    }
  }
  result[field] = columnIndex;
  return result;
};
