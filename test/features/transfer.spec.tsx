import { screen } from '@testing-library/react-native';

import { buildKeptRecords, buildRecord } from '../builders';
import { advanceTime, emitEvent, renderApp } from '../renderApp';
import type { TestServices } from '../testServices';
import { fillField, openSetting, pressButton, pressRadio, pressSwitch } from '../userActions';

const RECORDS = [buildRecord('2027-01-20', 'kept', { note: 'Private note' })];
const CSV_TEXT = 'date,state\n2027-01-19,kept\n2027-01-20,spent\n2027-02-30,kept\n';

async function chooseFile(
  { files }: TestServices,
  buttonName: RegExp,
  text: string,
  byteCount?: number,
) {
  files.setNextPickedFile({ name: 'file', text, byteCount });
  await pressButton(buttonName);
  await advanceTime(10);
}

async function openImport() {
  const app = await renderApp({ records: RECORDS });
  await openSetting('Restore or import');
  return app;
}

async function deleteAllData() {
  await pressButton('Delete all data');
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');
}

describe('CSV import', () => {
  it('shows a rejected row with its line number before it writes', async () => {
    const { services, readStoredRecords } = await openImport();
    await chooseFile(services, /Import a CSV/, CSV_TEXT);

    await pressRadio('1 rejected');

    expect(screen.getByText('Line 4')).toBeVisible();
    expect(await readStoredRecords()).toEqual(RECORDS);
  });

  it('retains existing days by default', async () => {
    const { services, readStoredRecords } = await openImport();
    await chooseFile(services, /Import a CSV/, CSV_TEXT);

    await pressButton('Import 1 day');

    expect(await readStoredRecords()).toMatchObject([{ date: '2027-01-19' }, { state: 'kept' }]);
  });

  it('overwrites conflicting days on request', async () => {
    const { services, readStoredRecords } = await openImport();
    await chooseFile(services, /Import a CSV/, CSV_TEXT);

    await pressSwitch('Replace 1 conflicting day');
    await pressButton('Import 2 days');

    expect(await readStoredRecords()).toMatchObject([{ date: '2027-01-19' }, { state: 'spent' }]);
  });

  it('retains a reminder answer that arrives during the write', async () => {
    const { services, readStoredRecords } = await openImport();
    await chooseFile(services, /Import a CSV/, CSV_TEXT);
    const { setItem } = services.storage;
    services.storage.setItem = (key, value) =>
      new Promise((resolve) => setTimeout(() => resolve(setItem(key, value)), 100));
    await pressButton('Import 1 day');

    await emitEvent(() => services.notifications.tap('reminder-2027-01-21', 'kept'));
    await advanceTime(3_000);

    expect((await readStoredRecords()).map(({ date }) => date)).toEqual([
      '2027-01-19',
      '2027-01-20',
      '2027-01-21',
    ]);
  });

  it('refuses a file over 20 MB by its size alone', async () => {
    const { services } = await openImport();

    await chooseFile(services, /Import a CSV/, CSV_TEXT, 21 * 1024 * 1024);

    expect(screen.getByRole('alert')).toHaveTextContent(/20 MB/);
  });

  it('reports a full disk and retains the stored records', async () => {
    const { services, readStoredRecords } = await openImport();
    await chooseFile(services, /Import a CSV/, CSV_TEXT);
    services.storage.shouldFailWrite = (operation) => operation === 'setItem';

    await pressButton('Import 1 day');

    expect(screen.getByText(/^That couldn’t be saved, so nothing has changed/)).toBeVisible();
    expect(await readStoredRecords()).toEqual(RECORDS);
  });
});

