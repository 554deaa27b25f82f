import type { ReactElement } from 'react';

import type { Bucket } from '../../../models/trends';
import { useAppSelector } from '../../../store/hooks';
import { selectFormatters } from '../../../store/settings/formatSelectors';
import { getYearKey, type MonthKey, MONTHS_PER_YEAR } from '../../../utils/dateKey';
import { ChartCard } from './chart-card';
import { ColumnChart, SCROLL_COLUMN_COUNT } from './column-chart';
import {
  describeTrend,
  describeWeekdayPattern,
  findHighlightedKey,
  findPeakWeekday,
} from './insightText';

export function MonthlyTrendCard({ buckets }: { buckets: Bucket<MonthKey>[] }): ReactElement {
  const { formatMonth } = useAppSelector(selectFormatters);
  const formatName = (month: MonthKey): string => formatMonth(month, 'full');
  const formatLabel = (month: MonthKey): string =>
    formatMonth(month, 'short') +
    (buckets.length > MONTHS_PER_YEAR ? `\n${getYearKey(month)}` : '');
  return (
    <ChartCard title="Monthly trend" summary={describeTrend(buckets, 'month', formatName)}>
      <ColumnChart
        buckets={buckets}
        metric="noSpend"
        defaultKey={findHighlightedKey(buckets, SCROLL_COLUMN_COUNT)}
        formatLabel={formatLabel}
        formatName={formatName}
      />
    </ChartCard>
  );
}

export function YearlyTrendCard({ buckets }: { buckets: Bucket<string>[] }): ReactElement {
  return (
    <ChartCard title="Year by year" summary={describeTrend(buckets, 'year', String)}>
      <ColumnChart
        buckets={buckets}
        metric="noSpend"
        defaultKey={findHighlightedKey(buckets, SCROLL_COLUMN_COUNT)}
        formatLabel={String}
        formatName={String}
      />
    </ChartCard>
  );
}

export function WeekdayPatternCard({ buckets }: { buckets: Bucket<number>[] }): ReactElement {
  const { formatWeekday } = useAppSelector(selectFormatters);
  const formatName = (weekday: number): string => `${formatWeekday(weekday, 'long')}s`;
  return (
    <ChartCard title="Weekday pattern" summary={describeWeekdayPattern(buckets, formatName)}>
      <ColumnChart
        buckets={buckets}
        metric="spent"
        defaultKey={findPeakWeekday(buckets)}
        formatLabel={(weekday) => formatWeekday(weekday, 'short')}
        formatName={formatName}
      />
    </ChartCard>
  );
}
