/** One complete set of settings, events and snapshot. Only the active generation is read. */
export type Generation = { schemaVersion: number; sequence: number };

export const ACTIVE_GENERATION_KEY = 'activeGeneration';
export const ENTITLEMENT_KEY = 'entitlement';

const GENERATION_KEY_PATTERN = /^v(\d+)\/g(\d+)\//;

function getPrefix({ schemaVersion, sequence }: Generation): string {
  return `v${schemaVersion}/g${sequence}/`;
}

function getChunkPrefix(generation: Generation): string {
  return `${getPrefix(generation)}events/`;
}

export function getSettingsKey(generation: Generation): string {
  return `${getPrefix(generation)}settings`;
}

export function getSnapshotKey(generation: Generation): string {
  return `${getPrefix(generation)}snapshot`;
}

export function getChunkKey(generation: Generation, chunkIndex: number): string {
  return `${getChunkPrefix(generation)}${chunkIndex}`;
}

/** Quarantined values belong to a generation, so that Reset deletes them too. */
export function getQuarantineKey(generation: Generation, key: string): string {
  return `${getPrefix(generation)}quarantine/${key}`;
}

export function isKeyOfOtherGeneration(key: string, generation: Generation): boolean {
  return GENERATION_KEY_PATTERN.test(key) && !key.startsWith(getPrefix(generation));
}

/** Returns one more than the highest chunk index of `generation` among `keys`. */
export function countChunks(keys: readonly string[], generation: Generation): number {
  const prefix = getChunkPrefix(generation);
  return keys
    .filter(key => key.startsWith(prefix))
    .reduce((count, key) => Math.max(count, Number(key.slice(prefix.length)) + 1), 0);
}

/** Returns the oldest generation among `keys`. A later one is an unfinished replacement. */
export function findOldestGeneration(keys: readonly string[]): Generation | undefined {
  const generations = keys.flatMap(key => {
    const match = GENERATION_KEY_PATTERN.exec(key);
    return match ? { schemaVersion: Number(match[1]), sequence: Number(match[2]) } : [];
  });
  return generations.sort((a, b) => a.sequence - b.sequence)[0];
}
