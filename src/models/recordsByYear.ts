import { type DateKey, getYearKey } from '../utils/dateKey';
import type { DayRecord } from './dayRecord';

/**
 * Day records partitioned by `YYYY`, each year sorted by date. A change replaces one year's array,
 * so its cost does not grow with the history.
 */
export type RecordsByYear = Record<string, DayRecord[]>;

export function compareByDate(left: { date: DateKey }, right: { date: DateKey }): number {
  if (left.date === right.date) return 0;
  return left.date < right.date ? -1 : 1;
}

/** Adds `records`, each replacing any record of the same date. Other years keep their identity. */
export function upsertRecords(
  recordsByYear: RecordsByYear,
  records: readonly DayRecord[],
): RecordsByYear {
  const changedYears = new Map<string, Map<DateKey, DayRecord>>();
  for (const record of records) {
    const year = getYearKey(record.date);
    const recordsByDate = changedYears.get(year) ?? indexRecordsByDate(recordsByYear[year] ?? []);
    changedYears.set(year, recordsByDate.set(record.date, record));
  }

  const result = { ...recordsByYear };
  for (const [year, recordsByDate] of changedYears) {
    result[year] = [...recordsByDate.values()].sort(compareByDate);
  }
  return result;
}

export function removeRecords(
  recordsByYear: RecordsByYear,
  dates: readonly DateKey[],
): RecordsByYear {
  const removedDates = new Set(dates);
  const result = { ...recordsByYear };
  for (const year of new Set(dates.map(getYearKey))) {
    result[year] = (recordsByYear[year] ?? []).filter((record) => !removedDates.has(record.date));
  }
  return result;
}

export function indexRecordsByDate(records: readonly DayRecord[]): Map<DateKey, DayRecord> {
  return new Map(records.map((record) => [record.date, record]));
}

export function findRecord(recordsByYear: RecordsByYear, date: DateKey): DayRecord | undefined {
  return recordsByYear[getYearKey(date)]?.find((record) => record.date === date);
}

/** Lists every record, oldest first. Objects enumerate integer keys in ascending order. */
export function listRecords(recordsByYear: RecordsByYear): DayRecord[] {
  return Object.values(recordsByYear).flat();
}

/** Lists the records from `startDate` to `endDate` inclusive, oldest first. */
export function listRecordsInRange(
  recordsByYear: RecordsByYear,
  startDate: DateKey,
  endDate: DateKey,
): DayRecord[] {
  return Object.entries(recordsByYear)
    .filter(([year]) => year >= getYearKey(startDate) && year <= getYearKey(endDate))
    .flatMap(([, records]) => records.filter(({ date }) => date >= startDate && date <= endDate));
}

export function countRecords(recordsByYear: RecordsByYear): number {
  return Object.values(recordsByYear).reduce((count, records) => count + records.length, 0);
}

export function findFirstRecordDate(recordsByYear: RecordsByYear): DateKey | undefined {
  return Object.values(recordsByYear).find((records) => records.length > 0)?.[0]?.date;
}
