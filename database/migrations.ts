import { eventSchema, settingsSchema } from './schemas';
import type { ProgressEvent } from '../domain/types/events';
import type { Settings } from '../domain/types/settings';

/** Upgrades records by one schema version. A kind that did not change needs no function. */
export type Migration = Partial<Record<'event' | 'settings', (record: unknown) => unknown>>;

/** In order: entry 0 upgrades version 1 to 2. Stored data and backup files share this list. */
export const MIGRATIONS: readonly Migration[] = [];

export function getSchemaVersion(migrations: readonly Migration[]): number {
  return migrations.length + 1;
}

/** Each function returns the record in the current format, or undefined when it is invalid. */
export type RecordDecoder = {
  decodeEvent(record: unknown): ProgressEvent | undefined;
  decodeSettings(record: unknown): Settings | undefined;
};

export function createRecordDecoder(
  storedVersion: number,
  migrations: readonly Migration[],
): RecordDecoder {
  const pendingMigrations = migrations.slice(storedVersion - 1);

  function upgradeRecord(kind: keyof Migration, record: unknown): unknown {
    if (typeof record !== 'object' || record === null) return record;
    try {
      return pendingMigrations.reduce<unknown>(
        (upgradedRecord, migration) => migration[kind]?.(upgradedRecord) ?? upgradedRecord,
        record,
      );
    } catch {
      // A migration runs before validation, so a corrupt `record` can make it throw.
      return undefined;
    }
  }

  return {
    decodeEvent: record => eventSchema.safeParse(upgradeRecord('event', record)).data,
    decodeSettings: record => settingsSchema.safeParse(upgradeRecord('settings', record)).data,
  };
}
