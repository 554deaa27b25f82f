import type { ReactElement } from 'react';

import type { Bucket } from '../../../models/trends';
import { useAppSelector } from '../../../store/hooks';
import { selectFormatters } from '../../../store/settings/settingsSlice';
import { getYearKey, type MonthKey } from '../../../utils/dateKey';
import { ChartCard } from './chart-card';
import { ColumnChart } from './column-chart';
import { describeTrend, describeWeekdayPattern, findPeakWeekday } from './insightText';

const MONTHS_PER_YEAR = 12;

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
        defaultKey={buckets.at(-1)?.key}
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
        defaultKey={buckets.at(-1)?.key}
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
