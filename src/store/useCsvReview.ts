import { useState } from "react";

import { assignColumn, matchColumns } from "@/csv/columnMapping";
import { type CsvTable, listColumnCells } from "@/csv/csvTable";
import { DATE_ORDERS, type DateOrder, parseDateCell } from "@/csv/dateCells";
import { CSV_FIELD_LABELS, CSV_FIELDS, type CsvField } from "@/csv/fields";
import { detectPurchaseDateOrder, type ImportPlan, planImport } from "@/csv/importPlan";
import type { RowNotice } from "@/csv/skippedRows";
import type { LocalDate } from "@/lib/localDate";

import { useDiary } from "./hooks";
import { useToday } from "./useToday";

export type { ImportPlan, RowNotice };

interface CsvColumn {
  columnIndex: number;
  header: string;
  /** The first non-empty cell. */
  sample: string | undefined;
}

export interface FieldMatch {
  field: CsvField;
  label: string;
  column: CsvColumn | undefined;
}

/** Asked when the purchase date column does not establish its day and month order. */
export interface DateOrderQuestion {
  ambiguousCell: string;
  readings: { order: DateOrder; date: LocalDate }[];
  selectedOrder: DateOrder | null;
}

export interface CsvReview {
  columns: CsvColumn[];
  fieldMatches: FieldMatch[];
  hasNameColumn: boolean;
  /** True when the file appears to list wears instead of fragrances. */
  hasSpraysColumn: boolean;
  dateOrderQuestion: DateOrderQuestion | null;
  /** Null until a column is matched to the name and any date order question is answered. */
  plan: ImportPlan | null;
  selectColumn: (field: CsvField, columnIndex: number | undefined) => void;
  selectDateOrder: (order: DateOrder) => void;
}

const listColumns = (table: CsvTable): CsvColumn[] =>
  table.header.cells.map((header, columnIndex) => ({
    columnIndex,
    header: header || `Column ${columnIndex + 1}`,
    sample: listColumnCells(table, columnIndex).find((cell) => cell !== ""),
  }));

const buildDateOrderQuestion = (
  ambiguousCell: string,
  selectedOrder: DateOrder | null,
): DateOrderQuestion => ({
  ambiguousCell,
  selectedOrder,
  readings: DATE_ORDERS.flatMap((order) => {
    const date = parseDateCell(ambiguousCell, order);
    return date === undefined ? [] : [{ order, date }];
  }),
});

/** Holds the user's choices about `table`, and plans its import into the current collection. */
export const useCsvReview = (table: CsvTable): CsvReview => {
  // A snapshot, so that confirming the import does not plan it again while the screen closes.
  const [fragrances] = useState(useDiary().fragrances);
  const today = useToday();
  const [mapping, setMapping] = useState(() => matchColumns(table));
  const [selectedOrder, setSelectedOrder] = useState<DateOrder | null>(null);

  const columns = listColumns(table);
  const detection = detectPurchaseDateOrder(table, mapping);
  const dateOrder = detection.order ?? selectedOrder;
  const hasNameColumn = mapping.name !== undefined;

  return {
    columns,
    fieldMatches: CSV_FIELDS.map((field) => ({
      field,
      label: CSV_FIELD_LABELS[field],
      column: columns.find((column) => column.columnIndex === mapping[field]),
    })),
    hasNameColumn,
    hasSpraysColumn: columns.some((column) => /^sprays\b/i.test(column.header)),
    dateOrderQuestion:
      detection.order === null
        ? buildDateOrderQuestion(detection.ambiguousCell, selectedOrder)
        : null,
    plan:
      hasNameColumn && dateOrder !== null
        ? planImport(table, fragrances, { mapping, dateOrder, today })
        : null,
    selectColumn: (field, columnIndex) => setMapping(assignColumn(mapping, field, columnIndex)),
    selectDateOrder: setSelectedOrder,
  };
};
