import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/button';
import { ScrollContent } from '../../components/screen';
import { SegmentedSwitch } from '../../components/segmented-switch';
import { getFreeWindowStartDate } from '../../models/limits';
import { TabScreen } from '../../navigation/tab-screen';
import { selectIsPro } from '../../store/billing/entitlementSlice';
import { selectHistoryStartDate } from '../../store/days/daySelectors';
import { selectToday } from '../../store/device/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import {
  DAYS_PER_WEEK,
  getLaterDate,
  getMonthKey,
  getYearKey,
  type MonthKey,
  shiftDate,
} from '../../utils/dateKey';
import { MonthView } from './month-view';
import { YearView } from './year-view';

const VIEW_LABELS = { month: 'Month', year: 'Year' };

export function CalendarScreen(): ReactElement {
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const isPro = useAppSelector(selectIsPro);
  const historyStartDate = useAppSelector(selectHistoryStartDate);

  const [view, setView] = useState<keyof typeof VIEW_LABELS>('month');
  // Undefined follows the current month, also across midnight.
  const [pastMonth, setPastMonth] = useState<MonthKey>();
  const month = pastMonth ?? getMonthKey(today);

  function openMonth(nextMonth: MonthKey): void {
    setPastMonth(nextMonth < getMonthKey(today) ? nextMonth : undefined);
    setView('month');
  }

  function openBackfill(): void {
    const weekEarlier = shiftDate(historyStartDate, -DAYS_PER_WEEK);
    const startDate = isPro
      ? weekEarlier
      : getLaterDate(weekEarlier, getFreeWindowStartDate(today));
    navigation.navigate('Backfill', { startDate, canChangeStartDate: true });
  }

  return (
    <TabScreen title="Calendar">
      <SegmentedSwitch labels={VIEW_LABELS} value={view} onChange={setView} />
      <ScrollContent key={view}>
        {view === 'month' ? (
          <MonthView month={month} onChangeMonth={openMonth} />
        ) : (
          <YearView initialYear={getYearKey(month)} onOpenMonth={openMonth} />
        )}
        <Button
          variant="text"
          size="small"
          icon="arrow-undo-outline"
          label="I started earlier"
          onPress={openBackfill}
        />
      </ScrollContent>
    </TabScreen>
  );
}
