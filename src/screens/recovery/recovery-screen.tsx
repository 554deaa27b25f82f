import type { ReactElement } from 'react';

import { Button } from '../../components/button';
import { useConfirmDialog } from '../../components/confirm-dialog';
import { EmptyState } from '../../components/empty-state';
import { ListGroup, ListRow } from '../../components/list-group';
import { Screen, ScrollContent } from '../../components/screen';
import { showToast } from '../../components/toast';
import type { RouteProps } from '../../navigation/routes';
import { YEAR_NAME_PREFIX } from '../../services/storage/storageKeys';
import { selectRecordCount } from '../../store/days/daySelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectStorageState } from '../../store/storage/storageSlice';
import { acceptReadableData, loadAppData } from '../../store/storage/storageThunks';
import { exportRawData } from '../../store/transfer/exportThunks';
import { formatCount } from '../../utils/formatCount';
import { WRITE_FAILURE_MESSAGE } from '../transfer/transferText';
import { useFileExport } from '../transfer/useFileExport';

const SLICE_LABELS: Partial<Record<string, string>> = {
  categories: 'your categories',
  challenges: 'your challenges',
  checklist: 'your checklist',
  settings: 'your settings',
  urgeSession: 'the urge timer',
  waitItems: 'your waiting list',
};

function describeDamagedName(name: string): string {
  if (name.startsWith(YEAR_NAME_PREFIX)) return name.replace(YEAR_NAME_PREFIX, 'your days in ');
  return SLICE_LABELS[name] ?? 'the app’s own notes';
}

function describeDamagedNames(names: string[]): string {
  return names.map(describeDamagedName).join(' and ');
}

function describeProblem({ status, damagedNames }: ReturnType<typeof selectStorageState>): {
  title: string;
  message: string;
} {
  if (status === 'newerFormat') {
    return {
      title: 'Unspent needs an update',
      message:
        'Your record was saved by a newer version of the app. Update Unspent to open it. Nothing has been changed.',
    };
  }
  if (status === 'damaged') {
    return {
      title: 'Part of your record is damaged',
      message: `Unspent can’t fully read ${describeDamagedNames(damagedNames)}. Nothing has been changed or deleted.`,
    };
  }
  return {
    title: 'Your record couldn’t be opened',
    message:
      'This phone’s storage didn’t answer. Nothing has been changed or deleted. If Retry doesn’t help, restart the phone.',
  };
}

export function RecoveryScreen({ navigation }: RouteProps<'Recovery'>): ReactElement {
  const dispatch = useAppDispatch();
  const storageState = useAppSelector(selectStorageState);
  const recordCount = useAppSelector(selectRecordCount);
  const { isExporting, startExport } = useFileExport(exportRawData);
  const requestConfirmation = useConfirmDialog();

  async function retryLoad(): Promise<void> {
    if (!(await dispatch(loadAppData()))) showToast('It still can’t be read.');
  }

  async function confirmReadableData(): Promise<void> {
    // A read failure can be transient, in which case nothing has to be set aside.
    if (await dispatch(loadAppData())) return;
    const isConfirmed = await requestConfirmation({
      title: 'Go on with what is readable?',
      message: `You keep ${formatCount(recordCount, 'answered day')}. What can’t be read of ${describeDamagedNames(storageState.damagedNames)} is set aside on this phone, and you can still share it from Settings.`,
      confirmLabel: 'Go on',
    });
    if (isConfirmed && !(await dispatch(acceptReadableData()))) showToast(WRITE_FAILURE_MESSAGE);
  }

  return (
    <Screen>
      <ScrollContent>
        <EmptyState tone="spent" icon="medkit-outline" {...describeProblem(storageState)} />
        <Button label="Retry" onPress={retryLoad} />
        <ListGroup>
          <ListRow
            icon="share-outline"
            label="Share the raw data"
            isBusy={isExporting}
            onPress={startExport}
          />
          {storageState.status !== 'newerFormat' && (
            <ListRow
              icon="archive-outline"
              label="Restore from a backup"
              onPress={() => navigation.navigate('Import', { isBackupOnly: true })}
            />
          )}
          {(storageState.status === 'damaged' || recordCount > 0) && (
            <ListRow
              icon="play-outline"
              label="Go on with what is readable"
              onPress={confirmReadableData}
            />
          )}
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
