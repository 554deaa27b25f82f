import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { AmountField } from '../../components/amount-field';
import { useConfirmDialog } from '../../components/confirm-dialog';
import { FieldError } from '../../components/field-error';
import { FormSheet } from '../../components/form-sheet';
import { StatePicker } from '../../components/state-picker';
import { TextField } from '../../components/text-field';
import { hideToast } from '../../components/toast';
import { createDayFormSchema, toDayFormValues } from '../../models/dayForm';
import { findFreezeViolation } from '../../models/dayRules';
import type { RouteProps } from '../../navigation/routes';
import { selectDayRecord, selectDayRuleContext } from '../../store/days/daySelectors';
import { useAppSelector } from '../../store/hooks';
import { selectAmountFormat, selectFormatters } from '../../store/settings/formatSelectors';
import { selectCurrency } from '../../store/settings/settingsSlice';
import { CategoryChips } from './category-chips';
import { FreezeHint } from './freeze-hint';
import { useDayActions } from './useDayActions';

export function DayEditorSheet({ route }: RouteProps<'DayEditor'>): ReactElement {
  const { date } = route.params;
  const { formatDate } = useAppSelector(selectFormatters);
  const amountFormat = useAppSelector(selectAmountFormat);
  const currency = useAppSelector(selectCurrency);
  const record = useAppSelector((state) => selectDayRecord(state, date));
  const freezeViolation = findFreezeViolation(date, useAppSelector(selectDayRuleContext));
  const { saveDay, deleteDay } = useDayActions();
  const requestConfirmation = useConfirmDialog();

  const form = useForm({
    defaultValues: toDayFormValues(record, amountFormat),
    resolver: zodResolver(createDayFormSchema(record, amountFormat)),
  });
  const { control } = form;
  const { field: stateField, fieldState } = useController({ control, name: 'state' });
  const { field: categoriesField } = useController({ control, name: 'categoryIds' });

  // A pending Undo would change the record under the form.
  useEffect(hideToast, []);

  async function confirmDeletion(): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this day?',
      message: `${formatDate(date, 'full')} goes back to not yet answered, without its note and amounts.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    return isConfirmed && deleteDay(date);
  }

  return (
    <FormSheet
      title={formatDate(date, 'full')}
      form={form}
      onSave={(fields) => saveDay({ date, ...fields })}
      removeAction={record && { label: 'Delete this day', onRemove: confirmDeletion }}
    >
      <StatePicker
        label="How the day went"
        value={stateField.value}
        canFreeze={!freezeViolation}
        onChange={stateField.onChange}
      />
      <FieldError message={fieldState.error?.message} />
      {freezeViolation && <FreezeHint date={date} violation={freezeViolation} />}
      {stateField.value === 'essentials' && (
        <CategoryChips selectedIds={categoriesField.value} onChange={categoriesField.onChange} />
      )}
      <View className="flex-row gap-2.5">
        {stateField.value !== 'kept' && (
          <View className="flex-1">
            <AmountField control={control} name="amount" label="Amount" currency={currency} />
          </View>
        )}
        <View className="flex-1">
          <AmountField control={control} name="savedAmount" label="Saved" currency={currency} />
        </View>
      </View>
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="What helped, or what happened?"
        multiline
      />
    </FormSheet>
  );
}
