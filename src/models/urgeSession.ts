import { z } from 'zod';

import { idSchema, timestampSchema } from './fieldSchemas';

export const urgeSessionSchema = z.object({
  id: idSchema,
  startedAt: timestampSchema,
  endsAt: timestampSchema,
  status: z.enum(['running', 'paused', 'done', 'cancelled']),
  remainingMs: z.number().int().nonnegative(),
});
export type UrgeSession = z.infer<typeof urgeSessionSchema>;
