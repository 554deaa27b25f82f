import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { App } from './src/app';
import { createDeviceBilling } from './src/services/billing/deviceBilling';
import { deviceClock } from './src/services/clock/deviceClock';
import { deviceExactAlarms } from './src/services/exactAlarms/deviceExactAlarms';
import { createDeviceFiles } from './src/services/files/deviceFiles';
import { createDeviceNotifications } from './src/services/notifications/deviceNotifications';
import { DeviceDateTimePicker } from './src/services/pickers/device-date-time-picker';
import type { Services } from './src/services/services';
import { deviceSystem } from './src/services/system/deviceSystem';
import { createStore } from './src/store/createStore';
import { createWidgetTaskCallbacks } from './src/store/widgets/widgetThunks';
import { createDeviceWidgetBridge, registerWidgetTask } from './src/widgets/deviceWidgetBridge';

const services: Services = {
  billing: createDeviceBilling(),
  clock: deviceClock,
  exactAlarms: deviceExactAlarms,
  files: createDeviceFiles(),
  notifications: createDeviceNotifications(deviceClock),
  storage: AsyncStorage,
  system: deviceSystem,
  widgets: createDeviceWidgetBridge(),
  DateTimePicker: DeviceDateTimePicker,
};

// The screens and Android's headless widget task share one runtime, and so this one store.
const store = createStore(services);

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => <App store={store} services={services} onReady={SplashScreen.hide} />);
registerWidgetTask(createWidgetTaskCallbacks(store.dispatch));
