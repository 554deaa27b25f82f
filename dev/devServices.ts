import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { deviceClock } from '../src/services/clock/deviceClock';
import { createDeviceFiles } from '../src/services/files/deviceFiles';
import { DeviceDateTimePicker } from '../src/services/pickers/device-date-time-picker';
import type { Services } from '../src/services/services';
import { deviceSystem } from '../src/services/system/deviceSystem';
import { BrowserDateTimePicker } from './browser-date-time-picker';
import { createBrowserFiles } from './browserFiles';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeExactAlarms, type FakeExactAlarms } from './fakeExactAlarms';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { createFakeSystem, type FakeSystem } from './fakeSystem';
import { createPreviewWidgets, type PreviewWidgets } from './widgets/previewWidgets';

export const IS_BROWSER = Platform.OS === 'web';

export interface DevServices extends Services {
  billing: FakeBilling;
  clock: FakeClock;
  exactAlarms: FakeExactAlarms;
  notifications: FakeNotifications;
  system: FakeSystem;
  widgets: PreviewWidgets;
}

export function createDevServices(): DevServices {
  const clock = createFakeClock(deviceClock.getTimeZone());
  return {
    billing: createFakeBilling(clock),
    clock,
    exactAlarms: createFakeExactAlarms(),
    files: IS_BROWSER ? createBrowserFiles() : createDeviceFiles(),
    notifications: createFakeNotifications(clock),
    storage: AsyncStorage,
    system: createFakeSystem(deviceSystem),
    widgets: createPreviewWidgets(clock),
    DateTimePicker: IS_BROWSER ? BrowserDateTimePicker : DeviceDateTimePicker,
  };
}
