import { Database, type DatabaseOptions, SNAPSHOT_INTERVAL } from './Database';
import { ACTIVE_GENERATION_KEY, getQuarantineKey } from './keys';
import { getSchemaVersion } from './migrations';
import { readStoredData } from './readStoredData';
import type { Entitlement } from '../domain/types/entitlement';
import type { Progress } from '../domain/types/progress';
import type { Settings } from '../domain/types/settings';

export type OpenedDatabase = {
  database: Database;
  /** Null until onboarding is complete. */
  settings: Settings | null;
  entitlement: Entitlement;
  progress: Progress;
  hasQuarantinedRecords: boolean;
};

/**
 * Loads the stored records, then repairs and migrates them. It rejects when a read fails, with
 * `NewerSchemaError` for data from a newer release, and in both cases has written nothing.
 */
export async function openDatabase(options: DatabaseOptions): Promise<OpenedDatabase> {
  const stored = await readStoredData(options.storage, options.digestText, options.migrations);
  const { generation, damagedRecords, entitlement } = stored;
  const database = new Database(options, generation, stored.openChunkLines);
  const { writeQueue } = database;

  for (const { key, damagedText, repairedText } of damagedRecords) {
    options.logError(`Quarantined the damaged record at key ${key}`, undefined);
    writeQueue.enqueueWrite(getQuarantineKey(generation, key), damagedText);
    writeQueue.enqueueWrite(key, repairedText);
  }
  if (!stored.hasActiveGenerationKey) {
    writeQueue.enqueueWrite(ACTIVE_GENERATION_KEY, JSON.stringify(generation));
  }
  if (stored.hasInactiveGenerations) database.removeInactiveGenerations();

  // Changing the goal writes an event and then the settings. After a kill between the two writes,
  // the event completes the change.
  const settings = stored.settings && {
    ...stored.settings,
    dailyGoal: stored.progress.changedDailyGoal ?? stored.settings.dailyGoal,
  };

  let { progress } = stored;
  if (generation.schemaVersion < getSchemaVersion(options.migrations)) {
    progress = await database.replaceRecords(settings, stored.replayedEvents);
  } else if (stored.replayedEvents.length >= SNAPSHOT_INTERVAL) {
    database.saveSnapshot(progress);
  }
  return {
    database,
    settings,
    entitlement,
    progress,
    hasQuarantinedRecords: damagedRecords.length > 0,
  };
}
