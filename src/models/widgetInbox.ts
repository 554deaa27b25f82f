import { z } from 'zod';

import { dateKeySchema, idSchema } from './fieldSchemas';

export const widgetAnswerSchema = z.object({
  id: idSchema,
  date: dateKeySchema,
  state: z.enum(['kept', 'spent']),
});
export type WidgetAnswer = z.infer<typeof widgetAnswerSchema>;

export const widgetInboxSchema = z.object({
  importedAnswerIds: z.array(idSchema),
  /** Answers that differ from a stored record and await the user's confirmation. */
  conflictingAnswers: z.array(widgetAnswerSchema),
});
export type WidgetInbox = z.infer<typeof widgetInboxSchema>;

export const EMPTY_WIDGET_INBOX: WidgetInbox = { importedAnswerIds: [], conflictingAnswers: [] };
