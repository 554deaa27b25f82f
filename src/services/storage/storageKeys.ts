export const KEY_PREFIX = 'unspent:';
export const ACTIVE_GENERATION_KEY = `${KEY_PREFIX}activeGeneration`;
export const ENTITLEMENT_KEY = `${KEY_PREFIX}entitlement`;
export const YEAR_NAME_PREFIX = 'days:';

const RECOVERY_KEY_PREFIX = `${KEY_PREFIX}recovery:`;
const DATA_KEY_PATTERN = new RegExp(`^${KEY_PREFIX}g(\\d+):(.+)$`);

/** `name` is a slice name, or `days:YYYY` for one year of day records. */
export type DataKey = { key: string; generation: number; name: string };

export function buildDataKey(generation: number, name: string): string {
  return `${KEY_PREFIX}g${generation}:${name}`;
}

export function parseDataKeys(keys: readonly string[]): DataKey[] {
  return keys.flatMap((key) => {
    const [, generation, name] = DATA_KEY_PATTERN.exec(key) ?? [];
    return name ? [{ key, generation: Number(generation), name }] : [];
  });
}

export function buildRecoveryKey(key: string): string {
  return key.replace(KEY_PREFIX, RECOVERY_KEY_PREFIX);
}

export function isRecoveryKey(key: string): boolean {
  return key.startsWith(RECOVERY_KEY_PREFIX);
}
