import { getSchemaVersion, MIGRATIONS } from '../../../database/migrations';
import { createNodeServices } from '../../../dev/createNodeServices';
import { createFaultyStorage, type FaultyStorage } from '../../../dev/storage-fake';
import type { Services } from '../../../services/Services';
import { openStore } from '../../../store/openStore';
import { retryWrites } from '../../../store/thunks/storage';
import { createTestServices, type TestSetup } from '../../support/createTestServices';
import { fixturePack } from '../../support/fixturePack';

export type StoredValues = Map<string, string>;

/** The prefix of the generation that `createStoredValues` writes. */
export const KEY_PREFIX = `v${getSchemaVersion(MIGRATIONS)}/g2/`;

/** Returns the stored form of `setup`, with a snapshot that covers all its events. */
export async function createStoredValues(setup: TestSetup = {}): Promise<StoredValues> {
  const storage = createFaultyStorage();
  await createTestServices({ ...setup, services: { storage } });
  return storage.values;
}

/** Opens the real store on `storage` and waits for its start-up writes. */
export async function openSession(
  storage: FaultyStorage,
  overrides: Partial<Services> = {},
  contentPack = fixturePack,
) {
  const sharedTexts: string[] = [];
  const backupFiles = {
    shareFile: async (_: string, text: string) => void sharedTexts.push(text),
    pickFile: async () => null,
  };
  const services = createNodeServices({ storage, backupFiles, ...overrides });
  const { dispatch, getState } = await openStore(services, contentPack);
  const flushWrites = () => dispatch(retryWrites());

  function getRecords() {
    const { settings, progress, entitlement } = getState();
    return { settings, progress, entitlement };
  }

  await flushWrites();
  return { storage, sharedTexts, dispatch, getState, getRecords, flushWrites };
}

export type Session = Awaited<ReturnType<typeof openSession>>;
export type Records = ReturnType<Session['getRecords']>;

/** Launches on a copy of `values`, which an earlier session can no longer write to. */
export function launchSession(values: StoredValues, overrides?: Partial<Services>) {
  return openSession(createFaultyStorage(new Map(values)), overrides);
}

export async function loadRecords(values: StoredValues) {
  return (await launchSession(values)).getRecords();
}

export async function expectRelaunchToMatch(session: Session) {
  await session.flushWrites();
  const relaunched = await launchSession(session.storage.values);
  expect(relaunched.getRecords()).toEqual(session.getRecords());
  expect(relaunched.getState().notices.hasQuarantinedRecords).toBe(false);
}

/** Returns a list that gains, at each write to `storage`, the values that a kill would leave. */
export function recordKillPoints(storage: FaultyStorage) {
  const killPoints: { key: string; values: StoredValues }[] = [];
  storage.onWrite = key => killPoints.push({ key, values: new Map(storage.values) });
  return killPoints;
}

export function listKeyPrefixes(values: StoredValues) {
  return [...new Set([...values.keys()].flatMap(key => key.match(/^v\d+\/g\d+\//) ?? []))];
}

export function omitSnapshot(values: StoredValues): StoredValues {
  return new Map([...values].filter(([key]) => !key.endsWith('/snapshot')));
}

export function replaceLine(values: StoredValues, key: string, lineIndex: number, line: string) {
  values.set(key, values.get(key)!.split('\n').with(lineIndex, line).join('\n'));
}
