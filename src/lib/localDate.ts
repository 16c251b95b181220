import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { parseISO } from "date-fns/parseISO";

/** A calendar date without a time zone, as `YYYY-MM-DD`. Values compare correctly as strings. */
export type LocalDate = string;

/** A calendar month, as `YYYY-MM`. Values compare correctly as strings. */
export type LocalMonth = string;

/** An inclusive range of dates. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

const padNumber = (value: number, digitCount: number): string =>
  String(value).padStart(digitCount, "0");

/** `monthNumber` is 1 for January. */
export const buildLocalMonth = (year: number, monthNumber: number): LocalMonth =>
  `${padNumber(year, 4)}-${padNumber(monthNumber, 2)}`;

const buildLocalDate = (month: LocalMonth, dayNumber: number): LocalDate =>
  `${month}-${padNumber(dayNumber, 2)}`;

/** Returns the date of `instant` in the device's time zone. */
export const toLocalDate = (instant: Date): LocalDate =>
  buildLocalDate(buildLocalMonth(instant.getFullYear(), instant.getMonth() + 1), instant.getDate());

export const getYear = (date: LocalDate): number => Number(date.slice(0, 4));

export const getMonth = (date: LocalDate): LocalMonth => date.slice(0, 7);

export const getDayNumber = (date: LocalDate): number => Number(date.slice(8));

export const getLaterDate = (left: LocalDate, right: LocalDate): LocalDate =>
  left > right ? left : right;

export const addLocalDays = (date: LocalDate, dayCount: number): LocalDate =>
  toLocalDate(addDays(parseISO(date), dayCount));

export const addLocalMonths = (month: LocalMonth, monthCount: number): LocalMonth =>
  getMonth(toLocalDate(addMonths(parseISO(month), monthCount)));

export const countDaysBetween = (start: LocalDate, end: LocalDate): number =>
  differenceInCalendarDays(parseISO(end), parseISO(start));

export const getMonthRange = (month: LocalMonth): DateRange => ({
  start: buildLocalDate(month, 1),
  end: buildLocalDate(month, getDaysInMonth(parseISO(month))),
});

export const getYearRange = (year: number): DateRange => ({
  start: `${year}-01-01`,
  end: `${year}-12-31`,
});

/** Returns the range of `dayCount` days whose last day is `end`. */
export const getTrailingRange = (end: LocalDate, dayCount: number): DateRange => ({
  start: addLocalDays(end, 1 - dayCount),
  end,
});

export const listDates = ({ start, end }: DateRange): LocalDate[] =>
  Array.from({ length: countDaysBetween(start, end) + 1 }, (_, offset) =>
    addLocalDays(start, offset),
  );

/**
 * Returns the whole weeks that cover `month`, including days of the adjacent months.
 * `firstWeekday` is 0 for Sunday.
 */
export const listCalendarWeeks = (month: LocalMonth, firstWeekday: number): LocalDate[][] => {
  const { start, end } = getMonthRange(month);
  const leadingDayCount = (parseISO(start).getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weeks: LocalDate[][] = [];
  let weekStart = addLocalDays(start, -leadingDayCount);
  while (weekStart <= end) {
    weeks.push(listDates({ start: weekStart, end: addLocalDays(weekStart, DAYS_PER_WEEK - 1) }));
    weekStart = addLocalDays(weekStart, DAYS_PER_WEEK);
  }
  return weeks;
};
