import { differenceInMonths } from "date-fns/differenceInMonths";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import {
  countDaysBetween,
  getYear,
  type LocalDate,
  type LocalMonth,
  MONTHS_PER_YEAR,
} from "./localDate";
import { formatCount } from "./numberFormat";

/** Formats a `LocalDate` or a `LocalMonth` with a date-fns `pattern`, in US English. */
export const formatDate = (date: LocalDate, pattern: string): string =>
  format(parseISO(date), pattern);

/** Returns "Jan 9", with the year appended when it differs from the year of `today`. */
export const formatShortDate = (date: LocalDate, today: LocalDate): string =>
  formatDate(date, getYear(date) === getYear(today) ? "MMM d" : "MMM d, yyyy");

/** Returns "Monday, January 4", with the year appended when it differs from the year of `today`. */
export const formatLongDate = (date: LocalDate, today: LocalDate): string =>
  formatDate(date, getYear(date) === getYear(today) ? "EEEE, MMMM d" : "EEEE, MMMM d, yyyy");

/** Returns "January", with the year appended when it differs from the year of `today`. */
export const formatMonth = (month: LocalMonth, today: LocalDate): string =>
  formatDate(month, getYear(month) === getYear(today) ? "MMMM" : "MMMM yyyy");

/** Returns "Today", "45 days ago" or "4 months ago". A `date` after `today` is a short date. */
export const formatRelativeDate = (date: LocalDate, today: LocalDate): string => {
  const dayCount = countDaysBetween(date, today);
  if (dayCount < 0) {
    return formatShortDate(date, today);
  }
  if (dayCount <= 1) {
    return dayCount === 0 ? "Today" : "Yesterday";
  }
  const monthCount = differenceInMonths(parseISO(today), parseISO(date));
  if (monthCount < 2) {
    return `${formatCount(dayCount, "day")} ago`;
  }
  const yearCount = Math.floor(monthCount / MONTHS_PER_YEAR);
  return `${yearCount < 2 ? formatCount(monthCount, "month") : formatCount(yearCount, "year")} ago`;
};
