import { buildBackup, createLearnerValues } from './support/builders';
import { KEY_PREFIX, listKeyPrefixes, recordKillPoints, replaceLine } from './support/session';
import { parseBackup, serializeBackup } from '../../database/backup';
import { getSchemaVersion, type Migration, MIGRATIONS } from '../../database/migrations';
import { openDatabase } from '../../database/openDatabase';
import { NewerSchemaError } from '../../database/readStoredData';
import { createNodeServices } from '../../dev/createNodeServices';
import { createFaultyStorage, type FaultyStorage } from '../../dev/storage-fake';
import type { Answer } from '../../domain/types/progress';
import type { Settings } from '../../domain/types/settings';

/** The migration is not idempotent, so running it twice or out of order changes the result. */
function createMigration(idSuffix: string): Migration {
  return {
    event: record => ({ ...(record as Answer), id: (record as Answer).id.concat(idSuffix) }),
    settings: record => ({
      ...(record as Settings),
      dailyGoal: (record as Settings).dailyGoal * 2,
    }),
  };
}

const ONE_MORE_MIGRATION = [...MIGRATIONS, createMigration('-a')];
const TWO_MORE_MIGRATIONS = [...ONE_MORE_MIGRATION, createMigration('-b')];
const MIGRATED_PREFIX = `v${getSchemaVersion(TWO_MORE_MIGRATIONS)}/g3/`;
const MIGRATED_SUMMARY = {
  xp: 2500,
  dailyGoal: 80,
  tier: 'lifetime',
  lastEvent: expect.objectContaining({ id: 'answer-249-a-b' }),
  hasQuarantinedRecords: false,
};

async function loadSummary(
  storage: FaultyStorage,
  migrations: readonly Migration[] = TWO_MORE_MIGRATIONS,
) {
  const { database, progress, settings, entitlement, hasQuarantinedRecords } = await openDatabase({
    ...createNodeServices({ storage }),
    migrations,
  });
  await database.writeQueue.flushWrites();
  return {
    xp: progress.profile.xp,
    dailyGoal: settings?.dailyGoal,
    tier: entitlement.tier,
    lastEvent: await database.readEvent(progress.eventCount - 1),
    hasQuarantinedRecords,
  };
}

describe('stored data', () => {
  let storage: FaultyStorage;

  beforeEach(async () => {
    jest.useFakeTimers();
    storage = createFaultyStorage(await createLearnerValues());
  });

  it('passes through each pending migration in order', async () => {
    expect(await loadSummary(storage)).toEqual(MIGRATED_SUMMARY);
  });

  it('skips a migration that an earlier release ran', async () => {
    await loadSummary(storage, ONE_MORE_MIGRATION);

    expect(await loadSummary(storage)).toEqual(MIGRATED_SUMMARY);
  });

  it('is unchanged by a migration that has no function for its kind', async () => {
    expect(await loadSummary(storage, [...TWO_MORE_MIGRATIONS, {}])).toEqual(MIGRATED_SUMMARY);
  });

  it('is migrated exactly once after a kill at each write of the migration', async () => {
    const killPoints = recordKillPoints(storage);
    await loadSummary(storage);

    expect(killPoints.map(({ key }) => key)).toContain('activeGeneration');
    for (const { values } of killPoints) {
      expect(await loadSummary(createFaultyStorage(values))).toEqual(MIGRATED_SUMMARY);
      expect(listKeyPrefixes(values)).toEqual([MIGRATED_PREFIX]);
    }
  });

  it('is migrated by a retry after a full disk, with no late write from the failed attempt', async () => {
    storage.values.delete('activeGeneration');
    storage.faults.capacityBytes = 0;
    await expect(loadSummary(storage)).rejects.toThrow('disk is full');

    storage.faults.capacityBytes = Infinity;
    await loadSummary(storage);
    await jest.runAllTimersAsync();

    expect(await loadSummary(storage)).toEqual(MIGRATED_SUMMARY);
  });

  it('quarantines, in the new generation, an event that makes a migration throw', async () => {
    const key = `${KEY_PREFIX}events/0`;
    replaceLine(storage.values, key, 3, '{"type":"answerRecorded"}');
    const corruptText = storage.values.get(key);

    const summary = await loadSummary(storage);

    expect(summary).toEqual({ ...MIGRATED_SUMMARY, xp: 2490, hasQuarantinedRecords: true });
    expect(storage.values.get(`${MIGRATED_PREFIX}quarantine/${key}`)).toBe(corruptText);
  });

  it('is refused by the earlier release once migrated', async () => {
    await loadSummary(storage);

    await expect(loadSummary(storage, MIGRATIONS)).rejects.toThrow(NewerSchemaError);
  });
});

describe('a backup', () => {
  const text = serializeBackup(buildBackup());

  it('passes through each pending migration in order', () => {
    const result = parseBackup(text, TWO_MORE_MIGRATIONS);

    expect(result).toHaveProperty('backup.settings.dailyGoal', 80);
    expect(result).toHaveProperty('backup.events.119.id', 'answer-119-a-b');
  });

  it('skips the migrations up to its own schemaVersion', () => {
    const file = { ...JSON.parse(text), schemaVersion: getSchemaVersion(ONE_MORE_MIGRATION) };

    const result = parseBackup(JSON.stringify(file), TWO_MORE_MIGRATIONS);

    expect(result).toHaveProperty('backup.events.0.id', 'answer-0-b');
  });

  it('is refused as damaged when an event makes a migration throw', () => {
    const corruptText = text.replace('"id":"answer-3",', '');

    expect(parseBackup(corruptText, TWO_MORE_MIGRATIONS)).toEqual({ fault: 'corrupt' });
  });
});
