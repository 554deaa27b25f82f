import type { AppData } from '../../models/appData';
import { type Entitlement, NO_ENTITLEMENT } from '../../models/entitlement';
import type { KeyValueStorage } from './keyValueStorage';
import {
  type DamagedValue,
  readStoredState,
  STORAGE_FORMAT_VERSION,
  type StoredState,
} from './readStorage';
import {
  ACTIVE_GENERATION_KEY,
  buildDataKey,
  buildRecoveryKey,
  type DataKey,
  ENTITLEMENT_KEY,
  isRecoveryKey,
  parseDataKeys,
  YEAR_NAME_PREFIX,
} from './storageKeys';

type Entry = [key: string, value: unknown];

/** Lists the entries in write order: categories precede the days that refer to them. */
function listEntries(generation: number, data: StoredState['data']): Entry[] {
  const { recordsByYear, widgetInbox, ...slices } = data;
  const namedValues: Entry[] = [
    ...Object.entries(slices),
    ...Object.entries(recordsByYear).map(([year, records]): Entry => [
      YEAR_NAME_PREFIX + year,
      records,
    ]),
    // Last, so that a widget answer is marked as imported only after its day has been written.
    ['widgetInbox', widgetInbox],
  ];
  return namedValues.map(([name, value]) => [buildDataKey(generation, name), value]);
}

/** Reads and writes the app's data. Its methods must not overlap, so callers share one queue. */
export class Repository {
  private readonly storage: KeyValueStorage;
  private generation: number | undefined;
  private isGenerationActive = false;
  private damagedValues: DamagedValue[] = [];
  /** The value last read or written for each key. Values are immutable, so identity detects changes. */
  private storedValues = new Map<string, unknown>([[ENTITLEMENT_KEY, NO_ENTITLEMENT]]);

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  async loadState(): Promise<StoredState> {
    const state = await readStoredState(this.storage);
    this.generation = state.generation;
    this.isGenerationActive = state.hasActiveGeneration;
    this.damagedValues = state.damagedValues;
    this.storedValues = new Map(listEntries(state.generation, state.data));
    this.storedValues.set(ENTITLEMENT_KEY, state.entitlement);
    return state;
  }

  /** Writes the values that differ from those last read or written. */
  async saveChanges(data: AppData, entitlement: Entitlement): Promise<void> {
    if (this.generation === undefined) throw new Error('saveChanges was called before loadState');
    if (!this.isGenerationActive) await this.activateGeneration(this.generation);

    const entries: Entry[] = [
      ...listEntries(this.generation, data),
      [ENTITLEMENT_KEY, entitlement],
    ];
    for (const [key, value] of entries) {
      if (this.storedValues.get(key) === value) continue;
      await this.storage.setItem(key, JSON.stringify(value));
      this.storedValues.set(key, value);
    }
  }

  /** Replaces all data atomically: it writes a new generation and then switches one key. */
  async replaceData(data: AppData, onProgress?: (fraction: number) => void): Promise<void> {
    for (const { key, text } of this.damagedValues) {
      if (text !== null) await this.storage.setItem(buildRecoveryKey(key), text);
    }

    const dataKeys = parseDataKeys(await this.storage.getAllKeys());
    const generation = Math.max(this.generation ?? 0, ...dataKeys.map((key) => key.generation)) + 1;
    const supersededKeys = this.listSupersededKeys(dataKeys);
    const entries = listEntries(generation, data);
    await this.writeGeneration(entries, onProgress);
    await this.activateGeneration(generation);
    this.damagedValues = [];
    this.storedValues = new Map([
      ...entries,
      [ENTITLEMENT_KEY, this.storedValues.get(ENTITLEMENT_KEY)],
    ]);

    // The replacement has succeeded by now, so a failed removal costs only space.
    await this.removeKeys(supersededKeys).catch(() => undefined);
  }

  /** Removes every copy of earlier data: inactive generations and recovery values. */
  async removeInactiveData(): Promise<void> {
    const keys = await this.storage.getAllKeys();
    const inactiveKeys = parseDataKeys(keys).filter(
      ({ generation }) => generation !== this.generation,
    );
    await this.removeKeys([...inactiveKeys.map(({ key }) => key), ...keys.filter(isRecoveryKey)]);
  }

  /** Lists the loaded generation and any partial one after it, or nothing if the load was in doubt. */
  private listSupersededKeys(dataKeys: DataKey[]): string[] {
    const loadedGeneration = this.generation;
    const isInDoubt = this.damagedValues.some(
      ({ key, text }) => text === null || key === ACTIVE_GENERATION_KEY,
    );
    if (loadedGeneration === undefined || isInDoubt) return [];
    return dataKeys
      .filter(({ generation }) => generation >= loadedGeneration)
      .map(({ key }) => key);
  }

  private async writeGeneration(
    entries: Entry[],
    onProgress?: (fraction: number) => void,
  ): Promise<void> {
    try {
      for (const [index, [key, value]] of entries.entries()) {
        await this.storage.setItem(key, JSON.stringify(value));
        onProgress?.((index + 1) / entries.length);
      }
    } catch (error) {
      // On a full disk, the partial generation occupies space that ordinary saves need.
      await this.removeKeys(entries.map(([key]) => key));
      throw error;
    }
  }

  private async activateGeneration(generation: number): Promise<void> {
    // A rejected write may still have been applied, in which case the next save reverts it.
    this.isGenerationActive = false;
    const value = { formatVersion: STORAGE_FORMAT_VERSION, generation };
    await this.storage.setItem(ACTIVE_GENERATION_KEY, JSON.stringify(value));
    this.generation = generation;
    this.isGenerationActive = true;
  }

  private async removeKeys(keys: string[]): Promise<void> {
    // AsyncStorage on Android rejects an empty key list.
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }
}
