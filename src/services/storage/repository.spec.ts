import { createFakeStorage } from '../../../test/fakeStorage';
import storageV1 from '../../../test/fixtures/storage-v1.json';
import { type AppData, createDefaultAppData } from '../../models/appData';
import { Repository } from './repository';

const DEFAULT_DATA = createDefaultAppData('USD', () => 'id');

function openFixture() {
  const storage = createFakeStorage(Object.entries(storageV1));
  return { storage, repository: new Repository(storage) };
}

describe('loadState', () => {
  it('opens every value of the version 1 fixture unchanged', async () => {
    const { data, entitlement } = await openFixture().repository.loadState();

    expect({ ...data, entitlement }).toEqual({
      entitlement: JSON.parse(storageV1['unspent:entitlement']),
      categories: JSON.parse(storageV1['unspent:g3:categories']),
      checklist: JSON.parse(storageV1['unspent:g3:checklist']),
      waitItems: JSON.parse(storageV1['unspent:g3:waitItems']),
      urgeSession: JSON.parse(storageV1['unspent:g3:urgeSession']),
      challenges: JSON.parse(storageV1['unspent:g3:challenges']),
      settings: JSON.parse(storageV1['unspent:g3:settings']),
      widgetInbox: JSON.parse(storageV1['unspent:g3:widgetInbox']),
      recordsByYear: {
        2026: JSON.parse(storageV1['unspent:g3:days:2026']),
        2027: JSON.parse(storageV1['unspent:g3:days:2027']),
      },
    });
  });

  it('salvages the valid records of a year with one invalid record', async () => {
    const { storage, repository } = openFixture();
    storage.values.set(
      'unspent:g3:days:2026',
      storageV1['unspent:g3:days:2026'].replace('frozen', 'fr0zen'),
    );

    const { data } = await repository.loadState();

    expect(data.recordsByYear[2026]).toMatchObject([{ date: '2026-12-30' }]);
  });

  it('salvages the valid fields of the settings', async () => {
    const { storage, repository } = openFixture();
    storage.values.set(
      'unspent:g3:settings',
      storageV1['unspent:g3:settings'].replace('jade', 'j4de'),
    );

    const { data } = await repository.loadState();

    expect(data.settings).toMatchObject({ dialFinish: 'cobalt', currency: 'EUR', onboarded: true });
  });

  it('selects the latest complete generation when activeGeneration is invalid', async () => {
    const { storage, repository } = openFixture();
    storage.values.set('unspent:activeGeneration', '{');
    storage.values.set('unspent:g2:widgetInbox', '{}').set('unspent:g4:categories', '[]');

    expect((await repository.loadState()).generation).toBe(3);
  });

  it('reports a missing activeGeneration key as damage when data exists', async () => {
    const { storage, repository } = openFixture();
    storage.values.delete('unspent:activeGeneration');

    expect(await repository.loadState()).toMatchObject({
      generation: 3,
      damagedValues: [{ name: 'activeGeneration' }],
    });
  });
});

describe('saveChanges', () => {
  it('writes the days before the widget inbox', async () => {
    const { storage, repository } = openFixture();
    const { data, entitlement } = await repository.loadState();

    await repository.saveChanges(
      { ...(data as AppData), widgetInbox: DEFAULT_DATA.widgetInbox, recordsByYear: { 2027: [] } },
      entitlement,
    );

    expect(storage.writtenKeys).toEqual(['unspent:g3:days:2027', 'unspent:g3:widgetInbox']);
  });
});

describe('replaceData', () => {
  it('removes the previous generation', async () => {
    const { storage, repository } = openFixture();
    await repository.loadState();

    await repository.replaceData(DEFAULT_DATA);

    expect([...storage.values.keys()].filter((key) => key.includes(':g3:'))).toEqual([]);
  });

  it('retains a generation that failed to read, also across a later replacement', async () => {
    const { storage, repository } = openFixture();
    storage.shouldFailRead = (key) => key === 'unspent:g3:days:2026';
    await repository.loadState();

    await repository.replaceData(DEFAULT_DATA);
    await repository.replaceData(DEFAULT_DATA);

    expect(storage.values.get('unspent:g3:days:2026')).toBe(storageV1['unspent:g3:days:2026']);
  });

  it('removes the partial generation when the disk fills up', async () => {
    const { storage, repository } = openFixture();
    await repository.loadState();
    storage.shouldFailWrite = (operation) =>
      operation === 'setItem' && storage.writtenKeys.length >= 3;

    await expect(repository.replaceData(DEFAULT_DATA)).rejects.toThrow();

    expect(Object.fromEntries(storage.values)).toEqual(storageV1);
  });
});
