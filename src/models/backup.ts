import { z } from 'zod';

import { type DateKey, getYearKey } from '../utils/dateKey';
import { parseJson } from '../utils/parseJson';
import { type AppData, dataSlicesSchema } from './appData';
import { normalizeCategoryName } from './category';
import { findHeader } from './csv/header';
import { isSupportedYear } from './csv/importLimits';
import { dayRecordSchema } from './dayRecord';
import { timestampSchema } from './fieldSchemas';
import { listRecords, upsertRecords } from './recordsByYear';

const BACKUP_FORMAT = 'unspent-backup';
const BACKUP_VERSION = 1;

/** Exceeds MAX_IMPORT_JSON_BYTE_COUNT, so the backup of the largest import can be restored. */
export const MAX_BACKUP_BYTE_COUNT = 64 * 1024 * 1024;

const CHOOSE_BACKUP_HINT = 'Choose the .json file that Unspent saved when you backed up.';
export const OVERSIZED_BACKUP_MESSAGE = `This file is larger than 64 MB, which is too large to restore. ${CHOOSE_BACKUP_HINT}`;

/** The widget inbox refers to the widgets of one device, so a backup omits it. */
export type BackupData = Omit<AppData, 'widgetInbox'>;
export type Backup = { createdAt: number; data: BackupData };

/** `error` is shown to the user. */
export type ParsedBackup = { backup: Backup } | { error: string };

export type AppDataSummary = {
  dayCount: number;
  firstDate: DateKey | undefined;
  lastDate: DateKey | undefined;
  categoryCount: number;
  questionCount: number;
  waitItemCount: number;
  challengeCount: number;
};

/** The fields that every version of the format has. */
const envelopeSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.number().int().positive(),
});

const fileDataSchema = dataSlicesSchema.omit({ widgetInbox: true }).extend({
  records: z.array(dayRecordSchema.refine(({ date }) => isSupportedYear(Number(getYearKey(date))))),
});
type FileData = z.infer<typeof fileDataSchema>;

const backupFileSchema = envelopeSchema.extend({
  createdAt: timestampSchema,
  data: fileDataSchema,
});
type BackupFile = z.infer<typeof backupFileSchema>;

const SECTION_LABELS: Record<keyof FileData, string> = {
  records: 'days',
  categories: 'categories',
  checklist: 'checklist',
  waitItems: 'waiting list',
  urgeSession: 'urge timer',
  challenges: 'challenges',
  settings: 'settings',
};

export function serializeBackup(data: AppData, now: number): string {
  const { widgetInbox, recordsByYear, ...slices } = data;
  const file: BackupFile = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: now,
    data: { ...slices, records: listRecords(recordsByYear) },
  };
  return JSON.stringify(file);
}

/** Recognises a backup without parsing it, so it also recognises a truncated one. */
export function hasBackupSignature(text: string): boolean {
  return /^\s*\{/.test(text) && text.includes(`"${BACKUP_FORMAT}"`);
}

function describeUnreadableFile(text: string): string {
  if (text === '') return `This file is empty. ${CHOOSE_BACKUP_HINT}`;
  if (hasBackupSignature(text)) {
    return 'This backup is cut off or damaged. Copy it to this phone again, or choose another backup.';
  }
  if (findHeader(text) !== undefined) return 'This is a CSV file, not a backup. Import it instead.';
  return `This file isn’t an Unspent backup. ${CHOOSE_BACKUP_HINT}`;
}

function describeSchemaError(error: z.ZodError): string {
  const [, sectionName, entryIndex] = error.issues[0]?.path ?? [];
  const section = fileDataSchema.keyof().safeParse(sectionName);
  if (!section.success) return 'its date or its contents can’t be read';

  const entry = typeof entryIndex === 'number' ? `entry ${entryIndex + 1} in ` : '';
  return `${entry}its ${SECTION_LABELS[section.data]} can’t be read`;
}

function findDuplicate<TItem>(
  items: readonly TItem[],
  getKey: (item: TItem) => string,
): TItem | undefined {
  const keys = new Set<string>();
  for (const item of items) {
    const key = getKey(item);
    if (keys.has(key)) return item;
    keys.add(key);
  }
  return undefined;
}

function describeDuplicate(data: FileData): string | undefined {
  const record = findDuplicate(data.records, ({ date }) => date);
  if (record !== undefined) return `it holds ${record.date} twice`;

  const category = findDuplicate(data.categories, ({ name }) => normalizeCategoryName(name));
  if (category !== undefined) return `it holds the category “${category.name}” twice`;

  for (const section of ['categories', 'checklist', 'waitItems', 'challenges'] as const) {
    if (findDuplicate<{ id: string }>(data[section], ({ id }) => id) !== undefined) {
      return `an entry appears twice in its ${SECTION_LABELS[section]}`;
    }
  }
  return undefined;
}

function refuseDamagedBackup(reason: string): ParsedBackup {
  return { error: `This backup is damaged: ${reason}. Choose another backup.` };
}

export function parseBackup(text: string): ParsedBackup {
  if (text.length > MAX_BACKUP_BYTE_COUNT) return { error: OVERSIZED_BACKUP_MESSAGE };

  // trim() also removes a byte-order mark, which JSON.parse rejects.
  const trimmedText = text.trim();
  const json = parseJson(trimmedText);

  const envelope = envelopeSchema.safeParse(json);
  if (!envelope.success) return { error: describeUnreadableFile(trimmedText) };
  if (envelope.data.version > BACKUP_VERSION) {
    return {
      error: 'This backup was made by a newer version of Unspent. Update the app, then try again.',
    };
  }

  const file = backupFileSchema.safeParse(json);
  if (!file.success) return refuseDamagedBackup(describeSchemaError(file.error));
  const { createdAt, data } = file.data;

  const duplicateReason = describeDuplicate(data);
  if (duplicateReason !== undefined) return refuseDamagedBackup(duplicateReason);

  const { records, ...slices } = data;
  return { backup: { createdAt, data: { ...slices, recordsByYear: upsertRecords({}, records) } } };
}

/** Counts everything stored, including archived categories and decided waiting items. */
export function summarizeAppData(data: BackupData): AppDataSummary {
  const records = listRecords(data.recordsByYear);
  return {
    dayCount: records.length,
    firstDate: records[0]?.date,
    lastDate: records[records.length - 1]?.date,
    categoryCount: data.categories.length,
    questionCount: data.checklist.length,
    waitItemCount: data.waitItems.length,
    challengeCount: data.challenges.length,
  };
}
