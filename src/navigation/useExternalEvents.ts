import { useEffect, useEffectEvent } from 'react';

import { dateKeySchema } from '../models/fieldSchemas';
import { TIMER_NOTIFICATION_ID } from '../models/urgeNotifications';
import { useDayActions } from '../screens/day/useDayActions';
import type { NotificationResponse } from '../services/notifications/notificationService';
import { useServices } from '../services/servicesContext';
import { selectDayRecord, selectQuestionDate } from '../store/days/daySelectors';
import { sampleDevice, selectToday } from '../store/device/deviceSlice';
import { useAppSelector, useAppStore } from '../store/hooks';
import { watchNotificationResponses } from '../store/notifications/notificationThunks';
import type { RootState } from '../store/types';
import { selectFirstWidgetConflict } from '../store/widgets/widgetInboxSlice';
import { syncWidgets } from '../store/widgets/widgetThunks';
import { DAY_URL_PREFIX } from '../widgets/widgetLinks';
import type { RouteProps } from './routes';

/** Routes notification responses, links and conflicting widget answers to their screens. */
export function useExternalEvents(navigation: RouteProps<'Tabs'>['navigation']): void {
  const store = useAppStore();
  const { system } = useServices();
  const { saveDay } = useDayActions();
  const widgetConflict = useAppSelector(selectFirstWidgetConflict);

  /** An event can precede the foreground event that updates the date and imports widget answers. */
  async function getCurrentState(): Promise<RootState> {
    store.dispatch(sampleDevice());
    await store.dispatch(syncWidgets());
    return store.getState();
  }

  const handleResponse = useEffectEvent(async ({ id, date, answer }: NotificationResponse) => {
    if (!date) {
      const tool = id === TIMER_NOTIFICATION_ID ? 'timer' : 'waiting';
      navigation.popTo('Tabs', { screen: 'Urges', params: { tool } });
      return;
    }

    navigation.popTo('Tabs', { screen: 'Today' });
    const state = await getCurrentState();
    const record = selectDayRecord(state, date);
    if (answer && !record) saveDay({ date, state: answer });
    else if (answer && answer !== record?.state)
      navigation.navigate('ConfirmAnswer', { date, proposedState: answer });
    else if (!record && date !== selectQuestionDate(state))
      navigation.navigate('ConfirmAnswer', { date });
  });

  const handleUrl = useEffectEvent(async (url: string) => {
    navigation.popTo('Tabs', { screen: 'Today' });
    const date = dateKeySchema.safeParse(url.replace(DAY_URL_PREFIX, '')).data;
    if (date && date <= selectToday(await getCurrentState()))
      navigation.navigate('ConfirmAnswer', { date });
  });

  useEffect(
    () => store.dispatch(watchNotificationResponses((response) => handleResponse(response))),
    [store],
  );

  useEffect(() => {
    void system.getInitialUrl().then((url) => (url ? handleUrl(url) : undefined));
    return system.addUrlListener((url) => handleUrl(url));
  }, [system]);

  useEffect(() => {
    if (!widgetConflict) return;
    const { id, date, state } = widgetConflict;
    navigation.navigate('ConfirmAnswer', { date, proposedState: state, widgetAnswerId: id });
  }, [navigation, widgetConflict]);
}
