import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionBar } from '../../../components/action-bar';
import { Button } from '../../../components/button';
import { Notice } from '../../../components/notice';
import { ScrollContent } from '../../../components/screen';
import { StatCard } from '../../../components/stat-card';
import { selectRegion } from '../../../store/device/deviceSlice';
import { useAppSelector } from '../../../store/hooks';
import { selectFormatters } from '../../../store/settings/formatSelectors';
import { listWeekdays } from '../../../utils/dateKey';
import { MonthlyTrendCard, WeekdayPatternCard } from './trend-cards';

const EXAMPLE_MONTHS = [
  { key: '2026-01', matchCount: 21, answeredCount: 31 },
  { key: '2026-02', matchCount: 21, answeredCount: 28 },
  { key: '2026-03', matchCount: 25, answeredCount: 30 },
  { key: '2026-04', matchCount: 20, answeredCount: 27 },
  { key: '2026-05', matchCount: 24, answeredCount: 29 },
  { key: '2026-06', matchCount: 27, answeredCount: 30 },
];
const EXAMPLE_SPENT_COUNTS_BY_WEEKDAY = [5, 2, 4, 3, 4, 11, 8];

/** The free tier's view of Insights. It draws fixed example figures and reads no record. */
export function InsightsPreview(): ReactElement {
  const navigation = useNavigation();
  const { formatMoney } = useAppSelector(selectFormatters);
  const { firstWeekday } = useAppSelector(selectRegion);
  const exampleWeekdays = listWeekdays(firstWeekday).map((key) => ({
    key,
    matchCount: EXAMPLE_SPENT_COUNTS_BY_WEEKDAY[key] ?? 0,
    answeredCount: 25,
  }));
  return (
    <>
      <View className="px-4 pb-3">
        <Notice icon="lock-closed-outline" message="This is an example, not your record." />
      </View>
      <ScrollContent>
        <View className="flex-row gap-2.5">
          <StatCard value="79%" label="No-spend rate" detail="Example" className="flex-1" />
          <StatCard
            value={formatMoney(1240)}
            label="Estimated savings"
            detail="Example"
            className="flex-1"
          />
        </View>
        <MonthlyTrendCard buckets={EXAMPLE_MONTHS} />
        <WeekdayPatternCard buckets={exampleWeekdays} />
      </ScrollContent>
      <ActionBar>
        <Button
          label="See your own with Pro"
          onPress={() => navigation.navigate('Paywall', { limit: 'insights' })}
          className="flex-1"
        />
      </ActionBar>
    </>
  );
}
