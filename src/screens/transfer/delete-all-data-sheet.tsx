import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { TextField } from '../../components/text-field';
import { showToast } from '../../components/toast';
import { selectRecordCount } from '../../store/days/daySelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { deleteAllData, type DeletionOutcome } from '../../store/transfer/deleteAllData';
import { formatCount } from '../../utils/formatCount';
import { useBackupExport } from './useFileExport';

const formSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .regex(/^DELETE$/, 'Type DELETE in capital letters to confirm.'),
});

const OUTCOME_MESSAGES: Record<DeletionOutcome, string> = {
  deleted: 'All data deleted',
  incomplete: 'Your data is deleted, but a copy may remain. Uninstalling removes it.',
  failed: 'Nothing was deleted. Free some space and try again.',
};

export function DeleteAllDataSheet(): ReactElement {
  const dispatch = useAppDispatch();
  const recordCount = useAppSelector(selectRecordCount);
  const { isExporting, startExport } = useBackupExport();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { confirmation: '' },
    resolver: zodResolver(formSchema),
  });

  async function submitDeletion(): Promise<void> {
    showToast(OUTCOME_MESSAGES[await dispatch(deleteAllData())]);
  }

  return (
    <Sheet
      title="Delete all data?"
      footer={
        <>
          <Button
            variant="danger"
            label="Delete everything"
            isBusy={formState.isSubmitting}
            onPress={handleSubmit(submitDeletion)}
          />
          <Button
            variant="text"
            size="small"
            label="Back up first"
            isBusy={isExporting}
            onPress={startExport}
          />
        </>
      }
    >
      <Text color="muted">
        This removes {formatCount(recordCount, 'answered day')}, your lists, challenges and settings
        from this phone. It can’t be undone. A Pro purchase stays yours.
      </Text>
      <TextField
        control={control}
        name="confirmation"
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Sheet>
  );
}
