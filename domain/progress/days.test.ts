import fc from 'fast-check';

import { replayEvents } from './applyEvent';
import { findByDate } from './days';
import {
  assertProperty,
  buildAnswerEvent,
  getDateAt,
  TODAY,
} from '../../tests/support/domainBuilders';
import type { ProgressEvent } from '../types/events';

function buildAnswerEvents(count: number, dailyGoal: number, date = TODAY): ProgressEvent[] {
  return Array(count).fill(buildAnswerEvent({ date, dailyGoal }));
}

function buildGoalEvent(dailyGoal: number): ProgressEvent {
  return { type: 'dailyGoalChanged', date: TODAY, dailyGoal };
}

it.each([
  [9, false],
  [10, true],
  [11, true],
])('with %d answers meets a goal of 10: %s', (answered, goalMet) => {
  const { dayLogs } = replayEvents(buildAnswerEvents(answered, 10));

  expect(dayLogs).toEqual([{ date: TODAY, answered, goalMet }]);
});

it('keeps one log per date, sorted, for answers in any order of dates', () => {
  assertProperty(
    fc.property(fc.array(fc.nat(6).map(getDateAt)), dates => {
      const expectedLogs = [...Map.groupBy(dates.toSorted(), date => date)].map(
        ([date, group]) => ({ date, answered: group.length }),
      );

      const { dayLogs } = replayEvents(dates.map(date => buildAnswerEvent({ date })));

      expect(dayLogs).toMatchObject(expectedLogs);
    }),
  );
});

it.each([
  [-1, false],
  [0, true],
  [1, false],
  [2, true],
  [3, false],
])('finds day %d among days 0 and 2: %s', (dayOffset, isPresent) => {
  const date = getDateAt(dayOffset);
  const entries = [{ date: TODAY }, { date: getDateAt(2) }];

  expect(findByDate(entries, date)).toEqual(isPresent ? { date } : undefined);
});

it('records the last readiness score of each day for the sections studied on it', () => {
  const { readinessHistory } = replayEvents([
    buildAnswerEvent(),
    buildAnswerEvent({ correct: false }),
    buildAnswerEvent({ sectionId: 't1' }),
    buildAnswerEvent({ sectionId: 't1', correct: false, date: getDateAt(1) }),
  ]);

  expect(readinessHistory).toEqual([
    { date: TODAY, scores: { core: 20, t1: 40 } },
    { date: getDateAt(1), scores: { t1: 20 } },
  ]);
});

describe('dailyGoalChanged', () => {
  it.each([
    [20, 10, [false, true]],
    [10, 20, [true, false]],
  ])('from %d to %d re-evaluates today only', (previousGoal, dailyGoal, expectedGoalsMet) => {
    const { dayLogs } = replayEvents([
      ...buildAnswerEvents(10, previousGoal, getDateAt(-1)),
      ...buildAnswerEvents(10, previousGoal),
      buildGoalEvent(dailyGoal),
    ]);

    expect(dayLogs.map(dayLog => dayLog.goalMet)).toEqual(expectedGoalsMet);
  });

  it('on a day without answers stores the goal and nothing else', () => {
    const events = buildAnswerEvents(10, 20, getDateAt(-1));

    expect(replayEvents([...events, buildGoalEvent(10)])).toEqual({
      ...replayEvents(events),
      eventCount: 11,
      changedDailyGoal: 10,
    });
  });
});
