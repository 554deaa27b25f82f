import { z } from 'zod';

import { type AmountFormat, createAmountFieldSchema, formatAmountInput } from './amount';
import {
  type AnsweredState,
  answeredStateSchema,
  type DayChange,
  type DayRecord,
} from './dayRecord';
import { noteSchema } from './fieldSchemas';

export type DayFormValues = {
  state?: AnsweredState;
  amount: string;
  savedAmount: string;
  categoryIds: string[];
  note: string;
};

export function toDayFormValues(
  record: DayRecord | undefined,
  format: AmountFormat,
): DayFormValues {
  return {
    state: record?.state,
    amount: formatAmountInput(record?.amount, format),
    savedAmount: formatAmountInput(record?.savedAmount, format),
    categoryIds: record?.categoryIds ?? [],
    note: record?.note ?? '',
  };
}

export function createDayFormSchema(
  record: DayRecord | undefined,
  format: AmountFormat,
): z.ZodType<Omit<DayChange, 'date'>, DayFormValues> {
  return z.preprocess(
    // A kept day hides the amount field, so its text must not fail validation.
    (values: DayFormValues) => (values.state === 'kept' ? { ...values, amount: '' } : values),
    z.object({
      state: z.enum(answeredStateSchema.options, 'Choose how the day went.'),
      amount: createAmountFieldSchema(format, record?.amount),
      savedAmount: createAmountFieldSchema(format, record?.savedAmount),
      categoryIds: z.array(z.string()),
      note: noteSchema,
    }),
  );
}
