import {
  getMonthKey,
  getWeekday,
  getYearKey,
  listMonths,
  listWeekdays,
  type MonthKey,
} from '../utils/dateKey';
import { type DatedState, isNoSpendDay } from './dayRecord';

/** `matchCount` of `answeredCount` days matched: no-spend days in a trend, spent days by weekday. */
export type Bucket<TKey> = { key: TKey; matchCount: number; answeredCount: number };

export type Comparison<TKey> =
  | { outcome: 'insufficientData' | 'tie' }
  | { outcome: 'maximum'; bucket: Bucket<TKey>; hasHigherExcludedBucket: boolean };

function countByKey<TKey>(
  keys: readonly TKey[],
  records: readonly DatedState[],
  getKey: (date: string) => TKey,
  isMatch: (record: DatedState) => boolean,
): Bucket<TKey>[] {
  const buckets = new Map(keys.map((key) => [key, { key, matchCount: 0, answeredCount: 0 }]));
  for (const record of records) {
    const bucket = buckets.get(getKey(record.date));
    if (!bucket) continue;
    bucket.answeredCount += 1;
    if (isMatch(record)) bucket.matchCount += 1;
  }
  return [...buckets.values()];
}

/** Has one bucket per month from the first record to the last, empty months included. */
export function calculateMonthlyTrend(sortedRecords: readonly DatedState[]): Bucket<MonthKey>[] {
  const first = sortedRecords[0];
  const last = sortedRecords[sortedRecords.length - 1];
  if (!first || !last) return [];
  const months = listMonths(getMonthKey(first.date), getMonthKey(last.date));
  return countByKey(months, sortedRecords, getMonthKey, isNoSpendDay);
}

export function calculateYearlyTrend(monthlyTrend: readonly Bucket<MonthKey>[]): Bucket<string>[] {
  const buckets = new Map<string, Bucket<string>>();
  for (const month of monthlyTrend) {
    const key = getYearKey(month.key);
    const bucket = buckets.get(key) ?? { key, matchCount: 0, answeredCount: 0 };
    bucket.matchCount += month.matchCount;
    bucket.answeredCount += month.answeredCount;
    buckets.set(key, bucket);
  }
  return [...buckets.values()];
}

export function calculateWeekdayPattern(
  records: readonly DatedState[],
  firstWeekday: number,
): Bucket<number>[] {
  return countByKey(
    listWeekdays(firstWeekday),
    records,
    getWeekday,
    ({ state }) => state === 'spent',
  );
}

export function getBucketRate({ matchCount, answeredCount }: Bucket<unknown>): number {
  return answeredCount === 0 ? 0 : matchCount / answeredCount;
}

/** Finds the single highest rate among the buckets with at least `minAnsweredCount` days. */
export function compareBuckets<TKey>(
  buckets: readonly Bucket<TKey>[],
  minAnsweredCount: number,
): Comparison<TKey> {
  const [first, second] = buckets
    .filter((bucket) => bucket.answeredCount >= minAnsweredCount)
    .sort((left, right) => getBucketRate(right) - getBucketRate(left));
  if (!first || !second) return { outcome: 'insufficientData' };
  if (getBucketRate(first) === getBucketRate(second)) return { outcome: 'tie' };

  const hasHigherExcludedBucket = buckets.some(
    (bucket) => bucket !== first && getBucketRate(bucket) >= getBucketRate(first),
  );
  return { outcome: 'maximum', bucket: first, hasHigherExcludedBucket };
}
