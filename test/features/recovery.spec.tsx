import { screen } from '@testing-library/react-native';

import { buildKeptRecords } from '../builders';
import backupV1 from '../fixtures/backup-v1.json';
import { advanceTime, renderApp } from '../renderApp';
import { pressButton } from '../userActions';

const RECORDS = buildKeptRecords('2026-12-22', '2027-01-20');
const DAMAGED_TEXT = '[{"date":"2026-12-22","sta';

function renderUnreadableApp() {
  return renderApp({
    records: RECORDS,
    beforeLaunch({ storage }) {
      storage.shouldFailRead = (key) => key.endsWith(':settings');
      storage.writtenKeys.length = 0;
    },
  });
}

function renderDamagedApp() {
  return renderApp({
    records: RECORDS,
    beforeLaunch: ({ storage }) => storage.values.set('unspent:g1:days:2026', DAMAGED_TEXT),
  });
}

describe('unreadable storage', () => {
  it('shows the recovery screen and writes nothing', async () => {
    const { services } = await renderUnreadableApp();

    expect(screen.getByText('Your record couldn’t be opened')).toBeVisible();
    expect(services.storage.writtenKeys).toEqual([]);
  });

  it('shares the values that are readable', async () => {
    const { services } = await renderUnreadableApp();

    await pressButton('Share the raw data');

    expect(services.files.sharedFiles[0]?.text).toContain('2026-12-22');
  });

  it('retains the unreadable value when a backup is restored', async () => {
    const { services } = await renderUnreadableApp();
    services.storage.shouldFailRead = (key) => key === 'unspent:g1:settings';
    services.files.setNextPickedFile({ name: 'backup.json', text: JSON.stringify(backupV1) });

    for (const name of ['Restore from a backup', 'Choose a backup', 'Restore', 'Replace'])
      await pressButton(name);

    expect(screen.getByRole('button', { name: 'Settings' })).toBeVisible();
    expect(services.storage.values.has('unspent:g1:settings')).toBe(true);
  });

  it.each(['Retry', 'Go on with what is readable'])(
    'opens the whole record on "%s" once reading succeeds',
    async (buttonName) => {
      const { services } = await renderUnreadableApp();
      services.storage.shouldFailRead = () => false;

      await pressButton(buttonName);

      expect(screen.getByLabelText('30 day run')).toBeVisible();
    },
  );
});

describe('a damaged value', () => {
  it('is included in the shared raw data', async () => {
    const { services } = await renderDamagedApp();

    await pressButton('Share the raw data');

    expect(JSON.parse(services.files.sharedFiles[0]?.text ?? '')).toMatchObject({
      'unspent:g1:days:2026': DAMAGED_TEXT,
    });
  });

  it('is preserved when the user continues', async () => {
    const { services } = await renderDamagedApp();

    await pressButton('Go on with what is readable');
    await pressButton('Go on');

    expect(services.storage.values.get('unspent:recovery:g1:days:2026')).toBe(DAMAGED_TEXT);
  });

  it('does not block the next launch after the user continues', async () => {
    const { restartApp } = await renderDamagedApp();
    await pressButton('Go on with what is readable');
    await pressButton('Go on');

    await restartApp();

    expect(screen.getByLabelText('20 day run')).toBeVisible();
  });
});

it('asks for an update when storage has a newer format', async () => {
  await renderApp({
    beforeLaunch: ({ storage }) =>
      storage.values.set('unspent:activeGeneration', '{"formatVersion":2,"generation":1}'),
  });

  expect(screen.getByText('Unspent needs an update')).toBeVisible();
});

describe('a failed write', () => {
  it('is shown to the user', async () => {
    const { services } = await renderApp();
    services.storage.shouldFailWrite = () => true;

    await pressButton('No');

    expect(screen.getByText(/^Your latest change isn’t saved yet/)).toBeVisible();
  });

  it('is retried without user action', async () => {
    const { services, readStoredRecords } = await renderApp();
    services.storage.shouldFailWrite = () => true;
    await pressButton('No');

    services.storage.shouldFailWrite = () => false;
    await advanceTime(5_000);

    expect(await readStoredRecords()).toMatchObject([{ date: '2027-01-21', state: 'kept' }]);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
