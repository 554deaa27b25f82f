import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './text-field';

export function AmountField<TValues extends FieldValues, TOutput>({
  currency,
  ...props
}: TextFieldProps<TValues, TOutput> & { currency: string }): ReactElement {
  return <TextField inputMode="decimal" placeholder="Optional" unit={currency} {...props} />;
}
