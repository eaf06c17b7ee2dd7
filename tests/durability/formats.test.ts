import { createHash } from 'node:crypto';

import { answerQuestion, parseValidBackup } from './support/builders';
import { readFixtureBackup, readFixtureValues } from './support/formatFixtures';
import {
  expectRelaunchToMatch,
  launchSession,
  loadRecords,
  omitSnapshot,
  type Session,
} from './support/session';
import { SNAPSHOT_VERSION } from '../../database/snapshot';
import type { Progress } from '../../domain/types/progress';
import { readSubmittedMock } from '../../store/thunks/mocks';
import { exportBackup, restoreBackup } from '../../store/thunks/records';

/** Rounds each number, because `Math.exp` and `Math.pow` can differ in the last bit between CPUs. */
function serializeRounded(progress: Progress) {
  return JSON.stringify(
    progress,
    (_, value) => (typeof value === 'number' ? Number(value.toFixed(6)) : value),
    1,
  );
}

async function restoreFixtureBackup() {
  const session = await launchSession(new Map());
  await session.dispatch(restoreBackup(parseValidBackup(readFixtureBackup(1))));
  return session;
}

// Every later release must pass these with the fixtures and the expected values unchanged.
describe.each([
  ['stored data', () => launchSession(readFixtureValues(1))],
  ['stored data without its snapshot', () => launchSession(omitSnapshot(readFixtureValues(1)))],
  ['backup', restoreFixtureBackup],
])('version 1 %s', (_, openFixture) => {
  let session: Session;
  let progress: Progress;

  beforeEach(async () => {
    session = await openFixture();
    progress = session.getState().progress;
  });

  it('opens with no damage notice', () => {
    expect(session.getState().notices.hasQuarantinedRecords).toBe(false);
  });

  it('keeps every event of every type', async () => {
    await session.dispatch(exportBackup());

    const countsByType: Record<string, number> = {};
    for (const { type } of parseValidBackup(session.sharedTexts[0]!).events) {
      countsByType[type] = (countsByType[type] ?? 0) + 1;
    }
    expect(countsByType).toEqual({
      answerRecorded: 36,
      bookmarkChanged: 3,
      dailyGoalChanged: 2,
      lessonCardViewed: 3,
      lessonCompleted: 2,
      lightningRunFinished: 1,
      mockFlagChanged: 2,
      mockQuestionAnswered: 27,
      mockQuestionOpened: 26,
      mockStarted: 3,
      mockSubmitted: 1,
    });
  });

  it('keeps the settings', () => {
    expect(session.getState().settings).toMatchObject({
      isOnboarded: true,
      values: {
        target: 't2',
        locale: 'es',
        dailyGoal: 10,
        reminderTime: '06:30',
        disclaimerSeen: true,
        appearance: 'dark',
        examDate: '2027-04-15',
      },
    });
  });

  it('keeps the profile of 50 correct answers, 2 lessons and 1 passed mock over 3 days', () => {
    expect(progress.profile).toMatchObject({
      xp: 660,
      level: 3,
      streak: 3,
      bestStreak: 3,
      lastActiveDate: '2027-03-10',
    });
  });

  it('keeps the day logs', () => {
    expect(progress.dayLogs).toMatchObject([
      { date: '2027-03-08', answered: 32, goalMet: true },
      { date: '2027-03-09', answered: 24, goalMet: true },
      { date: '2027-03-10', answered: 7, goalMet: false },
    ]);
  });

  it('keeps the question statistics, weak spots and bookmarks', () => {
    expect(progress.questionStats).toMatchObject({
      't2-alpha-q1': { attempts: 2, correctCount: 1, inWeakSpots: false, bookmarked: true },
      't2-alpha-q2': { attempts: 1, correctCount: 0, inWeakSpots: true, bookmarked: false },
      't2-alpha-q3': { attempts: 2, correctCount: 2, inWeakSpots: false, bookmarked: false },
    });
  });

  it('keeps the completed lessons and the unfinished one', () => {
    expect(progress.lessons).toMatchObject({
      'core-alpha-l1': { completedAt: '2027-03-08T17:00:00.000Z', quizScore: 3 },
      'core-alpha-l2': { completedAt: '2027-03-08T17:00:00.000Z', quizScore: 2 },
      't2-alpha-l1': { completedAt: null, cardIndex: 1 },
    });
  });

  it('keeps the best Lightning score', () => {
    expect(progress.bestLightningScore).toBe(1);
  });

  it('keeps the mock history', () => {
    expect(progress.mockHistory).toMatchObject([
      { status: 'submitted', sectionScores: [{ sectionId: 'core', correct: 18, passed: true }] },
      { status: 'abandoned', sectionIds: ['t2'] },
    ]);
  });

  it('keeps the answers and flags of the submitted mock', async () => {
    const attempt = await session.dispatch(readSubmittedMock(progress.mockHistory[0]!.id));

    expect(attempt).toMatchObject({
      answers: [...Array(18).fill(1), ...Array(6).fill(0), null],
      flags: [...Array(24).fill(false), true],
      submittedAt: '2027-03-09T17:00:00.000Z',
    });
  });

  it('keeps the mock in progress', () => {
    expect(progress.activeMocks).toMatchObject([
      {
        sectionIds: ['t2'],
        currentIndex: 9,
        answers: [1, 0, 3, ...Array(22).fill(null)],
        flags: [false, true, ...Array(23).fill(false)],
      },
    ]);
  });

  it('accepts a new answer', async () => {
    session.dispatch(answerQuestion());

    await expectRelaunchToMatch(session);
  });
});

it('keeps the entitlement of version 1 stored data', async () => {
  expect((await loadRecords(readFixtureValues(1))).entitlement).toMatchObject({
    tier: 'monthly',
    expiresAt: '2027-04-07T17:00:00.000Z',
    lastVerifiedAt: '2027-03-08T17:00:00.000Z',
  });
});

// Once SNAPSHOT_VERSION is above the fixture's, both launches replay the log and so agree.
it('replays the fixture log to its stored snapshot, unless SNAPSHOT_VERSION was raised', async () => {
  const values = readFixtureValues(1);

  const cachedRecords = await loadRecords(values);
  const replayedRecords = await loadRecords(omitSnapshot(values));

  expect(serializeRounded(replayedRecords.progress)).toBe(serializeRounded(cachedRecords.progress));
});

/** A changed reducer needs a new SNAPSHOT_VERSION and a new entry. Never edit an existing one. */
const PROGRESS_DIGESTS_BY_VERSION: Record<number, string> = {
  1: '46016452728594e3421e23e7362a82abac1cf2d0b39c044ce7df8f92b7e0ac7c',
};

it(`replays the fixture log to the same Progress throughout SNAPSHOT_VERSION ${SNAPSHOT_VERSION}`, async () => {
  const { progress } = await loadRecords(omitSnapshot(readFixtureValues(1)));

  expect(createHash('sha256').update(serializeRounded(progress)).digest('hex')).toBe(
    PROGRESS_DIGESTS_BY_VERSION[SNAPSHOT_VERSION],
  );
});
