import { selectRecordsByYear } from '../days/daySelectors';
import {
  selectCanScheduleExactAlarms,
  selectNotificationPermission,
  selectTimeZone,
  selectToday,
} from '../device/deviceSlice';
import { matchChange } from '../matchChange';
import { selectSettings } from '../settings/settingsSlice';
import { selectIsStorageReady } from '../storage/storageSlice';
import type { StartListening } from '../types';
import { selectUrgeSession } from '../urges/urgeSessionSlice';
import { selectReadyItemCount, selectWaitItems } from '../urges/waitItemsSlice';
import { reconcileReminders, reconcileUrgeNotifications } from './notificationThunks';

export function startNotificationListeners(startListening: StartListening): void {
  startListening({
    predicate: matchChange(
      selectIsStorageReady,
      selectNotificationPermission,
      selectSettings,
      selectRecordsByYear,
      selectToday,
      selectTimeZone,
    ),
    effect: async (_action, { dispatch, getState }) => {
      if (selectIsStorageReady(getState())) await dispatch(reconcileReminders());
    },
  });

  startListening({
    predicate: matchChange(
      selectIsStorageReady,
      selectNotificationPermission,
      selectCanScheduleExactAlarms,
      selectUrgeSession,
      selectWaitItems,
      selectReadyItemCount,
    ),
    effect: async (_action, { dispatch, getState }) => {
      if (selectIsStorageReady(getState())) await dispatch(reconcileUrgeNotifications());
    },
  });
}
