import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '../../components/card';
import { Notice } from '../../components/notice';
import { StatePicker } from '../../components/state-picker';
import { Text } from '../../components/text';
import { selectCanFreezeDate } from '../../store/days/daySelectors';
import { useAppSelector } from '../../store/hooks';
import { selectFormatters } from '../../store/settings/formatSelectors';
import { countDaysBetween, type DateKey, type DateRange } from '../../utils/dateKey';
import { useDayActions } from '../day/useDayActions';

export function GapNotice({ startDate, endDate }: DateRange): ReactElement {
  const navigation = useNavigation();
  const { formatDate } = useAppSelector(selectFormatters);
  const subject =
    startDate === endDate
      ? `${formatDate(startDate, 'long')} has`
      : `${countDaysBetween(startDate, endDate) + 1} days have`;
  return (
    <Notice
      icon="calendar-clear-outline"
      message={`${subject} no answer yet.`}
      action={{
        label: 'Catch up',
        onPress: () => navigation.navigate('Backfill', { startDate, canChangeStartDate: false }),
      }}
    />
  );
}

export function YesterdayCard({ date }: { date: DateKey }): ReactElement {
  const canFreeze = useAppSelector((state) => selectCanFreezeDate(state, date));
  const { saveDay } = useDayActions();
  return (
    <Card className="gap-2.5">
      <Text role="heading" variant="bodyStrong">
        How did yesterday go?
      </Text>
      <StatePicker
        label="Yesterday"
        canFreeze={canFreeze}
        onChange={(state) => saveDay({ date, state })}
      />
    </Card>
  );
}
