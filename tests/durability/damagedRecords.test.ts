import {
  answerQuestion,
  buildBackup,
  createLearnerValues,
  dispatchAnswers,
} from './support/builders';
import {
  expectRelaunchToMatch,
  KEY_PREFIX,
  launchSession,
  listKeyPrefixes,
  loadRecords,
  openSession,
  recordKillPoints,
  replaceLine,
  type Session,
  type StoredValues,
} from './support/session';
import { createBillingFake } from '../../dev/billing-fake';
import { createFaultyStorage } from '../../dev/storage-fake';
import { verifyEntitlement } from '../../store/thunks/billing';
import { resetProgress, restoreBackup } from '../../store/thunks/records';
import { LIFETIME_ENTITLEMENT } from '../support/createTestServices';

const SNAPSHOT_KEY = `${KEY_PREFIX}snapshot`;
const OLD_CHUNK_KEY = `${KEY_PREFIX}events/1`;
const OPEN_CHUNK_KEY = `${KEY_PREFIX}events/2`;
const INTACT_SUMMARY = { xp: 2500, tier: 'lifetime', isOnboarded: true, hasNotice: false };

const CORRUPTIONS: [string, (text: string) => string][] = [
  ['empty', () => ''],
  ['truncated', text => text.slice(0, 20)],
  ['zero-filled', text => '\0'.repeat(text.length)],
  ['JSON of another shape', () => '{"type":"unknown"}'],
];

let values: StoredValues;

beforeEach(async () => {
  values = await createLearnerValues();
});

function summarizeSession(session: Session) {
  const { progress, entitlement, settings, notices } = session.getState();
  return {
    xp: progress.profile.xp,
    tier: entitlement.tier,
    isOnboarded: settings.isOnboarded,
    hasNotice: notices.hasQuarantinedRecords,
  };
}

describe.each([
  { key: 'activeGeneration', hasSnapshot: true, expectedChanges: { hasNotice: true } },
  { key: 'entitlement', hasSnapshot: true, expectedChanges: { hasNotice: true, tier: 'free' } },
  {
    key: `${KEY_PREFIX}settings`,
    hasSnapshot: true,
    expectedChanges: { hasNotice: true, isOnboarded: false },
  },
  { key: SNAPSHOT_KEY, hasSnapshot: true, expectedChanges: {} },
  { key: `${KEY_PREFIX}events/0`, hasSnapshot: true, expectedChanges: {} },
  { key: OLD_CHUNK_KEY, hasSnapshot: true, expectedChanges: {} },
  { key: OPEN_CHUNK_KEY, hasSnapshot: true, expectedChanges: { hasNotice: true } },
  { key: OLD_CHUNK_KEY, hasSnapshot: false, expectedChanges: { hasNotice: true, xp: 1500 } },
  { key: OPEN_CHUNK_KEY, hasSnapshot: false, expectedChanges: { hasNotice: true, xp: 2000 } },
])('damaged $key, hasSnapshot $hasSnapshot', ({ key, hasSnapshot, expectedChanges }) => {
  function launchDamagedSession(corruptText: (text: string) => string) {
    values.set(key, corruptText(values.get(key)!));
    if (!hasSnapshot) values.delete(SNAPSHOT_KEY);
    return launchSession(values);
  }

  it.each(CORRUPTIONS)('loads the other records when it is %s', async (_, corruptText) => {
    const session = await launchDamagedSession(corruptText);

    expect(summarizeSession(session)).toEqual({ ...INTACT_SUMMARY, ...expectedChanges });
  });

  it.each(CORRUPTIONS)('saves the next answer when it is %s', async (_, corruptText) => {
    const session = await launchDamagedSession(corruptText);

    session.dispatch(answerQuestion());

    await expectRelaunchToMatch(session);
  });
});

it('rebuilds a snapshot in which one digit changed', async () => {
  values.set(SNAPSHOT_KEY, values.get(SNAPSHOT_KEY)!.replace('"xp":2500', '"xp":9500'));

  expect(summarizeSession(await launchSession(values))).toEqual(INTACT_SUMMARY);
});

