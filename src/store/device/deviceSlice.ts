import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PermissionStatus } from '../../services/notifications/notificationService';
import type { Services } from '../../services/services';
import type { DateKey } from '../../utils/dateKey';
import type { Region } from '../../utils/formatters';
import { type TimeOfDay, toLocalDateTime } from '../../utils/zonedTime';
import type { AppThunk, RootState } from '../types';

/** A sample of the clock and the phone's settings, so that selectors stay pure. */
type DeviceSample = {
  now: number;
  timeZone: string;
  today: DateKey;
  time: TimeOfDay;
  region: Region;
  canScheduleExactAlarms: boolean;
};
type DeviceState = DeviceSample & { notificationPermission: PermissionStatus };

export function readDeviceState({ clock, system, exactAlarms }: Services): DeviceSample {
  const now = clock.getNow();
  const timeZone = clock.getTimeZone();
  const { date, time } = toLocalDateTime(now, timeZone);
  return {
    now,
    timeZone,
    today: date,
    time,
    region: system.getRegion(),
    canScheduleExactAlarms: exactAlarms.canScheduleExactAlarms(),
  };
}

const deviceSlice = createSlice({
  name: 'device',
  // createStore preloads this slice with a real sample.
  initialState: {} as DeviceState,
  reducers: {
    deviceSampled(state, action: PayloadAction<DeviceSample>) {
      const { region, ...rest } = action.payload;
      Object.assign(state, rest);
      // Assigning by field retains the identity of an unchanged region, and so the formatters.
      Object.assign(state.region, region);
    },
    notificationPermissionChanged(state, action: PayloadAction<PermissionStatus>) {
      state.notificationPermission = action.payload;
    },
  },
});

export const deviceReducer = deviceSlice.reducer;
export const { deviceSampled, notificationPermissionChanged } = deviceSlice.actions;

export function sampleDevice(): AppThunk {
  return (dispatch, _getState, services) => {
    dispatch(deviceSampled(readDeviceState(services)));
  };
}

export const selectNow = (state: RootState): number => state.device.now;
export const selectTimeZone = (state: RootState): string => state.device.timeZone;
export const selectToday = (state: RootState): DateKey => state.device.today;
export const selectTimeOfDay = (state: RootState): TimeOfDay => state.device.time;
export const selectRegion = (state: RootState): Region => state.device.region;
export const selectCanScheduleExactAlarms = (state: RootState): boolean =>
  state.device.canScheduleExactAlarms;
export const selectNotificationPermission = (state: RootState): PermissionStatus =>
  state.device.notificationPermission;
