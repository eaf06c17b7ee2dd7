import { CHUNK_SIZE, getChunkIndex, joinChunk } from './chunks';
import {
  ACTIVE_GENERATION_KEY,
  type Generation,
  getChunkKey,
  getKeyPrefix,
  getQuarantineKey,
  getSettingsKey,
  isKeyOfOtherGeneration,
  isSettingsKey,
  parseKeyGeneration,
} from './keys';
import type { KeyValueStorage, StorageEntry } from './keyValueStorage';
import type { CorruptRecord } from './replayLog';
import { generationSchema } from './schemas';
import type { Settings } from '../domain/types/settings';

type GenerationRecords = {
  settings: Settings | null;
  eventLines: readonly string[];
  corruptRecords?: readonly CorruptRecord[];
};

/** `keyPrefix` is redundant, as an integrity check. A corrupt `sequence` would read as a Reset. */
export function encodeGeneration(generation: Generation): string {
  return JSON.stringify({ ...generation, keyPrefix: getKeyPrefix(generation) });
}

/** Returns undefined when `record` is invalid or disagrees with its `keyPrefix`. */
export function decodeGeneration(record: unknown): Generation | undefined {
  const { data } = generationSchema.safeParse(record);
  if (!data) return undefined;
  const { keyPrefix, ...generation } = data;
  return keyPrefix === getKeyPrefix(generation) ? generation : undefined;
}

/**
 * Returns the newest complete generation among `keys`, or the newest of all when none is complete.
 * The settings key marks a complete one, because it is written last and removed first.
 */
export function inferActiveGeneration(keys: readonly string[]): Generation | undefined {
  const settingsKeys = keys.filter(isSettingsKey);
  return (settingsKeys.length > 0 ? settingsKeys : keys)
    .flatMap(key => parseKeyGeneration(key) ?? [])
    .sort((a, b) => b.sequence - a.sequence)[0];
}

async function removeKeys(
  storage: KeyValueStorage,
  shouldRemove: (key: string) => boolean,
): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(shouldRemove);
  for (const batch of [keys.filter(isSettingsKey), keys.filter(key => !isSettingsKey(key))]) {
    if (batch.length > 0) await storage.multiRemove(batch);
  }
}

/** Writes the records under `generation`, then activates it with one write. */
export async function commitGeneration(
  storage: KeyValueStorage,
  generation: Generation,
  { settings, eventLines, corruptRecords = [] }: GenerationRecords,
): Promise<void> {
  const entries = corruptRecords.map(({ key, corruptText }): StorageEntry => [
    getQuarantineKey(generation, key),
    corruptText,
  ]);
  for (let start = 0; start < eventLines.length; start += CHUNK_SIZE) {
    const chunk = joinChunk(eventLines.slice(start, start + CHUNK_SIZE));
    entries.push([getChunkKey(generation, getChunkIndex(start)), chunk]);
  }

  // An interrupted commit may have left keys under the same prefix.
  await removeKeys(storage, key => key.startsWith(getKeyPrefix(generation)));
  if (entries.length > 0) await storage.multiSet(entries);
  if (settings) await storage.setItem(getSettingsKey(generation), JSON.stringify(settings));
  await storage.setItem(ACTIVE_GENERATION_KEY, encodeGeneration(generation));
}

/** Deletes what a finished, failed or interrupted `commitGeneration` left behind. */
export async function removeOtherGenerations(
  storage: KeyValueStorage,
  activeGeneration: Generation,
): Promise<void> {
  // iOS keeps a rejected write in memory and saves it with the next one, so undo a failed switch.
  const expectedText = encodeGeneration(activeGeneration);
  if ((await storage.getItem(ACTIVE_GENERATION_KEY)) !== expectedText) {
    await storage.setItem(ACTIVE_GENERATION_KEY, expectedText);
  }
  await removeKeys(storage, key => isKeyOfOtherGeneration(key, activeGeneration));
}
