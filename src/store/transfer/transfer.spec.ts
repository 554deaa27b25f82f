import fc from 'fast-check';

import { appDataArbitrary } from '../../../test/arbitraries';
import { buildKeptRecords } from '../../../test/builders';
import backupV1 from '../../../test/fixtures/backup-v1.json';
import {
  createTestServices,
  launchStore,
  type SeedOptions,
  seedStorage,
} from '../../../test/testServices';
import { toCsvRows } from '../../models/importPlan';
import { countRecords, listRecords } from '../../models/recordsByYear';
import type { AppData } from '../../models/appData';
import { selectAppData } from '../storage/storageSlice';
import type { AppThunk } from '../types';
import { deleteAllData } from './deleteAllData';
import { exportBackup, exportCsv } from './exportThunks';
import { importCsv, previewBackupFile, previewCsvFile, restoreBackup } from './importThunks';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-21T20:00Z') }));

async function launchSeededStore(options: SeedOptions) {
  const services = createTestServices();
  await seedStorage(services, options);
  const { dispatch } = await launchStore(services);
  return {
    storage: services.storage,

    async exportAndDelete(exportThunk: AppThunk<Promise<void>>) {
      await dispatch(exportThunk);
      const text = services.files.sharedFiles[0]?.text ?? '';
      await dispatch(deleteAllData());
      return text;
    },

    async applyFile(previewFile: typeof previewCsvFile, text: string) {
      services.files.setNextPickedFile({ name: 'file', text });
      const [preview] = await Promise.all([
        dispatch(previewFile(jest.fn())),
        jest.advanceTimersByTimeAsync(0),
      ]);
      if (!preview || 'error' in preview) throw new Error(`File refused: ${preview?.error}`);
      return dispatch(
        'plan' in preview ? importCsv(preview.plan, true) : restoreBackup(preview.backup),
      );
    },

    async readDataAfterRestart() {
      jest.clearAllTimers();
      services.storage.shouldFailWrite = () => false;
      return selectAppData((await launchStore(services)).getState());
    },
  };
}

function listCsvRows({ recordsByYear, categories }: AppData) {
  return toCsvRows(listRecords(recordsByYear), categories);
}

it('preserves all six columns through export, Delete all data and import', async () => {
  const nonEmptyDataArbitrary = appDataArbitrary.filter(
    (data) => countRecords(data.recordsByYear) > 0,
  );
  await fc.assert(
    fc.asyncProperty(nonEmptyDataArbitrary, async (data) => {
      const device = await launchSeededStore({ data });

      await device.applyFile(previewCsvFile, await device.exportAndDelete(exportCsv()));

      expect(listCsvRows(await device.readDataAfterRestart())).toEqual(listCsvRows(data));
    }),
    { seed: 20270123, numRuns: 40 },
  );
});

it('preserves everything through backup, Delete all data and restore', async () => {
  // A running timer advances with the clock, so it is not expected to come back unchanged.
  const idleDataArbitrary = appDataArbitrary.filter(
    (data) => data.urgeSession?.status !== 'running',
  );
  await fc.assert(
    fc.asyncProperty(idleDataArbitrary, async (data) => {
      const device = await launchSeededStore({ data });

      await device.applyFile(previewBackupFile, await device.exportAndDelete(exportBackup()));

      expect(await device.readDataAfterRestart()).toEqual({
        ...data,
        settings: {
          ...data.settings,
          lastBackupAt: Date.now(),
          backupPromptRecordCount: countRecords(data.recordsByYear),
        },
      });
    }),
    { seed: 20270124, numRuns: 40 },
  );
});

describe.each([
  ['a restore', previewBackupFile, JSON.stringify(backupV1)],
  [
    'an import',
    previewCsvFile,
    'date,state,categories\n2024-05-01,essentials,Vet\n2026-12-31,spent,\n2027-01-02,spent,',
  ],
])('%s', (_name, previewFile, text) => {
  /** Fails every write from `failingWriteIndex` on, as if the process had been killed there. */
  async function applyWithFailure(failingWriteIndex: number) {
    const device = await launchSeededStore({
      records: buildKeptRecords('2026-12-30', '2027-01-02'),
    });
    let writeCount = 0;
    device.storage.shouldFailWrite = () => (writeCount += 1) > failingWriteIndex;
    const isApplied = await device.applyFile(previewFile, text);
    return { isApplied, writeCount, data: await device.readDataAfterRestart() };
  }

  it('leaves all of the old data or all of the new when any write fails', async () => {
    const untouched = await applyWithFailure(0);
    const complete = await applyWithFailure(Infinity);
    expect(complete.data).not.toEqual(untouched.data);

    for (let writeIndex = 1; writeIndex < complete.writeCount; writeIndex += 1) {
      const { isApplied, data } = await applyWithFailure(writeIndex);

      expect(data).toEqual(isApplied ? complete.data : untouched.data);
    }
  });
});
