import { findRecord } from '../../models/recordsByYear';
import { isReminderId, REMINDER_COUNT } from '../../models/reminder';
import { planUrgeNotifications } from '../../models/urgeNotifications';
import type { NotificationResponse } from '../../services/notifications/notificationService';
import type { Unsubscribe } from '../../services/system/systemService';
import { listDates, shiftDate } from '../../utils/dateKey';
import { selectToday } from '../device/deviceSlice';
import { selectOnboardingDate, selectSettings } from '../settings/settingsSlice';
import type { AppThunk } from '../types';
import { selectUrgeSession } from '../urges/urgeSessionSlice';
import { selectWaitItems } from '../urges/waitItemsSlice';

export function watchNotificationResponses(
  listener: (response: NotificationResponse) => void,
): AppThunk<Unsubscribe> {
  return (_dispatch, _getState, { notifications }) => notifications.addResponseListener(listener);
}

export function reconcileReminders(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { notifications }) => {
    const state = getState();
    const { onboarded, isReminderEnabled, reminderTime } = selectSettings(state);
    if (!onboarded || !isReminderEnabled) return notifications.cancelDaily();

    const today = selectToday(state);
    const skippedDates = listDates(shiftDate(today, -1), shiftDate(today, REMINDER_COUNT)).filter(
      (date) => date < selectOnboardingDate(state) || findRecord(state.recordsByYear, date),
    );
    return notifications.scheduleDaily(reminderTime, skippedDates);
  };
}

export function reconcileUrgeNotifications(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { clock, notifications }) => {
    const scheduledIds = await notifications.getScheduledIds();
    const now = clock.getNow();
    const planned = planUrgeNotifications(
      selectUrgeSession(getState()),
      selectWaitItems(getState()),
      now,
    );
    const plannedIds = new Set(planned.map(({ id }) => id));
    const staleIds = scheduledIds.filter((id) => !isReminderId(id) && !plannedIds.has(id));
    const upcoming = planned.filter(({ fireAt }) => fireAt > now);
    await Promise.all([
      ...staleIds.map((id) => notifications.cancel(id)),
      ...upcoming.map(({ id, fireAt, text }) =>
        notifications.scheduleAt(id, new Date(fireAt), text),
      ),
    ]);
  };
}
