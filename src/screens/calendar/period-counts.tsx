import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '../../components/card';
import { Notice } from '../../components/notice';
import { StateCountsCard } from '../../components/state-counts-card';
import { SummaryRow } from '../../components/summary-row';
import { countStates } from '../../models/dayRecord';
import { FREE_HISTORY_DAY_COUNT } from '../../models/limits';
import {
  selectGetDayStatus,
  selectHistoryStartDate,
  selectVisibleRecords,
} from '../../store/days/daySelectors';
import { useAppSelector } from '../../store/hooks';
import { type DateRange, getLaterDate } from '../../utils/dateKey';

/** Counts the visible days of a period, and says so when some of its days are locked. */
export function PeriodCounts({ startDate, endDate }: DateRange): ReactElement {
  const navigation = useNavigation();
  const records = useAppSelector((state) => selectVisibleRecords(state, startDate, endDate));
  const getDayStatus = useAppSelector(selectGetDayStatus);
  const firstHistoryDate = getLaterDate(startDate, useAppSelector(selectHistoryStartDate));
  const hasLockedDays = firstHistoryDate <= endDate && getDayStatus(firstHistoryDate) === 'locked';
  return (
    <>
      {records.length > 0 && <StateCountsCard counts={countStates(records)} />}
      {records.length === 0 && !hasLockedDays && (
        <Card>
          <SummaryRow
            tone="kept"
            icon="calendar-clear-outline"
            title="No answers here yet"
            subtitle="Your days fill in as you answer."
          />
        </Card>
      )}
      {hasLockedDays && (
        <Notice
          icon="lock-closed-outline"
          message={`Only the last ${FREE_HISTORY_DAY_COUNT} days show here. Older ones still count toward your run.`}
          action={{
            label: 'See Pro',
            onPress: () => navigation.navigate('Paywall', { limit: 'history' }),
          }}
        />
      )}
    </>
  );
}
