import { type ReactElement, useEffect, useState } from 'react';

import { EmptyState } from '../../components/empty-state';
import { Notice } from '../../components/notice';
import { ProgressBar } from '../../components/progress-bar';
import { Screen, ScrollContent, StackScreen } from '../../components/screen';
import { showToast } from '../../components/toast';
import { useBackHandler } from '../../components/useBackHandler';
import type { RouteProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import {
  type FilePreview,
  importCsv,
  previewBackupFile,
  previewCsvFile,
  restoreBackup,
} from '../../store/transfer/importThunks';
import type { AppThunk } from '../../store/types';
import { BackupPreview } from './backup-preview';
import { CsvPreview } from './csv-preview';
import { FileChoices } from './file-choices';
import { WRITE_FAILURE_MESSAGE } from './transferText';

export function ImportScreen({ navigation, route }: RouteProps<'Import'>): ReactElement {
  const { isBackupOnly } = route.params;
  const dispatch = useAppDispatch();
  const [preview, setPreview] = useState<FilePreview>();
  const [progress, setProgress] = useState<number>();
  const isWriting = progress !== undefined && preview !== undefined;

  // A change made on another screen during the write would be replaced by it.
  useBackHandler(isWriting, () => undefined);
  useEffect(() => navigation.setOptions({ gestureEnabled: !isWriting }), [isWriting, navigation]);

  async function chooseFile(previewFile: typeof previewCsvFile): Promise<void> {
    setPreview(undefined);
    const result = await dispatch(previewFile(setProgress));
    setProgress(undefined);
    setPreview(result);
  }

  async function writeData(
    thunk: AppThunk<Promise<boolean>>,
    successMessage: string,
  ): Promise<void> {
    setProgress(0);
    if (await dispatch(thunk)) {
      showToast(successMessage);
      // From onboarding or recovery, the navigator has been replaced by the main one already.
      if (!isBackupOnly && navigation.isFocused()) navigation.goBack();
    } else {
      setProgress(undefined);
      setPreview({ error: WRITE_FAILURE_MESSAGE });
    }
  }

  if (progress !== undefined) {
    return (
      <Screen>
        <ScrollContent>
          <EmptyState
            icon="download-outline"
            title={isWriting ? 'Saving' : 'Reading the file'}
            message={`${Math.round(progress * 100)}% done`}
          >
            <ProgressBar fraction={progress} />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }
  if (preview && 'backup' in preview) {
    return (
      <StackScreen title="Restore a backup">
        <BackupPreview
          backup={preview.backup}
          onRestore={() => writeData(restoreBackup(preview.backup, setProgress), 'Backup restored')}
          onCancel={() => setPreview(undefined)}
        />
      </StackScreen>
    );
  }
  if (preview && 'plan' in preview) {
    return (
      <StackScreen title="Import a CSV file">
        <CsvPreview
          plan={preview.plan}
          onImport={(overwriteConflicts) =>
            writeData(importCsv(preview.plan, overwriteConflicts, setProgress), 'Import finished')
          }
          onCancel={() => setPreview(undefined)}
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen title={isBackupOnly ? 'Restore' : 'Restore or import'}>
      <ScrollContent>
        {preview && <Notice isWarning message={preview.error} />}
        <FileChoices
          onChooseBackup={() => chooseFile(previewBackupFile)}
          onChooseCsv={isBackupOnly ? undefined : () => chooseFile(previewCsvFile)}
        />
      </ScrollContent>
    </StackScreen>
  );
}
