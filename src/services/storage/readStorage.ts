import { z } from 'zod';

import { type DataSlices, dataSlicesSchema } from '../../models/appData';
import { dayRecordSchema } from '../../models/dayRecord';
import { type Entitlement, entitlementSchema, NO_ENTITLEMENT } from '../../models/entitlement';
import type { RecordsByYear } from '../../models/recordsByYear';
import { DEFAULT_SETTINGS, settingsSchema } from '../../models/settings';
import { parseJson } from '../../utils/parseJson';
import type { KeyValueStorage } from './keyValueStorage';
import {
  ACTIVE_GENERATION_KEY,
  type DataKey,
  ENTITLEMENT_KEY,
  isRecoveryKey,
  KEY_PREFIX,
  parseDataKeys,
  YEAR_NAME_PREFIX,
} from './storageKeys';

export const STORAGE_FORMAT_VERSION = 1;

const activeGenerationSchema = z.object({
  formatVersion: z.number().int().positive(),
  generation: z.number().int().positive(),
});
const yearSchema = z.array(dayRecordSchema);
const sliceSchemas: Partial<Record<string, z.ZodType>> = dataSlicesSchema.shape;

/** `text` is null when the value is missing or could not be read. */
export type DamagedValue = { key: string; name: string; text: string | null };

export type StoredState = {
  generation: number;
  hasActiveGeneration: boolean;
  data: Partial<DataSlices> & { recordsByYear: RecordsByYear };
  entitlement: Entitlement;
  damagedValues: DamagedValue[];
  hasRecoveryValues: boolean;
};

export class NewerFormatError extends Error {
  constructor(formatVersion: number) {
    super(`Stored formatVersion=${formatVersion} exceeds supported ${STORAGE_FORMAT_VERSION}`);
  }
}

function readText(storage: KeyValueStorage, key: string): Promise<string | null> {
  return storage.getItem(key).catch(() => null);
}

/** Returns the valid elements of a list, or the valid fields of the settings. */
function salvageValue(json: unknown, schema: z.ZodType): unknown {
  const isValid = (value: unknown): boolean => schema.safeParse(value).success;
  if (Array.isArray(json))
    return schema.safeParse(json.filter((element) => isValid([element]))).data;
  if (schema !== settingsSchema || !json) return undefined;

  const validFields = Object.entries(json).filter(([name, value]) =>
    isValid({ ...DEFAULT_SETTINGS, [name]: value }),
  );
  return schema.parse({ ...DEFAULT_SETTINGS, ...Object.fromEntries(validFields) });
}

/** `widgetInbox` is written last, so a generation that has it is complete. */
function findLatestCompleteGeneration(dataKeys: DataKey[]): number {
  const inboxKeys = dataKeys.filter(({ name }) => name === 'widgetInbox');
  return Math.max(
    1,
    ...(inboxKeys.length > 0 ? inboxKeys : dataKeys).map(({ generation }) => generation),
  );
}

async function readGeneration(
  storage: KeyValueStorage,
  dataKeys: DataKey[],
): Promise<Pick<StoredState, 'data' | 'damagedValues'>> {
  const slices: Record<string, unknown> = {};
  const recordsByYear: Record<string, unknown> = {};
  const damagedValues: DamagedValue[] = [];
  const entries = await Promise.all(
    dataKeys.map(async ({ key, name }) => ({
      key,
      name,
      text: await readText(storage, key),
    })),
  );

  for (const entry of entries) {
    const isYear = entry.name.startsWith(YEAR_NAME_PREFIX);
    const schema = isYear ? yearSchema : sliceSchemas[entry.name];
    if (!schema) continue;
    const json = parseJson(entry.text ?? '');
    const result = schema.safeParse(json);
    if (!result.success) damagedValues.push(entry);

    const value = result.success ? result.data : salvageValue(json, schema);
    if (value === undefined) continue;
    if (isYear) recordsByYear[entry.name.slice(YEAR_NAME_PREFIX.length)] = value;
    else slices[entry.name] = value;
  }
  // Each value has passed the schema of its name.
  return { data: { ...slices, recordsByYear } as StoredState['data'], damagedValues };
}

/** Reads and validates the active generation. It never writes. */
export async function readStoredState(storage: KeyValueStorage): Promise<StoredState> {
  const [keys, activeText, entitlementText] = await Promise.all([
    storage.getAllKeys(),
    storage.getItem(ACTIVE_GENERATION_KEY),
    storage.getItem(ENTITLEMENT_KEY),
  ]);
  const active = activeGenerationSchema.safeParse(parseJson(activeText ?? '')).data;
  if (active && active.formatVersion > STORAGE_FORMAT_VERSION) {
    throw new NewerFormatError(active.formatVersion);
  }

  const dataKeys = parseDataKeys(keys);
  const generation = active?.generation ?? findLatestCompleteGeneration(dataKeys);
  const { data, damagedValues } = await readGeneration(
    storage,
    dataKeys.filter((dataKey) => dataKey.generation === generation),
  );
  if (!active && dataKeys.length > 0) {
    damagedValues.push({
      key: ACTIVE_GENERATION_KEY,
      name: 'activeGeneration',
      text: activeText ?? '',
    });
  }

  return {
    generation,
    hasActiveGeneration: active !== undefined,
    data,
    // The entitlement is a cache of the store's answer, so an invalid one is fetched again.
    entitlement: entitlementSchema.catch(NO_ENTITLEMENT).parse(parseJson(entitlementText ?? '')),
    damagedValues,
    hasRecoveryValues:
      keys.some(isRecoveryKey) || dataKeys.some((dataKey) => dataKey.generation < generation),
  };
}

/**
 * Returns every stored value of the app without validation, recovery copies included.
 * An unreadable value is null.
 */
export async function readRawValues(storage: KeyValueStorage): Promise<Record<string, unknown>> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  return Object.fromEntries(
    await Promise.all(keys.map(async (key) => [key, await readText(storage, key)])),
  );
}
