import { z } from 'zod';

export const MAX_AMOUNT = 999_999_999;
export const MAX_NOTE_LENGTH = 500;

export const idSchema = z.string().min(1);
export const dateKeySchema = z.iso.date();

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.number().int().nonnegative();

/** An amount in major currency units, such as 14.99. */
export const amountSchema = z.number().nonnegative().max(MAX_AMOUNT);

export function createOptionalTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`);
}

export function createRequiredTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return createOptionalTextSchema(maxLength).min(1, emptyMessage);
}

export const noteSchema = createOptionalTextSchema(MAX_NOTE_LENGTH);
