import { encodeLine } from './chunks';
import { Database, type DatabaseOptions, SNAPSHOT_INTERVAL } from './Database';
import { commitGeneration, encodeGeneration } from './generations';
import { ACTIVE_GENERATION_KEY, getQuarantineKey } from './keys';
import { getSchemaVersion } from './migrations';
import { readStoredData, type StoredData } from './readStoredData';
import { reconcileSettings } from './reconcileSettings';
import type { Entitlement } from '../domain/types/entitlement';
import type { Progress } from '../domain/types/progress';
import type { Settings } from '../domain/types/settings';

type OpenedDatabase = {
  database: Database;
  /** Null until onboarding is complete. */
  settings: Settings | null;
  entitlement: Entitlement;
  progress: Progress;
  hasQuarantinedRecords: boolean;
};

/** Commits the upgraded records as a new generation, and opens that. */
async function migrateDatabase(
  options: DatabaseOptions,
  { generation, settings, replayedEvents, corruptRecords }: StoredData,
): Promise<OpenedDatabase> {
  await commitGeneration(
    options.storage,
    { schemaVersion: getSchemaVersion(options.migrations), sequence: generation.sequence + 1 },
    { settings, eventLines: replayedEvents.map(encodeLine), corruptRecords },
  );
  return { ...(await openDatabase(options)), hasQuarantinedRecords: corruptRecords.length > 0 };
}

/**
 * Loads the stored records, then repairs or migrates them. It rejects when a read or a migration
 * fails, and with `NewerSchemaError` for data from a newer release. The records are then unchanged.
 */
export async function openDatabase(options: DatabaseOptions): Promise<OpenedDatabase> {
  const stored = await readStoredData(options);
  const { generation, corruptRecords, settings, entitlement, progress } = stored;
  if (generation.schemaVersion < getSchemaVersion(options.migrations)) {
    return migrateDatabase(options, stored);
  }

  const database = new Database(options, generation, stored.openChunkLines);
  const { writeQueue } = database;
  if (stored.hasRemovableGenerations) database.removeInactiveGenerations();
  if (stored.isFirstLaunch) {
    writeQueue.enqueueWrite(ACTIVE_GENERATION_KEY, encodeGeneration(generation));
  }
  for (const { key, corruptText, repairedText } of corruptRecords) {
    options.logError(`Quarantined the corrupt record at key ${key}`, undefined);
    writeQueue.enqueueWrite(getQuarantineKey(generation, key), corruptText);
    writeQueue.enqueueWrite(key, repairedText);
  }
  if (stored.replayedEvents.length >= SNAPSHOT_INTERVAL) database.saveSnapshot(progress);

  return {
    database,
    settings: settings && reconcileSettings(settings, progress),
    entitlement,
    progress,
    hasQuarantinedRecords: corruptRecords.length > 0,
  };
}
