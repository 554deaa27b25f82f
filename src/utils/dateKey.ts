import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { DAY_MS } from './duration';

/** A calendar date without a time zone, as `YYYY-MM-DD`. String order is date order. */
export type DateKey = string;

/** A calendar month as `YYYY-MM`. */
export type MonthKey = string;

/** Both dates are inclusive. */
export type DateRange = { startDate: DateKey; endDate: DateKey };

export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
const EPOCH_WEEKDAY = 4;

function toDateKey(date: Date): DateKey {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the days since 1970-01-01. It allocates no Date, so it suits loops over the history. */
export function toDayIndex(date: DateKey): number {
  // A date without a time parses as midnight UTC.
  return Date.parse(date) / DAY_MS;
}

export function countDaysBetween(startDate: DateKey, endDate: DateKey): number {
  return toDayIndex(endDate) - toDayIndex(startDate);
}

export function getEarlierDate(left: DateKey, right: DateKey): DateKey {
  return left < right ? left : right;
}

export function getLaterDate(left: DateKey, right: DateKey): DateKey {
  return left > right ? left : right;
}

export function shiftDate(date: DateKey, dayCount: number): DateKey {
  return toDateKey(addDays(parseISO(date), dayCount));
}

export function shiftDateByYears(date: DateKey, yearCount: number): DateKey {
  return toDateKey(addYears(parseISO(date), yearCount));
}

export function shiftMonth(month: MonthKey, monthCount: number): MonthKey {
  return getMonthKey(toDateKey(addMonths(parseISO(month), monthCount)));
}

export function getDayOfMonth(date: DateKey): number {
  return Number(date.slice(8));
}

export function getMonthKey(date: DateKey): MonthKey {
  return date.slice(0, 7);
}

export function getYearKey(dateOrMonth: DateKey | MonthKey): string {
  return dateOrMonth.slice(0, 4);
}

export function getMonthRange(month: MonthKey): DateRange {
  return { startDate: `${month}-01`, endDate: toDateKey(lastDayOfMonth(parseISO(month))) };
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: DateKey): number {
  const remainder = (toDayIndex(date) + EPOCH_WEEKDAY) % DAYS_PER_WEEK;
  return (remainder + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

export function listWeekdays(firstWeekday: number): number[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );
}

/** Lists `startDate` to `endDate` inclusive; empty when `endDate` precedes `startDate`. */
export function listDates(startDate: DateKey, endDate: DateKey): DateKey[] {
  if (endDate < startDate) return [];
  return eachDayOfInterval({ start: parseISO(startDate), end: parseISO(endDate) }).map(toDateKey);
}

export function listMonths(startMonth: MonthKey, endMonth: MonthKey): MonthKey[] {
  const interval = { start: parseISO(startMonth), end: parseISO(endMonth) };
  return eachMonthOfInterval(interval).map((date) => lightFormat(date, 'yyyy-MM'));
}

/** Splits `month` into rows of seven. Positions outside the month are `undefined`. */
export function listMonthWeeks(month: MonthKey, firstWeekday: number): (DateKey | undefined)[][] {
  const { startDate, endDate } = getMonthRange(month);
  const dates = listDates(startDate, endDate);
  const offset = listWeekdays(firstWeekday).indexOf(getWeekday(startDate));
  const weekCount = Math.ceil((offset + dates.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_, index) => dates[weekIndex * DAYS_PER_WEEK + index - offset],
    ),
  );
}
