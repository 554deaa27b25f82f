import { useNavigation } from '@react-navigation/native';

import { showToast } from '../../components/toast';
import type { AnsweredState, DayChange } from '../../models/dayRecord';
import { useServices } from '../../services/servicesContext';
import {
  type DayResult,
  deleteDayRecord,
  markDatesKept,
  saveDayRecord,
} from '../../store/days/dayThunks';
import { selectToday } from '../../store/device/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFormatters } from '../../store/settings/formatSelectors';
import type { DateKey } from '../../utils/dateKey';
import { formatCount } from '../../utils/formatCount';
import { STATE_PHRASES, VIOLATION_MESSAGES } from './dayText';

/** Each action that returns a boolean returns whether the change was applied. */
type DayActions = {
  /** Saves `state` at once, except that essentials first opens the category picker. */
  answerDay(date: DateKey, state: AnsweredState): void;
  saveDay(change: DayChange): boolean;
  markDaysKept(dates: DateKey[]): boolean;
  deleteDay(date: DateKey): boolean;
};

/** Changes days and reports the result: a toast with Undo, a refusal, or the Paywall. */
export function useDayActions(): DayActions {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { system } = useServices();
  const { formatDate } = useAppSelector(selectFormatters);
  const today = useAppSelector(selectToday);

  function reportResult(result: DayResult, successMessage: string): boolean {
    if (result.ok) {
      system.playHaptic('light');
      showToast(successMessage, result.undo);
    } else if (result.reason === 'history' || result.reason === 'freezes') {
      navigation.navigate('Paywall', { limit: result.reason });
    } else {
      showToast(VIOLATION_MESSAGES[result.reason]);
    }
    return result.ok;
  }

  function saveDay(change: DayChange): boolean {
    const subject = change.date === today ? 'Saved' : `${formatDate(change.date, 'short')} saved`;
    return reportResult(
      dispatch(saveDayRecord(change)),
      `${subject} as ${STATE_PHRASES[change.state]}`,
    );
  }

  return {
    answerDay(date, state) {
      if (state === 'essentials') navigation.navigate('EssentialsPicker', { date });
      else saveDay({ date, state });
    },
    saveDay,
    markDaysKept: (dates) =>
      reportResult(
        dispatch(markDatesKept(dates)),
        `${formatCount(dates.length, 'day')} marked kept`,
      ),
    deleteDay: (date) => reportResult(dispatch(deleteDayRecord(date)), 'Day deleted'),
  };
}
