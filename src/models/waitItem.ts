import { z } from 'zod';

import { DAY_MS } from '../utils/duration';
import { sumAmounts } from './amount';
import {
  amountSchema,
  createRequiredTextSchema,
  idSchema,
  noteSchema,
  timestampSchema,
} from './fieldSchemas';

export const MAX_WAIT_ITEM_NAME_LENGTH = 60;
export const WAIT_DURATION_MS = DAY_MS;

export const waitItemSchema = z.object({
  id: idSchema,
  name: createRequiredTextSchema(MAX_WAIT_ITEM_NAME_LENGTH, 'Enter a name.'),
  price: amountSchema.optional(),
  note: noteSchema.optional(),
  createdAt: timestampSchema,
  dueAt: timestampSchema,
  status: z.enum(['waiting', 'ready', 'letGo', 'bought']),
  resolvedAt: timestampSchema.optional(),
});
export type WaitItem = z.infer<typeof waitItemSchema>;
export type WaitItemFields = Pick<WaitItem, 'name' | 'price' | 'note'>;
export type WaitDecision = 'letGo' | 'bought' | 'waitAgain';

export function isWaitItemOpen({ status }: WaitItem): boolean {
  return status === 'waiting' || status === 'ready';
}

/** Readiness follows from `dueAt`, so no write is needed when an item becomes due. */
export function isWaitItemReady(item: WaitItem, now: number): boolean {
  return isWaitItemOpen(item) && item.dueAt <= now;
}

/** Sorted by `dueAt`, so the ready items come first. */
export function listOpenItems(items: readonly WaitItem[]): WaitItem[] {
  return items.filter(isWaitItemOpen).sort((left, right) => left.dueAt - right.dueAt);
}

export function countReadyItems(items: readonly WaitItem[], now: number): number {
  return items.filter((item) => isWaitItemReady(item, now)).length;
}

export function createWaitItem(id: string, fields: WaitItemFields, now: number): WaitItem {
  return { id, ...fields, createdAt: now, dueAt: now + WAIT_DURATION_MS, status: 'waiting' };
}

export function applyWaitDecision(item: WaitItem, decision: WaitDecision, now: number): WaitItem {
  if (decision === 'waitAgain')
    return { ...item, status: 'waiting', dueAt: now + WAIT_DURATION_MS };
  return { ...item, status: decision, resolvedAt: now };
}

export function countLetGoItems(items: readonly WaitItem[]): number {
  return items.filter((item) => item.status === 'letGo').length;
}

export function sumLetGoPrices(items: readonly Pick<WaitItem, 'status' | 'price'>[]): number {
  return sumAmounts(items.filter((item) => item.status === 'letGo').map((item) => item.price));
}

/** Returns the first http or https URL in `note`. Other schemes are never opened. */
export function findWebUrl(note: string | undefined): string | undefined {
  return note?.match(/(?:^|[\s(])(https?:\/\/\S*[^\s.,;:!?)])/i)?.[1];
}
