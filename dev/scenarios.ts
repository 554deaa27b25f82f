import { type AppData, createDefaultAppData } from '../src/models/appData';
import type { Challenge } from '../src/models/challenge';
import { upsertRecords } from '../src/models/recordsByYear';
import {
  applyWaitDecision,
  createWaitItem,
  type WaitDecision,
  type WaitItem,
} from '../src/models/waitItem';
import { type DateKey, shiftDate } from '../src/utils/dateKey';
import { HOUR_MS } from '../src/utils/duration';
import type { FakeBillingState } from './fakeBilling';
import { generateHistory } from './generateHistory';

export type Scenario = {
  dayCount: number;
  isOnboarded: boolean;
  hasProData: boolean;
  billingState: FakeBillingState;
};

export const SCENARIOS = {
  fresh: { dayCount: 0, isOnboarded: false, hasProData: false, billingState: 'none' },
  onboarded: { dayCount: 0, isOnboarded: true, hasProData: false, billingState: 'none' },
  free: { dayCount: 173, isOnboarded: true, hasProData: false, billingState: 'none' },
  pro: { dayCount: 173, isOnboarded: true, hasProData: true, billingState: 'subscribed' },
  lapsed: { dayCount: 173, isOnboarded: true, hasProData: true, billingState: 'none' },
  'ten-years': { dayCount: 3650, isOnboarded: true, hasProData: true, billingState: 'lifetime' },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;
export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

type SampleItem = Pick<WaitItem, 'name' | 'price' | 'note'> & {
  ageHours: number;
  decision?: WaitDecision;
};

const SAMPLE_ITEMS: SampleItem[] = [
  { name: 'Linen overshirt', price: 89, ageHours: 27 },
  { name: 'Wireless earbuds', price: 129, ageHours: 18.8, note: 'https://shop.example/earbuds' },
  { name: 'Ceramic planter', price: 24, ageHours: 2.3 },
  { name: 'Trail shoes', price: 140, ageHours: 150, decision: 'letGo' },
  { name: 'Cast iron pan', price: 45, ageHours: 336, decision: 'bought' },
  { name: 'Film camera', price: 172, ageHours: 1400, decision: 'letGo' },
];
const PRO_SAMPLE_ITEMS: SampleItem[] = [
  { name: 'Desk lamp', price: 58.5, ageHours: 1.5 },
  { name: 'Second monitor', ageHours: 0.5 },
];

function buildWaitItem({ ageHours, decision, ...fields }: SampleItem, now: number): WaitItem {
  const item = createWaitItem(`sample-${ageHours}`, fields, Math.round(now - ageHours * HOUR_MS));
  return decision ? applyWaitDecision(item, decision, item.dueAt) : item;
}

function buildChallenges(today: DateKey): Challenge[] {
  return [
    { name: 'No-buy month', startDate: shiftDate(today, -20), lengthDays: 31, targetSaving: 400 },
    { name: 'Lisbon fund', startDate: shiftDate(today, 11), lengthDays: 90, targetSaving: 900 },
    { name: 'Sale week', startDate: shiftDate(today, -59), lengthDays: 7, targetNoSpendDays: 4 },
  ].map((fields, index) => ({ id: `challenge-${index}`, status: 'active', ...fields }));
}

type ScenarioContext = { today: DateKey; now: number; currency: string; seed?: number };

/** Builds the data of `scenario`. Today is always unanswered. */
export function buildScenarioData(
  { dayCount, isOnboarded, hasProData }: Scenario,
  { today, now, currency, seed }: ScenarioContext,
): AppData {
  let idCount = 0;
  const defaults = createDefaultAppData(currency, () => `default-${(idCount += 1)}`);
  const proCategories = hasProData
    ? [{ id: 'medicine', name: 'Medicine', order: 4, archived: false }]
    : [];
  const categories = [...defaults.categories, ...proCategories];
  const items = [...(dayCount > 0 ? SAMPLE_ITEMS : []), ...(hasProData ? PRO_SAMPLE_ITEMS : [])];
  return {
    ...defaults,
    categories,
    recordsByYear: upsertRecords(
      {},
      generateHistory({ today, dayCount, categoryIds: categories.map(({ id }) => id), seed }),
    ),
    waitItems: items.map((item) => buildWaitItem(item, now)),
    challenges: hasProData ? buildChallenges(today) : [],
    settings: {
      ...defaults.settings,
      onboarded: isOnboarded,
      onboardingDate: isOnboarded ? shiftDate(today, -dayCount) : undefined,
      urgeReason: hasProData ? 'Lisbon in May' : undefined,
      isWidgetHintDismissed: dayCount > 0,
      backupPromptRecordCount: dayCount,
    },
  };
}
