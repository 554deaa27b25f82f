import { z } from 'zod';

import { createOptionalTextSchema, dateKeySchema, timestampSchema } from './fieldSchemas';

export const DIAL_FINISHES = ['cobalt', 'brass', 'jade', 'rose', 'aurora', 'graphite'] as const;
export type DialFinish = (typeof DIAL_FINISHES)[number];
export const FREE_DIAL_FINISH: DialFinish = 'cobalt';

export const MAX_URGE_REASON_LENGTH = 80;
export const urgeReasonSchema = createOptionalTextSchema(MAX_URGE_REASON_LENGTH);

export const settingsSchema = z.object({
  reminderTime: z.iso.time({ precision: z.TimePrecision.Minute }),
  isReminderEnabled: z.boolean(),
  dialFinish: z.enum(DIAL_FINISHES),
  currency: z.string().regex(/^[A-Z]{3}$/),
  onboarded: z.boolean(),
  onboardingDate: dateKeySchema.optional(),
  urgeReason: urgeReasonSchema.optional(),
  isWidgetHintDismissed: z.boolean(),
  isProLapseNoticeDue: z.boolean().optional(),
  lastBackupAt: timestampSchema.optional(),
  /** The record count when a backup was last made or its prompt was last dismissed. */
  backupPromptRecordCount: z.number().int().nonnegative(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  reminderTime: '21:00',
  isReminderEnabled: true,
  dialFinish: FREE_DIAL_FINISH,
  currency: 'USD',
  onboarded: false,
  isWidgetHintDismissed: false,
  backupPromptRecordCount: 0,
};
