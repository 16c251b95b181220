import { type CsvTable, listColumnCells } from "./csvTable";
import { CSV_FIELDS, type CsvField, matchHeader } from "./fields";
import { findConcentration, findForm } from "./spellings";

/** The column index of each field that has one. */
export type ColumnMapping = Partial<Record<CsvField, number>>;

/** A "Type" column holds forms, concentrations, or something else such as scent families. */
const detectTypeField = (cells: readonly string[]): CsvField | undefined => {
  const formCount = cells.filter(findForm).length;
  if (cells.filter(findConcentration).length > formCount) {
    return "concentration";
  }
  return formCount > 0 ? "form" : undefined;
};

export const matchColumns = (table: CsvTable): ColumnMapping => {
  const matches = table.header.cells
    .flatMap((header, columnIndex) => {
      const match = matchHeader(header);
      return match === undefined ? [] : [{ ...match, columnIndex }];
    })
    .sort((left, right) => left.synonymIndex - right.synonymIndex);

  const mapping: ColumnMapping = {};
  for (const { field, columnIndex } of matches) {
    const targetField =
      field === "form" ? detectTypeField(listColumnCells(table, columnIndex)) : field;
    if (targetField !== undefined) {
      mapping[targetField] ??= columnIndex;
    }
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
