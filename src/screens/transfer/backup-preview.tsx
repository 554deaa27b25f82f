import type { ReactElement } from 'react';

import { ActionBar } from '../../components/action-bar';
import { Button } from '../../components/button';
import { useConfirmDialog } from '../../components/confirm-dialog';
import { ControlRow, ListGroup } from '../../components/list-group';
import { Notice } from '../../components/notice';
import { ScrollContent } from '../../components/screen';
import { Text } from '../../components/text';
import { type AppDataSummary, type Backup, summarizeAppData } from '../../models/backup';
import { selectTimeZone } from '../../store/device/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { selectFormatters } from '../../store/settings/formatSelectors';
import { selectIsOnboarded } from '../../store/settings/settingsSlice';
import { selectAppData, selectIsStorageReady } from '../../store/storage/storageSlice';
import { formatCount } from '../../utils/formatCount';
import { toLocalDateTime } from '../../utils/zonedTime';

const COUNT_ROWS = [
  { field: 'dayCount', icon: 'calendar-clear-outline', label: 'Answered days' },
  { field: 'categoryCount', icon: 'home-outline', label: 'Categories' },
  { field: 'questionCount', icon: 'list-outline', label: 'Checklist questions' },
  { field: 'waitItemCount', icon: 'hourglass-outline', label: 'Waiting list items' },
  { field: 'challengeCount', icon: 'flag-outline', label: 'Challenges' },
] as const;

function DataSummary({ title, summary }: { title: string; summary: AppDataSummary }): ReactElement {
  const { formatDateRange } = useAppSelector(selectFormatters);
  const { firstDate, lastDate } = summary;
  return (
    <ListGroup
      title={title}
      footer={firstDate && lastDate && `Days: ${formatDateRange(firstDate, lastDate)}`}
    >
      {COUNT_ROWS.map(({ field, icon, label }) => (
        <ControlRow key={field} icon={icon} label={label}>
          <Text variant="bodyStrong">{summary[field]}</Text>
        </ControlRow>
      ))}
    </ListGroup>
  );
}

type BackupPreviewProps = { backup: Backup; onRestore(): void; onCancel(): void };

export function BackupPreview({ backup, onRestore, onCancel }: BackupPreviewProps): ReactElement {
  const { formatDate } = useAppSelector(selectFormatters);
  const timeZone = useAppSelector(selectTimeZone);
  const isStorageReady = useAppSelector(selectIsStorageReady);
  const isOnboarded = useAppSelector(selectIsOnboarded);
  const currentSummary = summarizeAppData(useAppSelector(selectAppData));
  const backupSummary = summarizeAppData(backup.data);
  const requestConfirmation = useConfirmDialog();
  const createdDate = formatDate(toLocalDateTime(backup.createdAt, timeZone).date, 'long');
  const hasCurrentData = isOnboarded || currentSummary.dayCount > 0;

  async function confirmRestore(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Replace everything?',
      message: `The backup’s ${formatCount(backupSummary.dayCount, 'day')}, lists and settings take the place of what is on this phone. This can’t be undone.`,
      confirmLabel: 'Replace',
      isDestructive: true,
    });
    if (isConfirmed) onRestore();
  }

  return (
    <>
      <ScrollContent>
        {!isStorageReady && (
          <Notice message="The data that can’t be read stays on this phone, set aside." />
        )}
        <DataSummary title={`In the backup from ${createdDate}`} summary={backupSummary} />
        {hasCurrentData && (
          <DataSummary title="On this phone, to be replaced" summary={currentSummary} />
        )}
      </ScrollContent>
      <ActionBar>
        <Button variant="secondary" label="Not now" onPress={onCancel} className="flex-1" />
        <Button
          label="Restore"
          onPress={isStorageReady && !hasCurrentData ? onRestore : confirmRestore}
          className="flex-1"
        />
      </ActionBar>
    </>
  );
}
