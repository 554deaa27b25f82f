import { useState } from 'react';

import { useConfirmDialog } from '../../components/confirm-dialog';
import { showToast } from '../../components/toast';
import { useAppDispatch } from '../../store/hooks';
import { recordBackup } from '../../store/transfer/backupPrompt';
import { exportBackup } from '../../store/transfer/exportThunks';
import type { AppThunk } from '../../store/types';

type FileExport = { isExporting: boolean; startExport(): Promise<void> };

/** Runs one of the export thunks and reports its failure. */
export function useFileExport(
  createThunk: () => AppThunk<Promise<void>>,
  onShared?: () => void,
): FileExport {
  const dispatch = useAppDispatch();
  const [isExporting, setIsExporting] = useState(false);

  async function startExport(): Promise<void> {
    if (isExporting) return;
    setIsExporting(true);
    try {
      await dispatch(createThunk());
      onShared?.();
    } catch {
      showToast('The file couldn’t be shared. Free some space and try again.');
    }
    setIsExporting(false);
  }

  return { isExporting, startExport };
}

/** The share sheet does not report a cancellation, so the user confirms that the backup exists. */
export function useBackupExport(): FileExport {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmDialog();
  return useFileExport(exportBackup, async () => {
    const isSaved = await requestConfirmation({
      title: 'Did you save the backup?',
      message: 'Keep it somewhere that you can reach without this phone.',
      confirmLabel: 'Yes, it’s saved',
      cancelLabel: 'Not yet',
    });
    if (isSaved) dispatch(recordBackup());
  });
}
