import { listRecords } from '../../src/models/recordsByYear';
import type { ClockService } from '../../src/services/clock/clockService';
import type { Services } from '../../src/services/services';
import { readStoredState } from '../../src/services/storage/readStorage';
import { createStore } from '../../src/store/createStore';
import { loadAppData } from '../../src/store/storage/storageThunks';
import { createWidgetTaskCallbacks } from '../../src/store/widgets/widgetThunks';
import {
  createTestServices,
  type SeedOptions,
  seedStorage,
  type ServiceOptions,
} from '../testServices';
import { createAndroidWidgetHost } from './androidWidgetHost';
import { createIosWidgetHost } from './iosWidgetHost';
import type { WidgetHost } from './widgetHost';

type CreateHost<THost> = (clock: ClockService) => THost;

export const WIDGET_PLATFORMS: [string, CreateHost<WidgetHost>][] = [
  ['iOS', createIosWidgetHost],
  ['Android', createAndroidWidgetHost],
];

export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** `dateTime` is a UTC time as `YYYY-MM-DDTHH:mm`. */
export function setTime(dateTime: string) {
  jest.setSystemTime(Date.parse(`${dateTime}Z`));
}

/** Builds a phone on which the app was opened at 2027-01-21 20:00 UTC and then killed. */
export async function createWidgetDevice<THost extends WidgetHost>(
  createHost: CreateHost<THost>,
  options: ServiceOptions & SeedOptions = {},
) {
  jest.useFakeTimers();
  setTime('2027-01-21T20:00');
  const services = createTestServices(options);
  const host = createHost(services.clock);
  await seedStorage(services, options);

  /** Replaces the app's process with one that has not read storage yet. */
  function restartProcess(overrides?: Partial<Services>) {
    const store = createStore({ ...services, widgets: host.bridge, ...overrides });
    host.registerTask(createWidgetTaskCallbacks(store.dispatch));
    return store;
  }

  async function launchApp(overrides?: Partial<Services>) {
    const store = restartProcess(overrides);
    await store.dispatch(loadAppData());
    await flushPromises();
    return store;
  }

  async function answerAt(dateTime: string, label: 'No' | 'Yes') {
    restartProcess();
    setTime(dateTime);
    await (await host.reload()).press(label);
    await flushPromises();
  }

  async function readStoredRecords() {
    return listRecords((await readStoredState(services.storage)).data.recordsByYear);
  }

  await launchApp();
  restartProcess();
  return { services, host, restartProcess, launchApp, answerAt, readStoredRecords };
}
