/** One complete set of settings, events and snapshot. Only the active generation is read. */
export type Generation = { schemaVersion: number; sequence: number };

export const ACTIVE_GENERATION_KEY = 'activeGeneration';
export const ENTITLEMENT_KEY = 'entitlement';

const GENERATION_KEY_PATTERN = /^v(\d+)\/g(\d+)\//;
const SETTINGS_KEY_PATTERN = /^v\d+\/g\d+\/settings$/;

export function getKeyPrefix({ schemaVersion, sequence }: Generation): string {
  return `v${schemaVersion}/g${sequence}/`;
}

function getChunkPrefix(generation: Generation): string {
  return `${getKeyPrefix(generation)}events/`;
}

export function getSettingsKey(generation: Generation): string {
  return `${getKeyPrefix(generation)}settings`;
}

export function getSnapshotKey(generation: Generation): string {
  return `${getKeyPrefix(generation)}snapshot`;
}

export function getChunkKey(generation: Generation, chunkIndex: number): string {
  return `${getChunkPrefix(generation)}${chunkIndex}`;
}

/** Quarantined values belong to a generation, so that Reset deletes them too. */
export function getQuarantineKey(generation: Generation, key: string): string {
  return `${getKeyPrefix(generation)}quarantine/${key}`;
}

export function isKeyOfOtherGeneration(key: string, generation: Generation): boolean {
  return !key.startsWith(getKeyPrefix(generation)) && GENERATION_KEY_PATTERN.test(key);
}

/** Returns one more than the highest chunk index of `generation` among `keys`. */
export function countChunks(keys: readonly string[], generation: Generation): number {
  const prefix = getChunkPrefix(generation);
  return keys
    .filter(key => key.startsWith(prefix))
    .reduce((count, key) => Math.max(count, Number(key.slice(prefix.length)) + 1), 0);
}

export function isSettingsKey(key: string): boolean {
  return SETTINGS_KEY_PATTERN.test(key);
}

/** Returns undefined when `key` belongs to no generation. */
export function parseKeyGeneration(key: string): Generation | undefined {
  const match = GENERATION_KEY_PATTERN.exec(key);
  return match ? { schemaVersion: Number(match[1]), sequence: Number(match[2]) } : undefined;
}
