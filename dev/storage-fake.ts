import type { KeyValueStorage } from '../database/keyValueStorage';

export type MemoryStorage = KeyValueStorage & { values: Map<string, string> };

export function createMemoryStorage(values = new Map<string, string>()): MemoryStorage {
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    setItem: async (key, value) => {
      values.set(key, value);
    },
    multiSet: async entries => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async keys => keys.forEach(key => values.delete(key)),
  };
}
