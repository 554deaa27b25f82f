import { z } from 'zod';

import { type DataSlices, dataSlicesSchema } from '../../models/appData';
import { dayRecordSchema } from '../../models/dayRecord';
import { type Entitlement, entitlementSchema, NO_ENTITLEMENT } from '../../models/entitlement';
import type { RecordsByYear } from '../../models/recordsByYear';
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

export type DamagedValue = { key: string; name: string; text: string };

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

/** Returns the valid elements of an array that failed validation as a whole. */
function salvageElements(json: unknown, schema: z.ZodType): unknown {
  if (!Array.isArray(json)) return undefined;
  return schema.safeParse(json.filter((element) => schema.safeParse([element]).success)).data;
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
      text: (await storage.getItem(key)) ?? '',
    })),
  );

  for (const entry of entries) {
    const isYear = entry.name.startsWith(YEAR_NAME_PREFIX);
    const schema = isYear ? yearSchema : sliceSchemas[entry.name];
    if (!schema) continue;
    const json = parseJson(entry.text);
    const result = schema.safeParse(json);
    if (!result.success) damagedValues.push(entry);

    const value = result.success ? result.data : salvageElements(json, schema);
    if (value === undefined) continue;
    if (isYear) recordsByYear[entry.name.slice(YEAR_NAME_PREFIX.length)] = value;
    else slices[entry.name] = value;
  }
  // Each value has passed the schema of its name.
  return { data: { ...slices, recordsByYear } as StoredState['data'], damagedValues };
}

/** Reads and validates the active generation. It never writes, and rejects if any read fails. */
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

  const dataKeys = parseDataKeys(keys).sort((left, right) => left.generation - right.generation);
  // Without a valid pointer the oldest generation is used, since a later one may be incomplete.
  const generation = active?.generation ?? dataKeys[0]?.generation ?? 1;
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
    hasRecoveryValues: keys.some(isRecoveryKey),
  };
}

/** Returns every stored value of the app without validation, recovery copies included. */
export async function readRawValues(storage: KeyValueStorage): Promise<Record<string, unknown>> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  return Object.fromEntries(
    await Promise.all(keys.map(async (key) => [key, await storage.getItem(key)])),
  );
}
