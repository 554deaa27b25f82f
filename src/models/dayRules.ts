import {
  type DateKey,
  type DateRange,
  getLaterDate,
  getMonthKey,
  getMonthRange,
  listDates,
  shiftDate,
} from '../utils/dateKey';
import type { DayChange } from './dayRecord';
import { canAddFreeze, isDateLocked } from './limits';
import { indexRecordsByDate, listRecordsInRange, type RecordsByYear } from './recordsByYear';

const RECENT_GAP_DAY_COUNT = 7;

export type DayRuleContext = { recordsByYear: RecordsByYear; today: DateKey; isPro: boolean };
export type FreezeViolation = 'freezes' | 'answeredPastDate';
export type DayViolation = FreezeViolation | 'history' | 'futureDate';

/** Freeze usage is derived from the frozen records, so any change away from frozen refunds it. */
export function findFreezeViolation(
  date: DateKey,
  { recordsByYear, today, isPro }: DayRuleContext,
): FreezeViolation | undefined {
  const { startDate, endDate } = getMonthRange(getMonthKey(date));
  const monthRecords = listRecordsInRange(recordsByYear, startDate, endDate);
  const existingRecord = monthRecords.find((record) => record.date === date);
  if (existingRecord?.state === 'frozen') return undefined;
  if (existingRecord && date < today) return 'answeredPastDate';

  const freezeCount = monthRecords.filter((record) => record.state === 'frozen').length;
  return canAddFreeze(freezeCount, isPro) ? undefined : 'freezes';
}

export function canFreezeDate(date: DateKey, context: DayRuleContext): boolean {
  return findFreezeViolation(date, context) === undefined;
}

export function findDateViolation(
  date: DateKey,
  { today, isPro }: DayRuleContext,
): DayViolation | undefined {
  if (date > today) return 'futureDate';
  return isDateLocked(date, today, isPro) ? 'history' : undefined;
}

export function findChangeViolation(
  { date, state }: DayChange,
  context: DayRuleContext,
): DayViolation | undefined {
  const freezeViolation = state === 'frozen' ? findFreezeViolation(date, context) : undefined;
  return findDateViolation(date, context) ?? freezeViolation;
}

/** Lists the dates from `startDate` to `endDate` inclusive that have no record, oldest first. */
export function findUnansweredDates(
  recordsByYear: RecordsByYear,
  startDate: DateKey,
  endDate: DateKey,
): DateKey[] {
  const recordsByDate = indexRecordsByDate(listRecordsInRange(recordsByYear, startDate, endDate));
  return listDates(startDate, endDate).filter((date) => !recordsByDate.has(date));
}

/** Finds the latest range of unanswered dates that ends in the week before `today`. */
export function findRecentGap(
  recordsByYear: RecordsByYear,
  today: DateKey,
  minDate: DateKey,
): DateRange | undefined {
  const searchStartDate = getLaterDate(minDate, shiftDate(today, -RECENT_GAP_DAY_COUNT));
  const endDate = findUnansweredDates(recordsByYear, searchStartDate, shiftDate(today, -1)).pop();
  if (!endDate) return undefined;
  const previousRecord = listRecordsInRange(recordsByYear, minDate, endDate).pop();
  return { startDate: previousRecord ? shiftDate(previousRecord.date, 1) : minDate, endDate };
}
