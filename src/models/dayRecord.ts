import { z } from 'zod';

import type { DateKey } from '../utils/dateKey';
import { sumAmounts } from './amount';
import {
  amountSchema,
  dateKeySchema,
  idSchema,
  MAX_AMOUNT,
  noteSchema,
  timestampSchema,
} from './fieldSchemas';

export const ANSWERED_STATES = ['kept', 'essentials', 'frozen', 'spent'] as const;
export const answeredStateSchema = z.enum(ANSWERED_STATES);
export type AnsweredState = z.infer<typeof answeredStateSchema>;

/** `unanswered` is the absence of a record and is never stored. */
export type DayState = AnsweredState | 'unanswered';

export const dayRecordSchema = z.object({
  date: dateKeySchema,
  state: answeredStateSchema,
  amount: amountSchema.optional(),
  savedAmount: amountSchema.optional(),
  categoryIds: z.array(idSchema),
  note: noteSchema.optional(),
  source: z.enum(['app', 'widget']),
  updatedAt: timestampSchema,
});
export type DayRecord = z.infer<typeof dayRecordSchema>;
export type DatedState = Pick<DayRecord, 'date' | 'state'>;

/** An omitted field retains its stored value; a field set to `undefined` is cleared. */
export type DayChange = DatedState &
  Partial<Pick<DayRecord, 'amount' | 'savedAmount' | 'categoryIds' | 'note' | 'source'>>;

export type StateCounts = Record<AnsweredState, number>;

export function applyDayChange(
  existingRecord: DayRecord | undefined,
  change: DayChange,
  now: number,
): DayRecord {
  const merged = { ...existingRecord, ...change };
  return {
    date: change.date,
    state: change.state,
    amount: change.state === 'kept' ? undefined : merged.amount,
    savedAmount: merged.savedAmount,
    categoryIds: change.state === 'essentials' ? (merged.categoryIds ?? []) : [],
    note: merged.note || undefined,
    source: change.source ?? 'app',
    updatedAt: now,
  };
}

/** Marks `date` as spent for `price`, added to earlier spending but not to an essentials amount. */
export function createPurchaseChange(
  date: DateKey,
  existingRecord: DayRecord | undefined,
  price: number | undefined,
): DayChange {
  const earlierAmount = existingRecord?.state === 'essentials' ? undefined : existingRecord?.amount;
  const amount =
    price === undefined ? earlierAmount : Math.min(MAX_AMOUNT, sumAmounts([earlierAmount, price]));
  return { date, state: 'spent', amount };
}

export function countStates(records: readonly Pick<DayRecord, 'state'>[]): StateCounts {
  const counts = { kept: 0, essentials: 0, frozen: 0, spent: 0 };
  for (const record of records) counts[record.state] += 1;
  return counts;
}

export function isNoSpendDay({ state }: Pick<DayRecord, 'state'>): boolean {
  return state === 'kept' || state === 'essentials';
}

export function countNoSpendDays(records: readonly Pick<DayRecord, 'state'>[]): number {
  return records.filter(isNoSpendDay).length;
}
