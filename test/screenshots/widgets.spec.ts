import type { Page } from '@playwright/test';

import { buildScenarioData, SCENARIOS } from '../../dev/scenarios';
import type { DayRecord } from '../../src/models/dayRecord';
import { upsertRecords } from '../../src/models/recordsByYear';
import type { Settings } from '../../src/models/settings';
import { Repository } from '../../src/services/storage/repository';
import { buildKeptRecords, buildRecord } from '../builders';
import { createFakeStorage } from '../fakeStorage';
import { test } from '../preview';

const TODAY = '2027-01-21';
const PANEL_VIEWPORT = { width: 400, height: 2400 };

type WidgetState = { records?: DayRecord[]; settings?: Partial<Settings>; time?: string };

const WIDGET_STATES: Record<string, WidgetState> = {
  setup: { settings: { onboarded: false } },
  unanswered: {},
  yesterday: { time: '2027-01-22T00:20:00Z', settings: { dialFinish: 'graphite' } },
  kept: { records: [buildRecord(TODAY, 'kept')] },
  essentials: { records: [buildRecord(TODAY, 'essentials')], settings: { dialFinish: 'jade' } },
  frozen: { records: [buildRecord(TODAY, 'frozen')], settings: { dialFinish: 'aurora' } },
  spent: { records: [buildRecord(TODAY, 'spent')] },
  'four-digits-unanswered': {
    records: buildKeptRecords('2023-01-01', '2027-01-20'),
    settings: { dialFinish: 'rose' },
  },
  'four-digits-kept': {
    records: buildKeptRecords('2023-01-01', TODAY),
    settings: { dialFinish: 'brass' },
  },
};

async function storeWidgetState(page: Page, { records = [], settings }: WidgetState) {
  const data = buildScenarioData(SCENARIOS.pro, {
    today: TODAY,
    now: Date.parse(TODAY),
    currency: 'USD',
  });
  const storage = createFakeStorage();
  await new Repository(storage).replaceData({
    ...data,
    recordsByYear: upsertRecords(data.recordsByYear, records),
    settings: { ...data.settings, ...settings },
  });
  await page.evaluate(
    (values) => Object.assign(localStorage, values),
    Object.fromEntries(storage.values),
  );
}

test.skip(
  ({ viewport, colorScheme }) => viewport?.width !== 390 || colorScheme !== 'light',
  'The previews have fixed sizes and show both colour schemes.',
);

for (const [stateName, state] of Object.entries(WIDGET_STATES)) {
  test(`captures the ${stateName} widgets`, async ({ preview, page }) => {
    await page.setViewportSize(PANEL_VIEWPORT);
    await preview.open('pro', state.time);
    await storeWidgetState(page, state);
    await page.reload();
    await preview.openPanel();
    await preview.press('Widgets', 'tab');

    await page
      .getByTestId('widget-previews')
      .screenshot({ path: `screenshots/widgets/${stateName}.png` });
  });
}
