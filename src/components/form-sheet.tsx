import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { Button } from './button';
import { Sheet } from './sheet';
import { useDiscardGuard } from './useDiscardGuard';

/** Each callback returns whether the sheet should close. */
type FormSheetProps<TValues extends FieldValues, TOutput> = {
  title: string;
  form: UseFormReturn<TValues, unknown, TOutput>;
  saveLabel?: string;
  onSave(values: TOutput): boolean;
  removeAction?: { label: string; onRemove(): Promise<boolean> | boolean };
  children: ReactNode;
};

/** A sheet that validates and saves `form`, and asks before it discards unsaved edits. */
export function FormSheet<TValues extends FieldValues, TOutput>({
  title,
  form,
  saveLabel = 'Save',
  onSave,
  removeAction,
  children,
}: FormSheetProps<TValues, TOutput>): ReactElement {
  const { isDirty } = useFormState({ control: form.control });
  const { closeRoute, isClosing } = useDiscardGuard(isDirty);

  function saveValues(values: TOutput): void {
    // Validation is asynchronous, so a double tap can submit twice before the sheet closes.
    if (!isClosing() && onSave(values)) closeRoute();
  }

  async function removeEntry(): Promise<void> {
    if (await removeAction?.onRemove()) closeRoute();
  }

  return (
    <Sheet
      title={title}
      canSwipeToClose={!isDirty}
      footer={
        <>
          <Button label={saveLabel} onPress={form.handleSubmit(saveValues)} />
          {removeAction && (
            <Button
              variant="dangerText"
              size="small"
              label={removeAction.label}
              onPress={removeEntry}
            />
          )}
        </>
      }
    >
      {children}
    </Sheet>
  );
}
