import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet } from '../../../components/form-sheet';
import { Text } from '../../../components/text';
import { TextField } from '../../../components/text-field';
import { showToast } from '../../../components/toast';
import { urgeReasonSchema } from '../../../models/settings';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSettings, settingsChanged } from '../../../store/settings/settingsSlice';

const formSchema = z.object({ reason: urgeReasonSchema });

export function UrgeReasonSheet(): ReactElement {
  const dispatch = useAppDispatch();
  const { urgeReason = '' } = useAppSelector(selectSettings);
  const form = useForm({
    defaultValues: { reason: urgeReason },
    resolver: zodResolver(formSchema),
  });

  function saveReason({ reason }: { reason: string }): boolean {
    dispatch(settingsChanged({ urgeReason: reason || undefined }));
    showToast(reason ? 'Reason saved' : 'No reason set');
    return true;
  }

  return (
    <FormSheet title="My reason" form={form} onSave={saveReason}>
      <Text color="muted">What are you saving for? It shows while the urge timer runs.</Text>
      <TextField control={form.control} name="reason" label="Reason" placeholder="Lisbon in May" />
    </FormSheet>
  );
}
