import { type DateKey, getLastDateOfMonth, getMonthKey, listDates } from '../utils/dateKey';
import type { DayChange } from './dayRecord';
import { canAddFreeze, isDateLocked } from './limits';
import { indexRecordsByDate, listRecordsInRange, type RecordsByYear } from './recordsByYear';

export type DayRuleContext = { recordsByYear: RecordsByYear; today: DateKey; isPro: boolean };
export type FreezeViolation = 'freezes' | 'answeredPastDate';
export type DayViolation = FreezeViolation | 'history' | 'futureDate';

/** Freeze usage is derived from the frozen records, so any change away from frozen refunds it. */
export function findFreezeViolation(
  date: DateKey,
  { recordsByYear, today, isPro }: DayRuleContext,
): FreezeViolation | undefined {
  const month = getMonthKey(date);
  const monthRecords = listRecordsInRange(recordsByYear, `${month}-01`, getLastDateOfMonth(month));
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
