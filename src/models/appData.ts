import { z } from 'zod';

import { createDefaultCategories, essentialCategorySchema } from './category';
import { challengeSchema } from './challenge';
import { checklistSchema, createDefaultChecklist } from './checklistQuestion';
import type { RecordsByYear } from './recordsByYear';
import { DEFAULT_SETTINGS, settingsSchema } from './settings';
import { urgeSessionSchema } from './urgeSession';
import { waitItemSchema } from './waitItem';
import { EMPTY_WIDGET_INBOX, widgetInboxSchema } from './widgetInbox';

/** The slices that are each stored under one key. */
export const dataSlicesSchema = z.object({
  categories: z.array(essentialCategorySchema),
  checklist: checklistSchema,
  waitItems: z.array(waitItemSchema),
  urgeSession: urgeSessionSchema.nullable(),
  challenges: z.array(challengeSchema),
  settings: settingsSchema,
  widgetInbox: widgetInboxSchema,
});
export type DataSlices = z.infer<typeof dataSlicesSchema>;

/** Everything that the user owns. The entitlement belongs to the store account instead. */
export type AppData = DataSlices & { recordsByYear: RecordsByYear };

export function createDefaultAppData(currency: string, generateId: () => string): AppData {
  return {
    categories: createDefaultCategories(generateId),
    checklist: createDefaultChecklist(generateId),
    waitItems: [],
    urgeSession: null,
    challenges: [],
    settings: { ...DEFAULT_SETTINGS, currency },
    widgetInbox: EMPTY_WIDGET_INBOX,
    recordsByYear: {},
  };
}
