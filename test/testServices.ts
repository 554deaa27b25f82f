import { createFakeBilling, type FakeBillingState } from '../dev/fakeBilling';
import { createFakeClock } from '../dev/fakeClock';
import { createFakeExactAlarms } from '../dev/fakeExactAlarms';
import { createFakeNotifications } from '../dev/fakeNotifications';
import { createFakeSystem } from '../dev/fakeSystem';
import { type AppData, createDefaultAppData } from '../src/models/appData';
import type { DayRecord } from '../src/models/dayRecord';
import { applyStoreEntitlement, NO_ENTITLEMENT } from '../src/models/entitlement';
import { upsertRecords } from '../src/models/recordsByYear';
import type { Settings } from '../src/models/settings';
import type { Services } from '../src/services/services';
import { Repository } from '../src/services/storage/repository';
import { createStore } from '../src/store/createStore';
import { loadAppData } from '../src/store/storage/storageThunks';
import type { Region } from '../src/utils/formatters';
import { toLocalDateTime } from '../src/utils/zonedTime';
import { createFakeFiles } from './fakeFiles';
import { createFakeStorage } from './fakeStorage';
import { createFakeWidgetBridge } from './fakeWidgetBridge';

const DEFAULT_REGION: Region = {
  numberLocale: 'en-US',
  dateLocale: 'en-GB',
  currency: 'USD',
  decimalSeparator: '.',
  firstWeekday: 1,
  uses24HourClock: true,
};

export type ServiceOptions = {
  timeZone?: string;
  region?: Partial<Region>;
  billingState?: FakeBillingState;
};
export type SeedOptions = {
  records?: DayRecord[];
  settings?: Partial<Settings>;
  data?: Partial<AppData>;
};
export type TestServices = ReturnType<typeof createTestServices>;

/** Builds a phone with empty storage. Ids are `id-1`, `id-2` and so on. */
export function createTestServices({
  timeZone = 'UTC',
  region,
  billingState = 'none',
}: ServiceOptions = {}) {
  const clock = createFakeClock(timeZone);
  const billing = createFakeBilling(clock);
  billing.setState(billingState);
  let idCount = 0;
  return {
    billing,
    clock,
    exactAlarms: createFakeExactAlarms(),
    files: createFakeFiles(),
    notifications: createFakeNotifications(clock),
    storage: createFakeStorage(),
    system: createFakeSystem({
      getRegion: () => ({ ...DEFAULT_REGION, ...region }),
      generateId: () => `id-${(idCount += 1)}`,
      playHaptic: () => undefined,
      addForegroundListener: () => () => undefined,
      openUrl: async () => undefined,
      openAppSettings: async () => undefined,
    }),
    widgets: createFakeWidgetBridge(),
    DateTimePicker: () => null,
  } satisfies Services;
}

/** Stores an onboarded user. The onboarding date is that of the first record, or today. */
export async function seedStorage(
  services: TestServices,
  { records = [], settings, data }: SeedOptions = {},
) {
  const { billing, clock, notifications, storage, system } = services;
  const now = clock.getNow();
  const defaults = createDefaultAppData(system.getRegion().currency, system.generateId);
  const onboardingDate = records[0]?.date ?? toLocalDateTime(now, clock.getTimeZone()).date;
  const entitlement = applyStoreEntitlement(NO_ENTITLEMENT, await billing.getEntitlement(), {
    now,
    isRestore: false,
  });

  notifications.setPermission('granted');
  const repository = new Repository(storage);
  await repository.loadState();
  await repository.saveChanges(
    {
      ...defaults,
      recordsByYear: upsertRecords({}, records),
      settings: {
        ...defaults.settings,
        onboarded: true,
        onboardingDate,
        backupPromptRecordCount: records.length,
        isWidgetHintDismissed: true,
        ...settings,
      },
      ...data,
    },
    entitlement,
  );
}

/** Launches the store without any screen. */
export async function launchStore(services: Services) {
  const store = createStore(services);
  await store.dispatch(loadAppData());
  return store;
}
