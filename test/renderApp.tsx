import { act, render, screen, userEvent } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { App } from '../src/app';
import { listRecords } from '../src/models/recordsByYear';
import type { DateTimePickerProps } from '../src/services/pickers/dateTimePickerProps';
import type { Services } from '../src/services/services';
import { readStoredState } from '../src/services/storage/readStorage';
import { createStore } from '../src/store/createStore';
import { toTimestamp } from '../src/utils/zonedTime';
import {
  createTestServices,
  type SeedOptions,
  seedStorage,
  type ServiceOptions,
  type TestServices,
} from './testServices';

type RenderOptions = ServiceOptions &
  SeedOptions & {
    today?: string;
    time?: string;
    isFreshInstall?: boolean;
    /** Replaces stand-ins, for example with a real widget bridge. */
    overrides?: Partial<Services>;
    beforeLaunch?(services: TestServices): void;
  };

function FakeDateTimePicker({ label, value, onChange }: DateTimePickerProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

/** Advances the clock and the timers, and lets the app respond. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Emits an event from outside the app, and lets the app respond. */
export async function emitEvent(emit: () => unknown) {
  await act(async () => void (await emit()));
  await advanceTime(0);
}

/** Renders the whole app on stand-ins, by default for an onboarded free user. */
export async function renderApp(options: RenderOptions = {}) {
  const { today = '2027-01-21', time = '20:00', timeZone = 'UTC' } = options;
  jest.useFakeTimers({ now: toTimestamp({ date: today, time }, timeZone) });
  const services = createTestServices(options);
  if (!options.isFreshInstall) await seedStorage(services, options);
  options.beforeLaunch?.(services);

  async function launchApp() {
    const appServices = { ...services, DateTimePicker: FakeDateTimePicker, ...options.overrides };
    const store = createStore(appServices);
    render(<App store={store} services={appServices} />);
    await advanceTime(0);
    await advanceTime(0);
    return store;
  }

  return {
    services,
    store: await launchApp(),
    user: userEvent.setup(),

    /** Kills the app, leaves it closed for `closedMs` and launches it again. */
    async restartApp(closedMs = 0) {
      screen.unmount();
      const now = Date.now();
      jest.clearAllTimers();
      jest.setSystemTime(now + closedMs);
      return launchApp();
    },

    /** Returns the app to the foreground at a local date and time. */
    async resumeAt(date: string, localTime = time) {
      jest.setSystemTime(toTimestamp({ date, time: localTime }, services.clock.getTimeZone()));
      await emitEvent(services.system.emitForeground);
    },

    async readStoredRecords() {
      return listRecords((await readStoredState(services.storage)).data.recordsByYear);
    },
  };
}
