import { selectRecordCount } from '../days/daySelectors';
import { selectSettings, settingsChanged } from '../settings/settingsSlice';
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

export function recordBackup(): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(settingsChanged({ lastBackupAt: clock.getNow() }));
    dispatch(dismissBackupPrompt());
  };
}
