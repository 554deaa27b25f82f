import type { CategoryShare } from '../../../models/categorySplit';
import type { PeriodSummary } from '../../../models/insights';
import { getLongestDayCount, type Streak } from '../../../models/streak';
import { type Bucket, compareBuckets } from '../../../models/trends';
import { formatCount } from '../../../utils/formatCount';

const MIN_TREND_DAY_COUNT = 7;
const MIN_WEEKDAY_DAY_COUNT = 3;
const MIN_PATTERN_DAY_COUNT = 2;

/** Rounds to a whole percent. Only an exact 0 or 1 becomes 0 or 100. */
function toPercent(rate: number): number {
  return rate > 0 && rate < 1 ? Math.min(99, Math.max(1, Math.round(rate * 100))) : rate * 100;
}

export function formatRate(rate: number | null): string {
  return rate === null ? '–' : `${toPercent(rate)}%`;
}

export function describeRateChange(
  { noSpendRate, previousNoSpendRate }: PeriodSummary,
  periodLabel: string,
): string | undefined {
  if (noSpendRate === null || previousNoSpendRate === null) return undefined;
  const change = toPercent(noSpendRate) - toPercent(previousNoSpendRate);
  if (change === 0) return `Same as the ${periodLabel} before`;
  return `${change > 0 ? 'Up' : 'Down'} from ${formatRate(previousNoSpendRate)}`;
}

/** Returns the best period if it is one of the last `visibleCount`, and otherwise the latest. */
export function findHighlightedKey(
  buckets: readonly Bucket<string>[],
  visibleCount: number,
): string | undefined {
  const comparison = compareBuckets(buckets, MIN_TREND_DAY_COUNT);
  const isBestVisible =
    comparison.outcome === 'maximum' && buckets.slice(-visibleCount).includes(comparison.bucket);
  return isBestVisible ? comparison.bucket.key : buckets.at(-1)?.key;
}

export function describeTrend(
  buckets: readonly Bucket<string>[],
  unit: 'month' | 'year',
  formatKey: (key: string) => string,
): string {
  const comparison = compareBuckets(buckets, MIN_TREND_DAY_COUNT);
  if (comparison.outcome === 'maximum') {
    const scope = comparison.hasHigherExcludedBucket
      ? 'with a week or more answered'
      : 'in this range';
    return `${formatKey(comparison.bucket.key)} is your best ${unit} ${scope}.`;
  }
  return comparison.outcome === 'tie'
    ? `No single ${unit} has the highest no-spend rate.`
    : `Your no-spend rate by ${unit}. It’s too early to compare.`;
}

/** Returns the weekday with the highest share of spent days, if the data supports that claim. */
export function findPeakWeekday(buckets: readonly Bucket<number>[]): number | undefined {
  const comparison = compareBuckets(buckets, MIN_WEEKDAY_DAY_COUNT);
  if (comparison.outcome !== 'maximum' || comparison.hasHigherExcludedBucket) return undefined;
  return comparison.bucket.matchCount >= MIN_PATTERN_DAY_COUNT ? comparison.bucket.key : undefined;
}

export function describeWeekdayPattern(
  buckets: readonly Bucket<number>[],
  formatKey: (weekday: number) => string,
): string {
  const peakWeekday = findPeakWeekday(buckets);
  if (peakWeekday !== undefined) return `You spend most often on ${formatKey(peakWeekday)}.`;
  if (buckets.every(({ matchCount }) => matchCount === 0)) return 'No spent days in this range.';
  return compareBuckets(buckets, MIN_WEEKDAY_DAY_COUNT).outcome === 'tie'
    ? 'No single weekday stands out for spending.'
    : 'Spent days by weekday. No pattern yet.';
}

export function describeStreaks(streaks: readonly Streak[]): string {
  if (streaks.length === 0) return 'No runs in this range yet.';
  const longest = formatCount(getLongestDayCount(streaks), 'day');
  return streaks.length === 1
    ? `One run, of ${longest}.`
    : `${streaks.length} runs. The longest was ${longest}.`;
}

/** `shares` is sorted by `metric`, highest first. */
export function describeCategorySplit(
  [first, second]: readonly CategoryShare[],
  metric: 'dayCount' | 'amount',
): string {
  if (!first) return 'No essentials days in this range.';
  if (first[metric] === 0) return 'Add an amount to an essentials day to see it here.';
  const isLeading =
    first.dayCount >= MIN_PATTERN_DAY_COUNT && first[metric] - (second?.[metric] ?? 0) >= 1;
  if (!first.category || !isLeading) return 'What your essentials days were for.';
  return `${first.category.name} ${metric === 'amount' ? 'cost the most' : 'came up most often'} on essentials days.`;
}
