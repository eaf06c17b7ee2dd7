/** The part of AsyncStorage that the database uses. `multiSet` is not atomic on iOS. */
export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  getAllKeys(): Promise<readonly string[]>;
  setItem(key: string, value: string): Promise<void>;
  multiSet(entries: StorageEntry[]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
};

export type StorageEntry = [key: string, value: string];
