import { useState } from 'react';

import { showToast } from '../../components/toast';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/types';

type FileExport = { isExporting: boolean; startExport(): Promise<void> };

/** Runs one of the export thunks and reports its failure. */
export function useFileExport(createThunk: () => AppThunk<Promise<void>>): FileExport {
  const dispatch = useAppDispatch();
  const [isExporting, setIsExporting] = useState(false);

  async function startExport(): Promise<void> {
    if (isExporting) return;
    setIsExporting(true);
    try {
      await dispatch(createThunk());
    } catch {
      showToast('The file couldn’t be shared. Free some space and try again.');
    }
    setIsExporting(false);
  }

  return { isExporting, startExport };
}
