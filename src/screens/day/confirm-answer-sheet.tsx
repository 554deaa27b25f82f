import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { Sheet } from '../../components/sheet';
import { SummaryRow } from '../../components/summary-row';
import { ANSWERED_STATES, type AnsweredState } from '../../models/dayRecord';
import type { RouteProps } from '../../navigation/routes';
import { selectCanFreezeDate, selectVisibleRecords } from '../../store/days/daySelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFormatters } from '../../store/settings/formatSelectors';
import { widgetConflictResolved } from '../../store/widgets/widgetInboxSlice';
import { DAY_STATE_STYLES } from '../../theme/dayStateStyles';
import { DayQuestion } from './day-question';
import { STATE_PHRASES } from './dayText';
import { useDayActions } from './useDayActions';

/** Opened from a reminder, a widget or a link. It writes only when the user picks an answer. */
export function ConfirmAnswerSheet({
  navigation,
  route,
}: RouteProps<'ConfirmAnswer'>): ReactElement {
  const { date, proposedState, widgetAnswerId } = route.params;
  const dispatch = useAppDispatch();
  const { formatDate } = useAppSelector(selectFormatters);
  const [record] = useAppSelector((state) => selectVisibleRecords(state, date, date));
  const canFreeze = useAppSelector((state) => selectCanFreezeDate(state, date));
  const { answerDay } = useDayActions();

  useEffect(() => {
    if (!widgetAnswerId) return undefined;
    return navigation.addListener('beforeRemove', () =>
      dispatch(widgetConflictResolved(widgetAnswerId)),
    );
  }, [dispatch, navigation, widgetAnswerId]);

  function submitAnswer(state: AnsweredState): void {
    navigation.goBack();
    answerDay(date, state);
  }

  if (!record) {
    return (
      <Sheet title={formatDate(date, 'full')}>
        <DayQuestion date={date} onAnswer={submitAnswer} />
      </Sheet>
    );
  }

  const alternatives = ANSWERED_STATES.filter(
    (state) => state !== record.state && (state !== 'frozen' || canFreeze),
  );
  return (
    <Sheet
      title="Change your answer?"
      footer={
        <Button
          variant="text"
          label={`Leave it as ${STATE_PHRASES[record.state]}`}
          onPress={navigation.goBack}
        />
      }
    >
      <SummaryRow
        tone={record.state}
        title={formatDate(date, 'full')}
        subtitle={`Recorded as ${STATE_PHRASES[record.state]}`}
      />
      {proposedState && (
        <Notice
          message={`You tapped ${proposedState === 'kept' ? 'No' : 'Yes'} on the ${widgetAnswerId ? 'widget' : 'reminder'}. Nothing has changed yet.`}
        />
      )}
      <View className="gap-2">
        {alternatives.map((state) => (
          <Button
            key={state}
            variant={state === proposedState ? 'primary' : 'secondary'}
            icon={DAY_STATE_STYLES[state].icon}
            iconColor={state === proposedState ? undefined : state}
            label={`Change to ${STATE_PHRASES[state]}`}
            onPress={() => submitAnswer(state)}
          />
        ))}
      </View>
    </Sheet>
  );
}
