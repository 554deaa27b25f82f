import { serializeBackup } from '../../models/backup';
import { serializeDayCsv } from '../../models/dayCsv';
import { toCsvRows } from '../../models/importPlan';
import { listRecords } from '../../models/recordsByYear';
import { readRawValues } from '../../services/storage/readStorage';
import { selectRecordCount } from '../days/daySelectors';
import { selectToday } from '../device/deviceSlice';
import { selectSettings, settingsChanged } from '../settings/settingsSlice';
import { selectAppData } from '../storage/storageSlice';
import type { AppThunk, RootState } from '../types';

const BACKUP_PROMPT_INTERVAL_DAY_COUNT = 30;

export const selectIsBackupDue = (state: RootState): boolean =>
  selectRecordCount(state) - selectSettings(state).backupPromptRecordCount >=
  BACKUP_PROMPT_INTERVAL_DAY_COUNT;

export function dismissBackupPrompt(): AppThunk {
  return (dispatch, getState) => {
    dispatch(settingsChanged({ backupPromptRecordCount: selectRecordCount(getState()) }));
  };
}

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
  return async (dispatch, getState, { clock, files }) => {
    const now = clock.getNow();
    await files.shareFile({
      name: `unspent-backup-${selectToday(getState())}.json`,
      mimeType: 'application/json',
      text: serializeBackup(selectAppData(getState()), now),
    });
    dispatch(settingsChanged({ lastBackupAt: now }));
    dispatch(dismissBackupPrompt());
  };
}

export function exportRawData(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { files, storage }) =>
    files.shareFile({
      name: `unspent-raw-data-${selectToday(getState())}.json`,
      mimeType: 'application/json',
      text: JSON.stringify(await readRawValues(storage), null, 2),
    });
}
