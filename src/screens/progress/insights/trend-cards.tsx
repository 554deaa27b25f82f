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

type TrendCardProps = {
  title: string;
  unit: 'month' | 'year';
  buckets: Bucket<string>[];
  formatLabel(key: string): string;
  formatName(key: string): string;
};

function TrendCard({
  title,
  unit,
  buckets,
  formatLabel,
  formatName,
}: TrendCardProps): ReactElement {
  return (
    <ChartCard title={title} summary={describeTrend(buckets, unit, formatName)}>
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

export function MonthlyTrendCard({ buckets }: { buckets: Bucket<MonthKey>[] }): ReactElement {
  const { formatMonth } = useAppSelector(selectFormatters);
  const formatName = (month: MonthKey): string => formatMonth(month, 'full');
  const formatLabel = (month: MonthKey): string =>
    formatMonth(month, 'short') +
    (buckets.length > MONTHS_PER_YEAR ? `\n${getYearKey(month)}` : '');
  return (
    <TrendCard
      title="Monthly trend"
      unit="month"
      buckets={buckets}
      formatLabel={formatLabel}
      formatName={formatName}
    />
  );
}

export function YearlyTrendCard({ buckets }: { buckets: Bucket<string>[] }): ReactElement {
  return (
    <TrendCard
      title="Year by year"
      unit="year"
      buckets={buckets}
      formatLabel={String}
      formatName={String}
    />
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
