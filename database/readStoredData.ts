import { TOMBSTONE } from './chunks';
import {
  ACTIVE_GENERATION_KEY,
  ENTITLEMENT_KEY,
  findOldestGeneration,
  type Generation,
  getSettingsKey,
  getSnapshotKey,
  isKeyOfOtherGeneration,
} from './keys';
import type { KeyValueStorage } from './keyValueStorage';
import { createRecordDecoder, getSchemaVersion, type Migration } from './migrations';
import { parseJson } from './parseJson';
import { type DamagedRecord, type LogReplay, replayLog } from './replayLog';
import { entitlementSchema, generationSchema, versionedSchema } from './schemas';
import { decodeSnapshot, type DigestFunction } from './snapshot';
import { type Entitlement, FREE_ENTITLEMENT } from '../domain/types/entitlement';
import type { Settings } from '../domain/types/settings';

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, schemaVersion: number) {
    super(`Stored schemaVersion ${storedVersion} is newer than the supported ${schemaVersion}`);
  }
}

export type StoredData = LogReplay & {
  generation: Generation;
  hasActiveGenerationKey: boolean;
  hasInactiveGenerations: boolean;
  /** Null until onboarding is complete. */
  settings: Settings | null;
  entitlement: Entitlement;
};

function assertSupportedVersion(record: unknown, schemaVersion: number): void {
  const storedVersion = versionedSchema.safeParse(record).data?.schemaVersion ?? schemaVersion;
  if (storedVersion > schemaVersion) throw new NewerSchemaError(storedVersion, schemaVersion);
}

/** Reads and validates everything that start-up needs. It writes nothing; a failed read throws. */
export async function readStoredData(
  storage: KeyValueStorage,
  digestText: DigestFunction,
  migrations: readonly Migration[],
): Promise<StoredData> {
  const schemaVersion = getSchemaVersion(migrations);
  const damagedRecords: DamagedRecord[] = [];

  async function readRecord<Value>(
    key: string,
    decodeRecord: (record: unknown) => Value | undefined,
  ): Promise<Value | undefined> {
    const text = await storage.getItem(key);
    if (text === null || text === TOMBSTONE) return undefined;
    const value = decodeRecord(parseJson(text));
    if (value === undefined)
      damagedRecords.push({ key, damagedText: text, repairedText: TOMBSTONE });
    return value;
  }

  const [keys, activeGeneration] = await Promise.all([
    storage.getAllKeys(),
    readRecord(ACTIVE_GENERATION_KEY, record => {
      assertSupportedVersion(record, schemaVersion);
      return generationSchema.safeParse(record).data;
    }),
  ]);
  const generation = activeGeneration ??
    findOldestGeneration(keys) ?? { schemaVersion, sequence: 1 };
  assertSupportedVersion(generation, schemaVersion);

  const decoder = createRecordDecoder(generation.schemaVersion, migrations);
  const [settings = null, entitlement = FREE_ENTITLEMENT, snapshotText] = await Promise.all([
    readRecord(getSettingsKey(generation), decoder.decodeSettings),
    readRecord(ENTITLEMENT_KEY, record => entitlementSchema.safeParse(record).data),
    generation.schemaVersion === schemaVersion ? storage.getItem(getSnapshotKey(generation)) : null,
  ]);
  const snapshot = snapshotText ? await decodeSnapshot(snapshotText, digestText) : undefined;
  const replay = await replayLog({ storage, keys, generation, decoder, snapshot });

  return {
    ...replay,
    damagedRecords: [...damagedRecords, ...replay.damagedRecords],
    generation,
    hasActiveGenerationKey: activeGeneration !== undefined,
    hasInactiveGenerations: keys.some(key => isKeyOfOtherGeneration(key, generation)),
    settings,
    entitlement,
  };
}
