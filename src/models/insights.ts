import { type DateKey, type DateRange, getMonthKey, shiftDate, shiftMonth } from '../utils/dateKey';
import { toTimestamp } from '../utils/zonedTime';
import { sumAmounts } from './amount';
import { countNoSpendDays, type DayRecord } from './dayRecord';
import { findFirstRecordDate, listRecordsInRange, type RecordsByYear } from './recordsByYear';
import { countLetGoItems, sumLetGoPrices, type WaitItem } from './waitItem';

export type InsightPeriod = '30days' | '90days' | '12months' | 'allTime';

export type History = {
  recordsByYear: RecordsByYear;
  waitItems: readonly WaitItem[];
  today: DateKey;
  timeZone: string;
};
export type Savings = { savedAmount: number; letGoAmount: number; totalAmount: number };

export type PeriodSummary = {
  range: DateRange;
  records: DayRecord[];
  noSpendDayCount: number;
  noSpendRate: number | null;
  previousNoSpendRate: number | null;
  savings: Savings;
  letGoItemCount: number;
  /** The total of the amounts on spent days. Essentials are excluded. */
  spentAmount: number;
};

/** Returns (kept + essentials) / answered days, or null when there are no records. */
export function calculateNoSpendRate(records: readonly Pick<DayRecord, 'state'>[]): number | null {
  return records.length === 0 ? null : countNoSpendDays(records) / records.length;
}

export function calculateSavings(
  records: readonly Pick<DayRecord, 'savedAmount'>[],
  waitItems: readonly Pick<WaitItem, 'status' | 'price'>[],
): Savings {
  const savedAmount = sumAmounts(records.map((record) => record.savedAmount));
  const letGoAmount = sumLetGoPrices(waitItems);
  return { savedAmount, letGoAmount, totalAmount: sumAmounts([savedAmount, letGoAmount]) };
}

/** An item belongs to the local date of its `resolvedAt`. */
export function filterItemsResolvedIn(
  { waitItems, timeZone }: History,
  range: DateRange,
): WaitItem[] {
  const startsAt = toTimestamp({ date: range.startDate, time: '00:00' }, timeZone);
  const endsAt = toTimestamp({ date: shiftDate(range.endDate, 1), time: '00:00' }, timeZone);
  return waitItems.filter(
    ({ resolvedAt }) => resolvedAt !== undefined && resolvedAt >= startsAt && resolvedAt < endsAt,
  );
}

/** Twelve months are the month of `endDate` and the eleven before it. */
function getBoundedRange(period: Exclude<InsightPeriod, 'allTime'>, endDate: DateKey): DateRange {
  if (period === '12months')
    return { startDate: `${shiftMonth(getMonthKey(endDate), -11)}-01`, endDate };
  return { startDate: shiftDate(endDate, period === '30days' ? -29 : -89), endDate };
}

export function summarizePeriod(period: InsightPeriod, history: History): PeriodSummary {
  const { recordsByYear, today } = history;
  const isAllTime = period === 'allTime';
  const listRecordsIn = ({ startDate, endDate }: DateRange): DayRecord[] =>
    listRecordsInRange(recordsByYear, startDate, endDate);

  const range = isAllTime
    ? { startDate: findFirstRecordDate(recordsByYear) ?? today, endDate: today }
    : getBoundedRange(period, today);
  const records = listRecordsIn(range);
  const previousRecords = isAllTime
    ? []
    : listRecordsIn(getBoundedRange(period, shiftDate(range.startDate, -1)));
  const waitItems = isAllTime ? history.waitItems : filterItemsResolvedIn(history, range);
  const spentRecords = records.filter((record) => record.state === 'spent');
  return {
    range,
    records,
    noSpendDayCount: countNoSpendDays(records),
    noSpendRate: calculateNoSpendRate(records),
    previousNoSpendRate: calculateNoSpendRate(previousRecords),
    savings: calculateSavings(records, waitItems),
    letGoItemCount: countLetGoItems(waitItems),
    spentAmount: sumAmounts(spentRecords.map((record) => record.amount)),
  };
}
