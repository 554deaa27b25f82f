import type { KeyValueStorage } from '../src/services/storage/keyValueStorage';

export type FakeStorage = KeyValueStorage & {
  values: Map<string, string>;
  /** The key of every successful `setItem`, in order. */
  writtenKeys: string[];
  shouldFailRead(key: string): boolean;
  shouldFailWrite(operation: 'setItem' | 'multiRemove'): boolean;
};

export function createFakeStorage(initialValues: Iterable<[string, string]> = []): FakeStorage {
  const storage: FakeStorage = {
    values: new Map(initialValues),
    writtenKeys: [],
    shouldFailRead: () => false,
    shouldFailWrite: () => false,
    getAllKeys: async () => [...storage.values.keys()],
    async getItem(key) {
      if (storage.shouldFailRead(key)) throw new Error(`getItem failed for key=${key}`);
      return storage.values.get(key) ?? null;
    },
    async setItem(key, value) {
      if (storage.shouldFailWrite('setItem')) throw new Error(`setItem failed for key=${key}`);
      storage.values.set(key, value);
      storage.writtenKeys.push(key);
    },
    async multiRemove(keys) {
      if (storage.shouldFailWrite('multiRemove'))
        throw new Error(`multiRemove failed for keys=${keys}`);
      keys.forEach((key) => storage.values.delete(key));
    },
  };
  return storage;
}
