import { z } from 'zod';

import { createRequiredTextSchema, idSchema } from './fieldSchemas';

export const MIN_QUESTION_COUNT = 1;
export const MAX_QUESTION_COUNT = 30;
export const MAX_QUESTION_LENGTH = 120;

const DEFAULT_QUESTION_TEXTS = [
  'Did I want this before I saw it today?',
  'Do I own something that does the job?',
  'Will I still be using it in three months?',
  'Where will I keep it?',
  'What else could this money do?',
];

export const questionTextSchema = createRequiredTextSchema(
  MAX_QUESTION_LENGTH,
  'Enter a question.',
);

const checklistQuestionSchema = z.object({
  id: idSchema,
  text: questionTextSchema,
  order: z.number().int(),
});
export type ChecklistQuestion = z.infer<typeof checklistQuestionSchema>;

export const checklistSchema = z
  .array(checklistQuestionSchema)
  .min(MIN_QUESTION_COUNT)
  .max(MAX_QUESTION_COUNT);

export function createDefaultChecklist(generateId: () => string): ChecklistQuestion[] {
  return DEFAULT_QUESTION_TEXTS.map((text, order) => ({ id: generateId(), text, order }));
}
