import { TOMBSTONE } from './chunks';
import type { DatabaseOptions } from './Database';
import { decodeGeneration, encodeGeneration, inferActiveGeneration } from './generations';
import {
  ACTIVE_GENERATION_KEY,
  ENTITLEMENT_KEY,
  type Generation,
  getQuarantineKey,
  getSettingsKey,
  getSnapshotKey,
  isKeyOfOtherGeneration,
} from './keys';
import { createRecordDecoder, getSchemaVersion } from './migrations';
import { parseJson } from './parseJson';
import { type CorruptRecord, type LogReplay, replayLog } from './replayLog';
import { entitlementSchema, versionedSchema } from './schemas';
import { decodeSnapshot } from './snapshot';
import { type Entitlement, FREE_ENTITLEMENT } from '../domain/types/entitlement';
import type { Progress } from '../domain/types/progress';
import type { Settings } from '../domain/types/settings';

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, schemaVersion: number) {
    super(`Stored schemaVersion ${storedVersion} is newer than the supported ${schemaVersion}`);
  }
}

export type StoredData = LogReplay & {
  generation: Generation;
  isFirstLaunch: boolean;
  hasRemovableGenerations: boolean;
  /** Null until onboarding is complete. */
  settings: Settings | null;
  entitlement: Entitlement;
};

function assertSupportedVersion(record: unknown, schemaVersion: number): void {
  const storedVersion = versionedSchema.safeParse(record).data?.schemaVersion ?? schemaVersion;
  if (storedVersion > schemaVersion) throw new NewerSchemaError(storedVersion, schemaVersion);
}

/** An inferred generation may be the wrong one, so the others stay until a Reset or a restore. */
function hasRemovableGenerations(keys: readonly string[], generation: Generation): boolean {
  return (
    keys.some(key => isKeyOfOtherGeneration(key, generation)) &&
    !keys.includes(getQuarantineKey(generation, ACTIVE_GENERATION_KEY))
  );
}

/** The snapshot is a cache, so a failed read is a cache miss. */
async function readSnapshot(
  { storage, digestText, logError }: DatabaseOptions,
  generation: Generation,
): Promise<Progress | undefined> {
  try {
    const text = await storage.getItem(getSnapshotKey(generation));
    return text ? await decodeSnapshot(text, digestText) : undefined;
  } catch (error) {
    logError('Reading the snapshot failed', error);
    return undefined;
  }
}

/** Reads and validates everything that start-up needs. It writes nothing; a failed read throws. */
export async function readStoredData(options: DatabaseOptions): Promise<StoredData> {
  const { storage, migrations } = options;
  const schemaVersion = getSchemaVersion(migrations);
  const corruptRecords: CorruptRecord[] = [];

  async function readRecord<Value>(
    key: string,
    decodeRecord: (record: unknown) => Value | undefined,
  ): Promise<Value | undefined> {
    const text = await storage.getItem(key);
    if (text === null || text === TOMBSTONE) return undefined;
    const value = decodeRecord(parseJson(text));
    if (value === undefined) {
      corruptRecords.push({ key, corruptText: text, repairedText: TOMBSTONE });
    }
    return value;
  }

  const [keys, generationText] = await Promise.all([
    storage.getAllKeys(),
    storage.getItem(ACTIVE_GENERATION_KEY),
  ]);
  const generationRecord = generationText && parseJson(generationText);
  assertSupportedVersion(generationRecord, schemaVersion);
  const storedGeneration = decodeGeneration(generationRecord);
  const inferredGeneration = storedGeneration ? undefined : inferActiveGeneration(keys);
  if (inferredGeneration) {
    assertSupportedVersion(inferredGeneration, schemaVersion);
    corruptRecords.push({
      key: ACTIVE_GENERATION_KEY,
      corruptText: generationText ?? '',
      repairedText: encodeGeneration(inferredGeneration),
    });
  }
  const generation = storedGeneration ?? inferredGeneration ?? { schemaVersion, sequence: 1 };

  const decoder = createRecordDecoder(generation.schemaVersion, migrations);
  const [settings = null, entitlement = FREE_ENTITLEMENT, snapshot] = await Promise.all([
    readRecord(getSettingsKey(generation), decoder.decodeSettings),
    readRecord(ENTITLEMENT_KEY, record => entitlementSchema.safeParse(record).data),
    generation.schemaVersion === schemaVersion ? readSnapshot(options, generation) : undefined,
  ]);
  const replay = await replayLog({ storage, keys, generation, decoder, snapshot });

  return {
    ...replay,
    corruptRecords: [...corruptRecords, ...replay.corruptRecords],
    generation,
    isFirstLaunch: !storedGeneration && !inferredGeneration,
    hasRemovableGenerations: !inferredGeneration && hasRemovableGenerations(keys, generation),
    settings,
    entitlement,
  };
}
