import type { KeyValueStorage } from '../database/keyValueStorage';

type MemoryStorage = KeyValueStorage & { values: Map<string, string> };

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

/** Android writes a larger value, but cannot read it back through its cursor window. */
const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;

/** The total that plugins/withAsyncStorageSize.ts configures. */
const ANDROID_CAPACITY_BYTES = 64 * 1024 * 1024;

type StorageFaults = {
  /** A write that grows the keys and values past this total is rejected. 0 is a full disk. */
  capacityBytes: number;
  readDelayMs: number;
  unreadableKeys?: RegExp;
  unwritableKeys?: RegExp;
  unremovableKeys?: RegExp;
  /** As on iOS, a write to `unwritableKeys` is rejected but takes effect. */
  appliesRejectedWrites?: boolean;
};

export type FaultyStorage = MemoryStorage & {
  /** Can be changed at any time. */
  faults: StorageFaults;
  /** Called after each key is written or removed: `values` is the state after a crash there. */
  onWrite?: (key: string) => void;
};

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Returns a storage with Android's size limits, iOS's non-atomic batches and injectable faults. */
export function createFaultyStorage(values = new Map<string, string>()): FaultyStorage {
  const faults: StorageFaults = { capacityBytes: ANDROID_CAPACITY_BYTES, readDelayMs: 0 };
  let usedBytes = [...values.keys()].reduce((total, key) => total + countStoredBytes(key), 0);

  function countStoredBytes(key: string): number {
    const value = values.get(key);
    return value === undefined ? 0 : countBytes(key + value);
  }

  async function getItem(key: string): Promise<string | null> {
    if (faults.readDelayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, faults.readDelayMs));
    }
    if (faults.unreadableKeys?.test(key)) throw new Error(`I/O error reading key ${key}`);
    const value = values.get(key) ?? null;
    if (countBytes(value ?? '') > MAX_READABLE_VALUE_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow at key ${key}`);
    }
    return value;
  }

  async function setItem(key: string, value: string): Promise<void> {
    const addedBytes = countBytes(key + value) - countStoredBytes(key);
    if (addedBytes > 0 && usedBytes + addedBytes > faults.capacityBytes) {
      throw new Error(`Database or disk is full at key ${key}`);
    }
    const isRejected = faults.unwritableKeys?.test(key);
    if (!isRejected || faults.appliesRejectedWrites) {
      usedBytes += addedBytes;
      values.set(key, value);
      storage.onWrite?.(key);
    }
    if (isRejected) throw new Error(`I/O error writing key ${key}`);
  }

  async function removeItem(key: string): Promise<void> {
    if (faults.unremovableKeys?.test(key)) throw new Error(`I/O error removing key ${key}`);
    usedBytes -= countStoredBytes(key);
    values.delete(key);
    storage.onWrite?.(key);
  }

  const storage: FaultyStorage = {
    ...createMemoryStorage(values),
    faults,
    getItem,
    setItem,
    multiSet: async entries => {
      for (const entry of entries) await setItem(...entry);
    },
    multiRemove: async keys => {
      for (const key of keys) await removeItem(key);
    },
  };
  return storage;
}
