import { createLearnerValues } from './support/builders';
import { KEY_PREFIX, loadRecords, openSession, recordKillPoints } from './support/session';
import { NewerSchemaError } from '../../database/readStoredData';
import { createFaultyStorage, type FaultyStorage } from '../../dev/storage-fake';

let storage: FaultyStorage;
let writes: ReturnType<typeof recordKillPoints>;

beforeEach(async () => {
  jest.useFakeTimers();
  storage = createFaultyStorage(await createLearnerValues());
  writes = recordKillPoints(storage);
});

it('reads five values and writes none at a normal launch', async () => {
  const getItem = jest.spyOn(storage, 'getItem');

  await openSession(storage);

  expect(getItem.mock.calls.flat().sort()).toEqual([
    'activeGeneration',
    'entitlement',
    `${KEY_PREFIX}events/2`,
    `${KEY_PREFIX}settings`,
    `${KEY_PREFIX}snapshot`,
  ]);
  expect(writes).toEqual([]);
});

it.each([/activeGeneration/, /entitlement/, /settings/, /events/])(
  'rejects and writes nothing when reading %s fails',
  async unreadableKeys => {
    storage.faults.unreadableKeys = unreadableKeys;

    await expect(openSession(storage)).rejects.toThrow('I/O error reading');
    expect(writes).toEqual([]);
  },
);

it('repairs nothing when a read fails after a damaged record was found', async () => {
  storage.values.set(`${KEY_PREFIX}settings`, '{');
  storage.faults.unreadableKeys = /events/;

  await expect(openSession(storage)).rejects.toThrow('I/O error reading');
  expect(writes).toEqual([]);
});

it('loads everything from the log when the snapshot can never be read', async () => {
  const expectedRecords = await loadRecords(storage.values);
  storage.faults.unreadableKeys = /snapshot/;

  expect((await openSession(storage)).getRecords()).toEqual(expectedRecords);
});

it('replaces a snapshot that is over the 2 MB that Android can read', async () => {
  const key = `${KEY_PREFIX}snapshot`;
  const expectedSnapshot = storage.values.get(key);
  await storage.setItem(key, 'x'.repeat(2_100_000));
  await expect(storage.getItem(key)).rejects.toThrow('Row too big');

  await openSession(storage);

  expect(await storage.getItem(key)).toBe(expectedSnapshot);
});

it('waits for slow reads without writing, then loads everything', async () => {
  storage.faults.readDelayMs = 60_000;

  const sessionPromise = openSession(storage);
  await jest.runAllTimersAsync();

  expect((await sessionPromise).getState().progress.profile.xp).toBe(2500);
  expect(writes).toEqual([]);
});

describe('data with a newer schemaVersion', () => {
  it('is left untouched, whatever else its activeGeneration holds', async () => {
    storage.values.set('activeGeneration', '{"schemaVersion":99,"layout":"unknown"}');

    await expect(openSession(storage)).rejects.toThrow(NewerSchemaError);
    expect(writes).toEqual([]);
  });

  it('is left untouched when activeGeneration is missing', async () => {
    storage.values.delete('activeGeneration');
    storage.values.set('v99/g3/settings', '{}');

    await expect(openSession(storage)).rejects.toThrow(NewerSchemaError);
    expect(writes).toEqual([]);
  });
});
