import type { ReactElement } from 'react';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { Icon } from '../../components/icon';
import { SummaryCard } from '../../components/summary-row';
import { Text } from '../../components/text';

type FileChoicesProps = { onChooseBackup(): void; onChooseCsv?(): void };

export function FileChoices({ onChooseBackup, onChooseCsv }: FileChoicesProps): ReactElement {
  if (!onChooseCsv) {
    return (
      <EmptyState
        icon="archive-outline"
        title="Bring your record back"
        message="Choose the backup that you saved. Its name starts with unspent-backup."
      >
        <Button label="Choose a backup" onPress={onChooseBackup} className="self-center px-6" />
      </EmptyState>
    );
  }

  const chevron = <Icon name="chevron-forward" size={16} color="muted" />;
  return (
    <>
      <SummaryCard
        tone="kept"
        icon="archive-outline"
        title="Restore a backup"
        subtitle="Choose the .json file that Unspent saved. It replaces everything here."
        trailing={chevron}
        onPress={onChooseBackup}
      />
      <SummaryCard
        tone="essentials"
        icon="grid-outline"
        title="Import a CSV file"
        subtitle="Adds days from an Unspent export, a spreadsheet or Loop Habit Tracker."
        trailing={chevron}
        onPress={onChooseCsv}
      />
      <Text variant="detail" color="muted" className="px-1">
        You’ll see what the file holds before anything changes.
      </Text>
    </>
  );
}
