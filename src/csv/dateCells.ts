import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";

import { addLocalDays, type LocalDate, toLocalDate } from "@/lib/localDate";

export const DATE_ORDERS = ["dayFirst", "monthFirst"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** date-fns formats, in which one space stands for any separator. Two-digit years come first. */
const UNAMBIGUOUS_FORMATS = ["d MMMM yy", "d MMMM yyyy", "MMMM d yy", "MMMM d yyyy", "yyyyMMdd"];
const YEAR_FIRST_FORMATS = ["yyyy M d", "yyyy MMMM d"];
const FORMATS_BY_ORDER: Record<DateOrder, readonly string[]> = {
  dayFirst: ["d M yy", "d M yyyy", ...UNAMBIGUOUS_FORMATS],
  monthFirst: ["M d yy", "M d yyyy", ...UNAMBIGUOUS_FORMATS],
};

const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+/i;
const TIME_PATTERN = /[T\s]\d{1,2}:\d{2}.*$/;
const ORDINAL_PATTERN = /(\d)(?:st|nd|rd|th)\b/i;

/** A spreadsheet writes an unformatted date as a five-digit count of days since this date. */
const SPREADSHEET_EPOCH: LocalDate = "1899-12-30";

/** date-fns reads "yyyy" from fewer than four digits, so earlier years are rejected. */
const MIN_YEAR = 1900;

/** Returns the date in `cell`, or undefined if it is not a whole date in `order`. */
export const parseDateCell = (cell: string, order: DateOrder): LocalDate | undefined => {
  const text = cell
    .replace(WEEKDAY_PATTERN, "")
    .replace(TIME_PATTERN, "")
    .replace(ORDINAL_PATTERN, "$1")
    .replace(/[\s,./-]+/g, " ")
    .trim();
  if (/^\d{5}$/.test(text)) {
    return addLocalDays(SPREADSHEET_EPOCH, Number(text));
  }
  const formats = /^\d{4} /.test(text) ? YEAR_FIRST_FORMATS : FORMATS_BY_ORDER[order];
  for (const format of formats) {
    const date = parse(text, format, new Date());
    if (isValid(date) && date.getFullYear() >= MIN_YEAR) {
      return toLocalDate(date);
    }
  }
  return undefined;
};

/** The order that a column's cells establish, or a cell to ask the user about. */
export type DateOrderDetection = { order: DateOrder } | { order: null; ambiguousCell: string };

export const detectDateOrder = (cells: readonly string[]): DateOrderDetection => {
  const requiredOrders = new Set<DateOrder>();
  let ambiguousCell: string | undefined;
  for (const cell of new Set(cells)) {
    const dayFirstDate = parseDateCell(cell, "dayFirst");
    const monthFirstDate = parseDateCell(cell, "monthFirst");
    if (dayFirstDate === monthFirstDate) {
      continue;
    }
    if (dayFirstDate !== undefined && monthFirstDate !== undefined) {
      ambiguousCell ??= cell;
    } else {
      requiredOrders.add(dayFirstDate === undefined ? "monthFirst" : "dayFirst");
    }
  }
  if (requiredOrders.size !== 1 && ambiguousCell !== undefined) {
    return { order: null, ambiguousCell };
  }
  const [order = "monthFirst"] = requiredOrders;
  return { order };
};
