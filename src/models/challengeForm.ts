import { z } from 'zod';

import { type AmountFormat, createAmountFieldSchema, formatAmountInput } from './amount';
import { type Challenge, challengeSchema, MAX_CHALLENGE_DAY_COUNT } from './challenge';

export type ChallengeFields = Pick<
  Challenge,
  'name' | 'startDate' | 'lengthDays' | 'targetSaving' | 'targetNoSpendDays'
>;
export type ChallengeFormValues = Record<keyof ChallengeFields, string>;

const DAY_COUNT_MESSAGE = `Enter a whole number from 1 to ${MAX_CHALLENGE_DAY_COUNT}.`;

function isDayCountText(text: string): boolean {
  return /^\d+$/.test(text) && challengeSchema.shape.lengthDays.safeParse(Number(text)).success;
}

export function toChallengeFormValues(
  fields: ChallengeFields,
  format: AmountFormat,
): ChallengeFormValues {
  return {
    name: fields.name,
    startDate: fields.startDate,
    lengthDays: String(fields.lengthDays),
    targetSaving: formatAmountInput(fields.targetSaving, format),
    targetNoSpendDays: String(fields.targetNoSpendDays ?? ''),
  };
}

export function createChallengeFormSchema(
  format: AmountFormat,
  initialTargetSaving?: number,
): z.ZodType<ChallengeFields, ChallengeFormValues> {
  return challengeSchema
    .pick({ name: true, startDate: true })
    .extend({
      lengthDays: z.string().trim().refine(isDayCountText, DAY_COUNT_MESSAGE).transform(Number),
      targetSaving: createAmountFieldSchema(format, initialTargetSaving),
      targetNoSpendDays: z
        .string()
        .trim()
        .refine((text) => text === '' || isDayCountText(text), DAY_COUNT_MESSAGE)
        .transform((text) => (text === '' ? undefined : Number(text))),
    })
    .refine(({ lengthDays, targetNoSpendDays = 0 }) => targetNoSpendDays <= lengthDays, {
      path: ['targetNoSpendDays'],
      message: 'Enter no more days than the challenge has.',
    });
}
