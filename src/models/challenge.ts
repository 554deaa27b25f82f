import { z } from 'zod';

import { amountSchema, createRequiredTextSchema, dateKeySchema, idSchema } from './fieldSchemas';

export const MAX_CHALLENGE_NAME_LENGTH = 60;
export const MAX_CHALLENGE_DAY_COUNT = 366;

const dayCountSchema = z.number().int().min(1).max(MAX_CHALLENGE_DAY_COUNT);

export const challengeSchema = z.object({
  id: idSchema,
  name: createRequiredTextSchema(MAX_CHALLENGE_NAME_LENGTH, 'Enter a name.'),
  startDate: dateKeySchema,
  lengthDays: dayCountSchema,
  targetSaving: amountSchema.optional(),
  targetNoSpendDays: dayCountSchema.optional(),
  status: z.enum(['active', 'done', 'abandoned']),
  abandonedDate: dateKeySchema.optional(),
});
export type Challenge = z.infer<typeof challengeSchema>;
