import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '../../components/notice';
import { StateCountsCard } from '../../components/state-counts-card';
import { countStates } from '../../models/dayRecord';
import { FREE_HISTORY_DAY_COUNT } from '../../models/limits';
import { selectGetDayStatus, selectVisibleRecords } from '../../store/days/daySelectors';
import { useAppSelector } from '../../store/hooks';
import type { DateRange } from '../../utils/dateKey';

/** Counts the visible days of a period, and says so when some of its days are locked. */
export function PeriodCounts({ startDate, endDate }: DateRange): ReactElement {
  const navigation = useNavigation();
  const records = useAppSelector((state) => selectVisibleRecords(state, startDate, endDate));
  const getDayStatus = useAppSelector(selectGetDayStatus);
  return (
    <>
      {getDayStatus(endDate) !== 'locked' && <StateCountsCard counts={countStates(records)} />}
      {getDayStatus(startDate) === 'locked' && (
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
