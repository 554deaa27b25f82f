import { applyStoreEntitlement, NO_ENTITLEMENT } from '../src/models/entitlement';
import type { PermissionStatus } from '../src/services/notifications/notificationService';
import { Repository } from '../src/services/storage/repository';
import { type AppStore, createStore } from '../src/store/createStore';
import { toLocalDateTime } from '../src/utils/zonedTime';
import { createDevServices, type DevServices } from './devServices';
import type { FakeBillingState, FakeFailureMode } from './fakeBilling';
import { buildScenarioData, type Scenario, SCENARIOS, type ScenarioName } from './scenarios';

const FAKE_STATE_KEY = 'unspent-dev:fakeState';

/** The state of the stand-ins that must outlive a reload, as a phone's would. */
type FakeState = {
  offsetMs: number;
  billingState: FakeBillingState;
  failureMode: FakeFailureMode;
  permission: PermissionStatus;
};

export type DevSession = { id: string; services: DevServices; store: AppStore };

function readFakeState({ billing, clock, notifications }: DevServices): FakeState {
  return {
    offsetMs: clock.getOffsetMs(),
    billingState: billing.getState(),
    failureMode: billing.getFailureMode(),
    permission: notifications.getPermission(),
  };
}

async function restoreFakeState({
  billing,
  clock,
  notifications,
  storage,
}: DevServices): Promise<void> {
  const state: FakeState | null = JSON.parse((await storage.getItem(FAKE_STATE_KEY)) ?? 'null');
  if (!state) return;
  clock.setOffsetMs(state.offsetMs);
  billing.setState(state.billingState);
  billing.setFailureMode(state.failureMode);
  notifications.setPermission(state.permission);
}

async function installScenario(
  scenario: Scenario,
  { billing, clock, notifications, storage, system }: DevServices,
): Promise<void> {
  billing.setState(scenario.billingState);
  billing.setTrialEligible(!scenario.hasProData);
  notifications.setPermission(scenario.isOnboarded ? 'granted' : 'undetermined');

  const now = clock.getNow();
  const today = toLocalDateTime(now, clock.getTimeZone()).date;
  const data = buildScenarioData(scenario, { today, now, currency: system.getRegion().currency });
  const entitlement = applyStoreEntitlement(NO_ENTITLEMENT, await billing.getEntitlement(), {
    now,
    isRestore: true,
  });
  const repository = new Repository(storage);
  await repository.replaceData(data);
  await repository.saveChanges(data, entitlement);
  await repository.removeInactiveData();
}

/** Launches the app on `scenarioName`, or on what was saved when it is undefined. */
export async function startDevSession(scenarioName?: ScenarioName): Promise<DevSession> {
  const services = createDevServices();
  await (scenarioName
    ? installScenario(SCENARIOS[scenarioName], services)
    : restoreFakeState(services));

  const store = createStore(services);
  store.subscribe(() =>
    services.storage.setItem(FAKE_STATE_KEY, JSON.stringify(readFakeState(services))),
  );
  return { id: services.system.generateId(), services, store };
}
