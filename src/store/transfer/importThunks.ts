import {
  type Backup,
  MAX_BACKUP_BYTE_COUNT,
  OVERSIZED_BACKUP_MESSAGE,
  parseBackup,
} from '../../models/backup';
import {
  MAX_IMPORT_BYTE_COUNT,
  OVERSIZED_IMPORT_MESSAGE,
  parseDayCsvInBatches,
} from '../../models/dayCsv';
import { applyImportPlan, createImportPlan, type ImportPlan } from '../../models/importPlan';
import { countRecords } from '../../models/recordsByYear';
import { selectIsPro } from '../billing/entitlementSlice';
import { requestNotificationPermission } from '../notifications/permissionThunks';
import { selectAppData } from '../storage/storageSlice';
import { replaceAppData } from '../storage/storageThunks';
import type { AppThunk } from '../types';

const UNREADABLE_FILE_MESSAGE =
  'That file couldn’t be opened. Save a copy on this phone, as UTF-8 text, and choose it again.';

type OnProgress = (fraction: number) => void;

/** `undefined` means that the user closed the file picker. `error` is shown to the user. */
export type FilePreview = { backup: Backup } | { plan: ImportPlan } | { error: string } | undefined;

function pickTextFile(
  maxByteCount: number,
  oversizedMessage: string,
  onProgress: OnProgress,
): AppThunk<Promise<string | { error: string } | undefined>> {
  return async (_dispatch, _getState, { files }) => {
    try {
      const file = await files.pickFile();
      if (!file) return undefined;
      if (file.byteCount > maxByteCount) return { error: oversizedMessage };
      onProgress(0);
      return await file.readText();
    } catch {
      return { error: UNREADABLE_FILE_MESSAGE };
    }
  };
}

export function previewBackupFile(onProgress: OnProgress): AppThunk<Promise<FilePreview>> {
  return async (dispatch) => {
    const picked = await dispatch(
      pickTextFile(MAX_BACKUP_BYTE_COUNT, OVERSIZED_BACKUP_MESSAGE, onProgress),
    );
    return typeof picked === 'string' ? parseBackup(picked) : picked;
  };
}

export function previewCsvFile(onProgress: OnProgress): AppThunk<Promise<FilePreview>> {
  return async (dispatch, getState) => {
    const picked = await dispatch(
      pickTextFile(MAX_IMPORT_BYTE_COUNT, OVERSIZED_IMPORT_MESSAGE, onProgress),
    );
    if (typeof picked !== 'string') return picked;

    const parsed = await parseDayCsvInBatches(picked, (fraction) => {
      onProgress(fraction);
      // A macrotask between batches lets the progress bar render.
      return new Promise((resolve) => setTimeout(resolve));
    });
    const [firstError] = parsed.errors;
    if (firstError && firstError.lineNumber === undefined) return { error: firstError.message };
    return { plan: createImportPlan(parsed, selectAppData(getState())) };
  };
}

export function restoreBackup(
  { createdAt, data }: Backup,
  onProgress?: OnProgress,
): AppThunk<Promise<boolean>> {
  const settings = {
    ...data.settings,
    onboarded: true,
    lastBackupAt: createdAt,
    backupPromptRecordCount: countRecords(data.recordsByYear),
  };
  return async (dispatch) => {
    const isRestored = await dispatch(
      replaceAppData(({ widgetInbox }) => ({ ...data, settings, widgetInbox }), onProgress),
    );
    // A restore on a new phone skips the onboarding step that asks for permission.
    if (isRestored && settings.isReminderEnabled) void dispatch(requestNotificationPermission());
    return isRestored;
  };
}

export function importCsv(
  plan: ImportPlan,
  overwriteConflicts: boolean,
  onProgress?: OnProgress,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { clock, system }) => {
    const options = {
      overwriteConflicts,
      isPro: selectIsPro(getState()),
      now: clock.getNow(),
      generateId: system.generateId,
    };
    return dispatch(replaceAppData((data) => applyImportPlan(data, plan, options), onProgress));
  };
}
