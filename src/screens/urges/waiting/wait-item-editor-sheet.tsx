import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { AmountField } from '../../../components/amount-field';
import { FormSheet } from '../../../components/form-sheet';
import { TextField } from '../../../components/text-field';
import { showToast } from '../../../components/toast';
import { createAmountFieldSchema, formatAmountInput } from '../../../models/amount';
import { noteSchema } from '../../../models/fieldSchemas';
import { type WaitItemFields, waitItemSchema } from '../../../models/waitItem';
import type { RouteProps } from '../../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectAmountFormat } from '../../../store/settings/formatSelectors';
import { selectCurrency } from '../../../store/settings/settingsSlice';
import { saveWaitItem, selectWaitItems } from '../../../store/urges/waitItemsSlice';
import { useWaitItemActions } from './useWaitItemActions';

export function WaitItemEditorSheet({
  navigation,
  route,
}: RouteProps<'WaitItemEditor'>): ReactElement {
  const dispatch = useAppDispatch();
  const amountFormat = useAppSelector(selectAmountFormat);
  const currency = useAppSelector(selectCurrency);
  const item = useAppSelector(selectWaitItems).find(({ id }) => id === route.params?.id);
  const { deleteItem } = useWaitItemActions();

  const form = useForm({
    defaultValues: {
      name: item?.name ?? '',
      price: formatAmountInput(item?.price, amountFormat),
      note: item?.note ?? '',
    },
    resolver: zodResolver(
      waitItemSchema.pick({ name: true }).extend({
        price: createAmountFieldSchema(amountFormat, item?.price),
        note: noteSchema.transform((note) => note || undefined),
      }),
    ),
  });

  function handleSave(fields: WaitItemFields): boolean {
    const result = dispatch(saveWaitItem(item, fields));
    if (result.ok) showToast(item ? 'Item saved' : 'On your waiting list');
    else navigation.navigate('Paywall', { limit: result.reason });
    return result.ok;
  }

  return (
    <FormSheet
      title={item ? 'Edit item' : 'Wait on it'}
      form={form}
      saveLabel={item ? 'Save' : 'Wait 24 hours'}
      onSave={handleSave}
      removeAction={item && { label: 'Delete this item', onRemove: () => deleteItem(item) }}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="What do you want to buy?"
      />
      <AmountField control={form.control} name="price" label="Price" currency={currency} />
      <TextField
        control={form.control}
        name="note"
        label="Link or note"
        placeholder="Optional"
        autoCapitalize="none"
        multiline
      />
    </FormSheet>
  );
}
