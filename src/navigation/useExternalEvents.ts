import type { NavigatorScreenParams } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { AnsweredState } from '../models/dayRecord';
import { dateKeySchema } from '../models/fieldSchemas';
import { TIMER_NOTIFICATION_ID } from '../models/urgeNotifications';
import { useDayActions } from '../screens/day/useDayActions';
import type { NotificationResponse } from '../services/notifications/notificationService';
import { useServices } from '../services/servicesContext';
import {
  selectDayRecord,
  selectIsDateLocked,
  selectQuestionDate,
} from '../store/days/daySelectors';
import { selectToday } from '../store/device/deviceSlice';
import { useAppSelector, useAppStore } from '../store/hooks';
import { watchNotificationResponses } from '../store/notifications/notificationThunks';
import { loadAppData } from '../store/storage/storageThunks';
import type { RootState } from '../store/types';
import { selectFirstWidgetConflict } from '../store/widgets/widgetInboxSlice';
import { syncWidgets } from '../store/widgets/widgetThunks';
import type { DateKey } from '../utils/dateKey';
import { DAY_URL_PREFIX } from '../widgets/widgetLinks';
import type { RouteProps, TabParamList } from './routes';

/** Routes notification responses, links and conflicting widget answers to their screens. */
export function useExternalEvents(navigation: RouteProps<'Tabs'>['navigation']): void {
  const store = useAppStore();
  const { system } = useServices();
  const { saveDay } = useDayActions();
  const widgetConflict = useAppSelector(selectFirstWidgetConflict);

  /** Waits for any import in progress, and applies the current date and pending widget answers. */
  async function refreshState(): Promise<RootState> {
    await store.dispatch(loadAppData());
    await store.dispatch(syncWidgets());
    return store.getState();
  }

  /** An open confirmation of a widget conflict takes precedence over any tab. */
  function showTab(params: NavigatorScreenParams<TabParamList>): void {
    if (!selectFirstWidgetConflict(store.getState())) navigation.popTo('Tabs', params);
  }

  function openConfirmation(date: DateKey, proposedState?: AnsweredState): void {
    const state = store.getState();
    if (date === selectFirstWidgetConflict(state)?.date) return;
    if (date > selectToday(state)) showTab({ screen: 'Today' });
    else if (selectIsDateLocked(state, date)) navigation.navigate('Paywall', { limit: 'history' });
    else navigation.navigate('ConfirmAnswer', { date, proposedState });
  }

  const handleResponse = useEffectEvent(async ({ id, date, answer }: NotificationResponse) => {
    const state = await refreshState();
    if (!date) {
      showTab({
        screen: 'Urges',
        params: { tool: id === TIMER_NOTIFICATION_ID ? 'timer' : 'waiting' },
      });
      return;
    }

    const record = selectDayRecord(state, date);
    const isConflict = answer && record && answer !== record.state;
    const isEarlierQuestion = !answer && !record && date !== selectQuestionDate(state);
    if (isConflict || isEarlierQuestion) {
      openConfirmation(date, answer);
      return;
    }

    showTab({ screen: 'Today' });
    if (answer && !record) saveDay({ date, state: answer });
  });

  const handleUrl = useEffectEvent(async (url: string) => {
    await refreshState();
    const date = dateKeySchema.safeParse(url.replace(DAY_URL_PREFIX, '')).data;
    if (date) openConfirmation(date);
    else showTab({ screen: 'Today' });
  });

  useEffect(
    () => store.dispatch(watchNotificationResponses((response) => handleResponse(response))),
    [store],
  );
  useEffect(() => system.addUrlListener((url) => handleUrl(url)), [system]);

  useEffect(() => {
    if (!widgetConflict) return;
    const { id, date, state } = widgetConflict;
    navigation.navigate('ConfirmAnswer', { date, proposedState: state, widgetAnswerId: id });
  }, [navigation, widgetConflict]);
}
