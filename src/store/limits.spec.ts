import { buildRecord, buildWaitItem } from '../../test/builders';
import { createTestServices, launchStore, seedStorage } from '../../test/testServices';
import { addCategory } from './categories/categoryThunks';
import { saveChallenge } from './challenges/challengesSlice';
import { deleteDayRecord, saveDayRecord } from './days/dayThunks';
import { setDialFinish } from './settings/settingsSlice';
import { selectAppData } from './storage/storageSlice';
import type { AppThunk } from './types';
import { saveWaitItem } from './urges/waitItemsSlice';

it.each<[string, AppThunk<unknown>]>([
  ['history', saveDayRecord({ date: '2026-01-01', state: 'spent' })],
  ['history', deleteDayRecord('2026-01-01')],
  ['freezes', saveDayRecord({ date: '2027-01-21', state: 'frozen' })],
  ['categories', addCategory('Medicine')],
  ['waitItems', saveWaitItem(undefined, { name: 'Desk' })],
  [
    'challenges',
    saveChallenge(undefined, { name: 'Week', startDate: '2027-01-21', lengthDays: 7 }),
  ],
  ['dialFinishes', setDialFinish('jade')],
])('enforces the %s limit in the thunk (%#)', async (reason, thunk) => {
  jest.useFakeTimers({ now: Date.parse('2027-01-21T20:00Z') });
  const services = createTestServices();
  await seedStorage(services, {
    records: [buildRecord('2026-01-01', 'kept'), buildRecord('2027-01-05', 'frozen')],
    data: {
      waitItems: ['Lamp', 'Shoes', 'Kettle'].map((name) =>
        buildWaitItem(name, '2027-01-21T10:00Z'),
      ),
    },
  });
  const store = await launchStore(services);
  const initialData = selectAppData(store.getState());

  expect(store.dispatch(thunk)).toEqual({ ok: false, reason });
  expect(selectAppData(store.getState())).toBe(initialData);
});