it.each<[string, (text: string) => string]>([
  ['splits a line', text => text.replace('"mode"', '"m\nde"')],
  ['joins lines', text => text.slice(0, 300) + '\0'.repeat(512) + text.slice(812)],
])(
  'applies each event after the snapshot once when damage %s before it',
  async (_, corruptText) => {
    const firstSession = await launchSession(values);
    dispatchAnswers(firstSession, 5);
    await firstSession.flushWrites();
    const { storage } = firstSession;
    storage.values.set(OPEN_CHUNK_KEY, corruptText(storage.values.get(OPEN_CHUNK_KEY)!));

    const session = await launchSession(storage.values);

    expect(summarizeSession(session)).toMatchObject({ xp: 2550, hasNotice: true });
  },
);

it('reports a chunk that is missing from the middle of the log', async () => {
  values.delete(SNAPSHOT_KEY);
  values.delete(OLD_CHUNK_KEY);

  expect(summarizeSession(await launchSession(values))).toMatchObject({
    xp: 1500,
    hasNotice: true,
  });
});

it('recovers a damaged entitlement at the next ownership check', async () => {
  values.set('entitlement', '{');
  const billing = createBillingFake({ entitlement: LIFETIME_ENTITLEMENT });
  const session = await launchSession(values, { billing });

  await session.dispatch(verifyEntitlement());
  await session.flushWrites();

  expect((await loadRecords(session.storage.values)).entitlement.tier).toBe('lifetime');
});

describe('one damaged event', () => {
  beforeEach(() => {
    values.delete(SNAPSHOT_KEY);
    replaceLine(values, OLD_CHUNK_KEY, 7, '{"type":"answerRec');
  });

  it('is quarantined with the text of its chunk', async () => {
    const { storage } = await launchSession(values);

    expect(storage.values.get(`${KEY_PREFIX}quarantine/${OLD_CHUNK_KEY}`)).toBe(
      values.get(OLD_CHUNK_KEY),
    );
  });

  it('is the only loss after a kill at each write of the repair', async () => {
    const storage = createFaultyStorage(values);
    const killPoints = recordKillPoints(storage);
    await openSession(storage);

    const records = await Promise.all(killPoints.map(killPoint => loadRecords(killPoint.values)));

    expect(records.map(({ progress }) => progress.profile.xp)).toEqual([2490, 2490, 2490]);
  });

  it('leaves no quarantined copy after Reset', async () => {
    const session = await launchSession(values);

    await session.dispatch(resetProgress());
    await session.flushWrites();

    expect(listKeyPrefixes(session.storage.values)).toEqual([]);
  });
});

describe.each<[string, (values: StoredValues) => void]>([
  ['missing', stored => stored.delete('activeGeneration')],
  ['truncated', stored => stored.set('activeGeneration', '{"schemaVer')],
  [
    'changed by one digit',
    stored =>
      stored.set(
        'activeGeneration',
        stored.get('activeGeneration')!.replace(/"sequence":\d/, '"sequence":7'),
      ),
  ],
])('activeGeneration %s', (_, damageKey) => {
  async function restoreWithoutCleanup() {
    const session = await launchSession(values);
    session.storage.faults.unremovableKeys = /./;
    await session.dispatch(restoreBackup(buildBackup()));
    session.dispatch(answerQuestion());
    await session.flushWrites();
    return session;
  }

  it('loads the only generation and reports the damage', async () => {
    damageKey(values);

    expect(summarizeSession(await launchSession(values))).toEqual({
      ...INTACT_SUMMARY,
      hasNotice: true,
    });
  });

  it('loads the current generation, not an older one that was never removed', async () => {
    const session = await restoreWithoutCleanup();
    damageKey(session.storage.values);

    expect(await loadRecords(session.storage.values)).toEqual(session.getRecords());
  });

  it('removes neither generation at that launch or the next', async () => {
    const { storage } = await restoreWithoutCleanup();
    damageKey(storage.values);

    const firstLaunch = await launchSession(storage.values);
    const secondLaunch = await launchSession(firstLaunch.storage.values);

    expect([...secondLaunch.storage.values.keys()]).toEqual(
      expect.arrayContaining([...storage.values.keys()]),
    );
  });

  it('loads a whole generation after a kill at each write of a restore', async () => {
    const session = await launchSession(values);
    const recordsBefore = session.getRecords();
    const killPoints = recordKillPoints(session.storage);
    await session.dispatch(restoreBackup(buildBackup()));
    await session.flushWrites();

    expect(killPoints.map(({ key }) => key)).toContain('activeGeneration');
    for (const killPoint of killPoints) {
      damageKey(killPoint.values);
      expect([recordsBefore, session.getRecords()]).toContainEqual(
        await loadRecords(killPoint.values),
      );
    }
  });
});