it.each([
  ['an empty CSV file', /Import a CSV/, '', /empty/],
  ['an unrelated CSV file', /Import a CSV/, 'name,phone\nAda,555', /date/],
  ['an empty backup', /Restore a backup/, '', /empty/],
  [
    'a truncated backup',
    /Restore a backup/,
    '{"format":"unspent-backup","version":1,"da',
    /cut off/,
  ],
  ['an unrelated JSON file', /Restore a backup/, '{"name":"Ada"}', /isn’t an Unspent backup/],
  [
    'a newer backup',
    /Restore a backup/,
    '{"format":"unspent-backup","version":2}',
    /newer version/,
  ],
])('refuses %s with the reason', async (_name, buttonName, text, expectedReason) => {
  const { services, readStoredRecords } = await openImport();

  await chooseFile(services, buttonName, text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedReason);
  expect(await readStoredRecords()).toEqual(RECORDS);
});

describe('backup', () => {
  it('shows the date of the last backup', async () => {
    await renderApp({ today: '2027-01-21' });

    await openSetting('Back up, Never');
    await pressButton('Yes, it’s saved');

    expect(screen.getByLabelText('Back up, 21 Jan')).toBeVisible();
  });

  it('records no backup date when the share was cancelled', async () => {
    await renderApp();

    await openSetting('Back up, Never');
    await pressButton('Not yet');

    expect(screen.getByLabelText('Back up, Never')).toBeVisible();
  });

  it('records no backup date when sharing fails', async () => {
    const { services } = await renderApp();
    services.files.failNextShare();

    await openSetting('Back up, Never');

    expect(screen.getByLabelText('Back up, Never')).toBeVisible();
  });
});

describe('a restore on a new phone', () => {
  let services: TestServices;

  beforeEach(async () => {
    const oldPhone = await renderApp({ records: buildKeptRecords('2026-12-01', '2027-01-20') });
    await openSetting(/^Back up/);
    screen.unmount();
    ({ services } = await renderApp({ isFreshInstall: true }));

    await pressButton('Restore from a backup');
    await chooseFile(
      services,
      /Choose a backup/,
      oldPhone.services.files.sharedFiles[0]?.text ?? '',
    );
    await pressButton('Restore');
  });

  it('leads from onboarding to Today with the streak', () => {
    expect(screen.getByLabelText('51 day run')).toBeVisible();
  });

  it('requests notification permission for the reminder', () => {
    expect(services.notifications.getPermission()).toBe('granted');
  });
});

describe('Delete all data', () => {
  let services: TestServices;

  beforeEach(async () => {
    ({ services } = await renderApp({ records: RECORDS, billingState: 'lifetime' }));
    await openSetting(/^Export CSV/);
  });

  it('requires the typed confirmation', async () => {
    await pressButton('Delete all data');

    await pressButton('Delete everything');

    expect(screen.getByText('Type DELETE in capital letters to confirm.')).toBeVisible();
  });

  it('returns to onboarding', async () => {
    await deleteAllData();

    expect(screen.getByText('One question a night')).toBeVisible();
  });

  it('leaves no copy of a record in storage, recovery values included', async () => {
    services.storage.values.set('unspent:recovery:g1:days:2026', 'Private note');

    await deleteAllData();

    expect([...services.storage.values.values()].join()).not.toContain('Private note');
  });

  it('clears the file cache', async () => {
    await deleteAllData();

    expect(services.files.sharedFiles).toEqual([]);
  });

  it('clears pending and delivered notifications', async () => {
    const { notifications } = services;
    notifications.fire('reminder-2027-01-21');

    await deleteAllData();

    expect([...notifications.listPending(), ...notifications.listDelivered()]).toEqual([]);
  });

  it('clears the data of the widgets', async () => {
    services.widgets.addPendingAnswer({ id: 'tap', date: '2027-01-21', state: 'kept' });

    await deleteAllData();

    expect(services.widgets.getSnapshot()).toBeUndefined();
    expect(await services.widgets.readPendingAnswers()).toEqual([]);
  });

  it('retains the entitlement', async () => {
    await deleteAllData();

    expect(services.storage.values.get('unspent:entitlement')).toContain('"source":"lifetime"');
  });
});
