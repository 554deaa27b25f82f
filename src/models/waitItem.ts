import { z } from 'zod';

import {
  amountSchema,
  createRequiredTextSchema,
  idSchema,
  noteSchema,
  timestampSchema,
} from './fieldSchemas';

export const MAX_WAIT_ITEM_NAME_LENGTH = 60;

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
