import { notificationPermissionChanged, selectNotificationPermission } from '../device/deviceSlice';
import { settingsChanged } from '../settings/settingsSlice';
import type { AppThunk } from '../types';

export function refreshNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifications }) => {
    dispatch(notificationPermissionChanged(await notifications.getPermissionStatus()));
  };
}

export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifications }) => {
    dispatch(notificationPermissionChanged(await notifications.requestPermission()));
  };
}

export function setReminderEnabled(isReminderEnabled: boolean): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(settingsChanged({ isReminderEnabled }));
    if (isReminderEnabled) await dispatch(requestNotificationPermission());
  };
}

/** Prompts for permission, or opens the system settings once the prompt has been refused. */
export function enableNotifications(): AppThunk<Promise<void>> {
  return (dispatch, getState, { system }) =>
    selectNotificationPermission(getState()) === 'denied'
      ? system.openAppSettings()
      : dispatch(requestNotificationPermission());
}
