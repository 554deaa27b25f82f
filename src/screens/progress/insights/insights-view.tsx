import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/button';
import { ChipGroup } from '../../../components/chip';
import { DeferredContent } from '../../../components/deferred-content';
import { EmptyState } from '../../../components/empty-state';
import { ScrollContent } from '../../../components/screen';
import { StatCard } from '../../../components/stat-card';
import type { DayRecord } from '../../../models/dayRecord';
import { type InsightPeriod, summarizePeriod } from '../../../models/insights';
import {
  calculateMonthlyTrend,
  calculateWeekdayPattern,
  calculateYearlyTrend,
} from '../../../models/trends';
import { selectHistory } from '../../../store/days/daySelectors';
import { selectRegion } from '../../../store/device/deviceSlice';
import { useAppSelector } from '../../../store/hooks';
import { selectFormatters } from '../../../store/settings/formatSelectors';
import { formatCount } from '../../../utils/formatCount';
import { CategorySplitCard } from './category-split-card';
import { describeRateChange, formatRate } from './insightText';
import { SavingsCard } from './savings-card';
import { StreakHistoryCard } from './streak-history-card';
import { MonthlyTrendCard, WeekdayPatternCard, YearlyTrendCard } from './trend-cards';

const PERIOD_LABELS: Record<InsightPeriod, string> = {
  '30days': '30 days',
  '90days': '90 days',
  '12months': '12 months',
  allTime: 'All time',
};
const MIN_YEARLY_BUCKET_COUNT = 3;

function TrendCards({ records }: { records: DayRecord[] }): ReactElement {
  const { firstWeekday } = useAppSelector(selectRegion);
  const monthlyTrend = calculateMonthlyTrend(records);
  const yearlyTrend = calculateYearlyTrend(monthlyTrend);
  return (
    <>
      <MonthlyTrendCard buckets={monthlyTrend} />
      {yearlyTrend.length >= MIN_YEARLY_BUCKET_COUNT && <YearlyTrendCard buckets={yearlyTrend} />}
      <WeekdayPatternCard buckets={calculateWeekdayPattern(records, firstWeekday)} />
    </>
  );
}

export function InsightsView(): ReactElement {
  const navigation = useNavigation();
  const { formatMoney } = useAppSelector(selectFormatters);
  const [period, setPeriod] = useState<InsightPeriod>('allTime');
  const summary = summarizePeriod(period, useAppSelector(selectHistory));
  const { records, savings, noSpendDayCount } = summary;
  const rateLines = [
    records.length > 0
      ? `${noSpendDayCount} of ${formatCount(records.length, 'answered day')}`
      : 'No answered days',
    describeRateChange(summary, PERIOD_LABELS[period]),
  ];

  return (
    <ScrollContent>
      <View className="-my-1">
        <ChipGroup
          name="Range"
          isStretched
          labels={PERIOD_LABELS}
          value={period}
          onChange={setPeriod}
        />
      </View>
      <View className="flex-row gap-2.5">
        <StatCard
          value={formatRate(summary.noSpendRate)}
          label="No-spend rate"
          detail={rateLines.filter(Boolean).join('\n')}
          className="flex-1"
        />
        <StatCard
          value={formatMoney(savings.totalAmount)}
          label="Estimated savings"
          detail={`${formatMoney(savings.savedAmount)} saved\n${formatMoney(savings.letGoAmount)} let go`}
          className="flex-1"
        />
      </View>
      {records.length > 0 ? (
        // The key clears the tapped bars when the period changes.
        <View key={period} className="gap-3">
          <TrendCards records={records} />
          <DeferredContent>
            <StreakHistoryCard startDate={summary.range.startDate} />
            <SavingsCard summary={summary} />
            <CategorySplitCard records={records} />
          </DeferredContent>
        </View>
      ) : (
        <EmptyState
          icon="stats-chart-outline"
          title="Nothing to chart yet"
          message="Answer a few days, and note what you saved, to fill this in."
        >
          <Button
            label="Go to Today"
            onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
            className="self-center px-6"
          />
        </EmptyState>
      )}
    </ScrollContent>
  );
}
