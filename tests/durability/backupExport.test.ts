import {
  buildAnswerEvents,
  buildBackup,
  createLearnerValues,
  dispatchAnswers,
} from './support/builders';
import {
  expectRelaunchToMatch,
  KEY_PREFIX,
  launchSession,
  replaceLine,
  type Session,
  type StoredValues,
} from './support/session';
import type { ProgressEvent } from '../../domain/types/events';
import { exportBackup, resetProgress, restoreBackup } from '../../store/thunks/records';
import { TEST_START_TIME } from '../support/createTestServices';

let values: StoredValues;

beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_START_TIME });
  values = await createLearnerValues();
});

function getSharedEvents(session: Session) {
  return JSON.parse(session.sharedTexts[0]!).events;
}

it('exports the answers that a full disk has not saved', async () => {
  const session = await launchSession(values);
  session.storage.faults.capacityBytes = 0;
  dispatchAnswers(session, 60);

  await session.dispatch(exportBackup());

  expect(getSharedEvents(session)).toHaveLength(310);
});

describe('damage under an intact snapshot', () => {
  it('leaves out and counts one damaged event of an old chunk', async () => {
    replaceLine(values, `${KEY_PREFIX}events/0`, 0, '{');
    const session = await launchSession(values);

    expect(await session.dispatch(exportBackup())).toEqual({ corruptCount: 1 });
    expect(getSharedEvents(session)).toEqual(buildAnswerEvents(250).slice(1));
  });

  it('leaves out and counts an old chunk that can never be read', async () => {
    const session = await launchSession(values);
    session.storage.faults.unreadableKeys = /events\/0/;

    expect(await session.dispatch(exportBackup())).toEqual({ corruptCount: 100 });
    expect(getSharedEvents(session)).toEqual(buildAnswerEvents(250).slice(100));
  });

  it('counts quarantined events, which the snapshot still includes', async () => {
    values.delete(`${KEY_PREFIX}events/2`);
    const session = await launchSession(values);

    expect(await session.dispatch(exportBackup())).toEqual({ corruptCount: 50 });
  });

  it('shares no file when no event can be read', async () => {
    const session = await launchSession(values);
    session.storage.faults.unreadableKeys = /./;

    await expect(session.dispatch(exportBackup())).rejects.toThrow('All 250 events');
    expect(session.sharedTexts).toEqual([]);
  });
});

it('shares no file when Reset completes during the export', async () => {
  const session = await launchSession(values);
  session.storage.faults.readDelayMs = 1000;
  const exportResult = session.dispatch(exportBackup()).catch((error: Error) => error.message);

  await jest.advanceTimersByTimeAsync(1000);
  await session.dispatch(resetProgress());
  await jest.runAllTimersAsync();

  expect(await exportResult).toMatch('was replaced');
  expect(session.sharedTexts).toEqual([]);
});

it('restores the same daily goal that a relaunch loads when the settings and the log differ', async () => {
  const session = await launchSession(values);
  const events: ProgressEvent[] = [{ type: 'dailyGoalChanged', date: '2027-03-10', dailyGoal: 10 }];

  await session.dispatch(restoreBackup(buildBackup({ events })));

  await expectRelaunchToMatch(session);
});
