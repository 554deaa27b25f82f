import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '../../components/card';
import { Notice } from '../../components/notice';
import { StatePicker } from '../../components/state-picker';
import { Text } from '../../components/text';
import { selectCanFreezeDate, selectGapStartDate } from '../../store/days/daySelectors';
import { useAppSelector } from '../../store/hooks';
import { selectFormatters } from '../../store/settings/settingsSlice';
import { countDaysBetween, type DateKey, getWeekday } from '../../utils/dateKey';
import { useDayActions } from '../day/useDayActions';

/** `isAskedBelow` is true while the main question already asks about `yesterday`. */
type BackfillCardProps = { yesterday: DateKey; isAskedBelow: boolean };

/** Asks about an unanswered yesterday, and links to the Backfill sheet for a longer gap. */
export function BackfillCard({ yesterday, isAskedBelow }: BackfillCardProps): ReactElement {
  const navigation = useNavigation();
  const { formatWeekday } = useAppSelector(selectFormatters);
  const gapStartDate = useAppSelector(selectGapStartDate);
  const canFreeze = useAppSelector((state) => selectCanFreezeDate(state, yesterday));
  const { saveDay } = useDayActions();
  const gapDayCount = countDaysBetween(gapStartDate, yesterday) + 1;
  return (
    <>
      {gapDayCount > 1 && (
        <Notice
          icon="calendar-clear-outline"
          message={`${gapDayCount} days have no answer yet.`}
          action={{
            label: 'Catch up',
            onPress: () =>
              navigation.navigate('Backfill', {
                startDate: gapStartDate,
                canChangeStartDate: false,
              }),
          }}
        />
      )}
      {!isAskedBelow && (
        <Card className="gap-2.5">
          <Text role="heading" variant="bodyStrong">
            How did yesterday, {formatWeekday(getWeekday(yesterday), 'long')}, go?
          </Text>
          <StatePicker
            label="Yesterday"
            canFreeze={canFreeze}
            onChange={(state) => saveDay({ date: yesterday, state })}
          />
        </Card>
      )}
    </>
  );
}
