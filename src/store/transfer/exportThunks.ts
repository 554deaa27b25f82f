import { serializeBackup } from '../../models/backup';
import { serializeDayCsv } from '../../models/dayCsv';
import { toCsvRows } from '../../models/importPlan';
import { listRecords } from '../../models/recordsByYear';
import { readRawValues } from '../../services/storage/readStorage';
import { selectToday } from '../device/deviceSlice';
import { selectAppData } from '../storage/storageSlice';
import type { AppThunk } from '../types';

export function exportCsv(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { files }) => {
    const { recordsByYear, categories } = selectAppData(getState());
    return files.shareFile({
      name: `unspent-${selectToday(getState())}.csv`,
      mimeType: 'text/csv',
      text: serializeDayCsv(toCsvRows(listRecords(recordsByYear), categories)),
    });
  };
}

export function exportBackup(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { clock, files }) =>
    files.shareFile({
      name: `unspent-backup-${selectToday(getState())}.json`,
      mimeType: 'application/json',
      text: serializeBackup(selectAppData(getState()), clock.getNow()),
    });
}

export function exportRawData(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { files, storage }) =>
    files.shareFile({
      name: `unspent-raw-data-${selectToday(getState())}.json`,
      mimeType: 'application/json',
      text: JSON.stringify(await readRawValues(storage), null, 2),
    });
}
