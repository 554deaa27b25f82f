import { z } from 'zod';

import type { DateKey } from '../utils/dateKey';
import { applyDayChange, type DayRecord } from './dayRecord';
import { dateKeySchema, idSchema } from './fieldSchemas';
import { findRecord, type RecordsByYear } from './recordsByYear';

export const widgetAnswerSchema = z.object({
  id: idSchema,
  date: dateKeySchema,
  state: z.enum(['kept', 'spent']),
});
export type WidgetAnswer = z.infer<typeof widgetAnswerSchema>;

export const widgetInboxSchema = z.object({
  /** The imported answers that the widgets may still hold. */
  importedAnswerIds: z.array(idSchema),
  /** Answers that differ from a stored record and await the user's confirmation. */
  conflictingAnswers: z.array(widgetAnswerSchema),
});
export type WidgetInbox = z.infer<typeof widgetInboxSchema>;

export const EMPTY_WIDGET_INBOX: WidgetInbox = { importedAnswerIds: [], conflictingAnswers: [] };

/**
 * Creates a record for each answer whose date has none. An answer never overwrites a record: it is
 * a conflict if its state differs. The free window does not apply, because each answer was given
 * on its own date, however late it is imported.
 */
export function resolveWidgetAnswers(
  answers: readonly WidgetAnswer[],
  recordsByYear: RecordsByYear,
  now: number,
): { records: DayRecord[]; conflictingAnswers: WidgetAnswer[] } {
  const newRecords = new Map<DateKey, DayRecord>();
  const conflictingAnswers: WidgetAnswer[] = [];
  for (const answer of answers) {
    const { date, state } = answer;
    const existingRecord = newRecords.get(date) ?? findRecord(recordsByYear, date);
    if (!existingRecord) {
      newRecords.set(date, applyDayChange(undefined, { date, state, source: 'widget' }, now));
    } else if (existingRecord.state !== state) {
      conflictingAnswers.push(answer);
    }
  }
  return { records: [...newRecords.values()], conflictingAnswers };
}
