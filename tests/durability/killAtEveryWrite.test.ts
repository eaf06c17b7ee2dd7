import { answerQuestion, buildBackup } from './support/builders';
import {
  createStoredValues,
  expectRelaunchToMatch,
  KEY_PREFIX,
  launchSession,
  listKeyPrefixes,
  loadRecords,
  openSession,
  recordKillPoints,
  type Records,
  type Session,
  type StoredValues,
} from './support/session';
import { createFaultyStorage } from '../../dev/storage-fake';
import { PRODUCT_IDS } from '../../services/billing/BillingService';
import { settingsChanged } from '../../store/slices/settingsSlice';
import { finishLightningRun, toggleBookmark } from '../../store/thunks/answers';
import { purchaseProduct } from '../../store/thunks/billing';
import { completeLesson, viewLessonCard } from '../../store/thunks/lessons';
import {
  answerMockQuestion,
  openMockQuestion,
  startMock,
  submitMock,
  toggleMockFlag,
} from '../../store/thunks/mocks';
import { resetProgress, restoreBackup } from '../../store/thunks/records';
import { changeDailyGoal, completeOnboarding } from '../../store/thunks/settings';
import { TEST_START_TIME } from '../support/createTestServices';

jest.useFakeTimers({ now: TEST_START_TIME });

/** Yields after each operation. Its 104 events fill a chunk and earn 730 XP. */
function* runStudyScript({ dispatch, getState }: Session) {
  for (let index = 0; index < 45; index += 1) {
    yield dispatch(answerQuestion(index % 15, { correct: index < 41 }));
  }
  yield dispatch(toggleBookmark('core-alpha-q1'));
  yield dispatch(viewLessonCard('core-alpha-l1', 1));
  yield dispatch(answerQuestion(0, { mode: 'lesson' }));
  yield dispatch(completeLesson('core-alpha-l1', 1));
  yield dispatch(changeDailyGoal(40));
  yield dispatch(finishLightningRun(7));
  yield dispatch(startMock('core'));
  const attemptId = getState().progress.activeMocks[0]!.id;
  for (let index = 0; index < 25; index += 1) {
    yield dispatch(openMockQuestion(attemptId, index));
    yield dispatch(answerMockQuestion(attemptId, index, index < 18 ? 1 : 0));
  }
  yield dispatch(toggleMockFlag(attemptId, 3));
  yield dispatch(submitMock(attemptId));
}

function* runFullScript(session: Session) {
  yield* runStudyScript(session);
  yield session.dispatch(purchaseProduct(PRODUCT_IDS.lifetime));
  yield session.dispatch(settingsChanged({ locale: 'es' }));
  yield session.dispatch(restoreBackup(buildBackup()));
  yield session.dispatch(answerQuestion());
  yield session.dispatch(resetProgress());
}

describe('a kill at each write of practice, a lesson, a mock, a purchase, a restore and Reset', () => {
  type KillPoint = { key: string; values: StoredValues; expectedRecords: Records };
  const killPoints: KillPoint[] = [];

  beforeAll(async () => {
    const session = await launchSession(await createStoredValues());
    const writes = recordKillPoints(session.storage);
    let recordsBefore = session.getRecords();
    for (const operation of runFullScript(session)) {
      await operation;
      await session.flushWrites();
      const recordsAfter = session.getRecords();
      const operationWrites = writes.splice(0);
      // A replacement commits when it switches generations, anything else at its first write.
      const commitIndex = Math.max(
        0,
        operationWrites.findIndex(({ key }) => key === 'activeGeneration'),
      );
      killPoints.push(
        ...operationWrites.map((write, index) => ({
          ...write,
          expectedRecords: index < commitIndex ? recordsBefore : recordsAfter,
        })),
      );
      recordsBefore = recordsAfter;
    }
  });

  it('covers chunk, snapshot, entitlement and generation writes', () => {
    expect(killPoints.map(({ key }) => key)).toEqual(
      expect.arrayContaining([
        `${KEY_PREFIX}events/1`,
        `${KEY_PREFIX}snapshot`,
        `${KEY_PREFIX}settings`,
        'entitlement',
        'activeGeneration',
      ]),
    );
  });

  it('loads an operation whole from its committing write on, and no part of it earlier', async () => {
    for (const { key, values, expectedRecords } of killPoints) {
      expect({ key, ...(await loadRecords(values)) }).toEqual({ key, ...expectedRecords });
    }
  });

  it('reports no damage', async () => {
    for (const { values } of killPoints) {
      expect((await launchSession(values)).getState().notices.hasQuarantinedRecords).toBe(false);
    }
  });

  it('saves the next answer after the relaunch', async () => {
    for (const { values } of killPoints) {
      const session = await launchSession(values);
      session.dispatch(answerQuestion());
      await expectRelaunchToMatch(session);
    }
  });

  it('removes the keys of inactive generations at the relaunch', async () => {
    for (const killPoint of killPoints) {
      const { values } = (await launchSession(killPoint.values)).storage;
      const { keyPrefix } = JSON.parse(values.get('activeGeneration')!);
      expect(listKeyPrefixes(values).filter(prefix => prefix !== keyPrefix)).toEqual([]);
    }
  });
});

it('loads a prefix of the operations when they were dispatched faster than written', async () => {
  const session = await launchSession(await createStoredValues());
  const killPoints = recordKillPoints(session.storage);
  const liveRecords = Array.from(runStudyScript(session), () => session.getRecords());
  await session.flushWrites();

  expect(killPoints).not.toHaveLength(0);
  for (const { values } of killPoints) {
    const records = await loadRecords(values);
    expect(records).toEqual(liveRecords[records.progress.eventCount - 1]);
  }
  expect((await loadRecords(session.storage.values)).progress.profile.xp).toBe(730);
});

it('completes onboarding only at the last write of a first launch', async () => {
  const storage = createFaultyStorage();
  const killPoints = recordKillPoints(storage);
  const session = await openSession(storage);
  session.dispatch(completeOnboarding());
  await session.flushWrites();

  const records = await Promise.all(killPoints.map(({ values }) => loadRecords(values)));

  expect(records.map(({ settings }) => settings.isOnboarded)).toEqual([false, false, true]);
});
