import fc from 'fast-check';

import { replayEvents } from './applyEvent';
import { createProgress } from './createProgress';
import {
  assertProperty,
  buildAnsweredAttempt,
  buildAttempt,
  buildSubmitEvent,
  CORRECT_INDEX,
  getDateAt,
  getIds,
  NOW,
  TODAY,
  WRONG_INDEX,
} from '../../tests/support/domainBuilders';
import type { ProgressEvent } from '../types/events';
import type { MockExamId } from '../types/mock';
import type { Progress } from '../types/progress';

const ACTION = { attemptId: 'core-attempt', at: '2027-03-10T17:05:00.000Z' };

function buildStartEvent(examId: MockExamId, attemptId?: string): ProgressEvent {
  return { type: 'mockStarted', attempt: buildAttempt(examId, attemptId) };
}

function buildSelection(questionIndex: number, optionIndex: number, date = TODAY): ProgressEvent {
  return {
    type: 'mockQuestionAnswered',
    ...ACTION,
    questionIndex,
    optionIndex,
    date,
    dailyGoal: 10,
  };
}

function replayCoreMock(...events: ProgressEvent[]): Progress {
  return replayEvents([buildStartEvent('core'), ...events]);
}

function submitOnNextDay(...events: ProgressEvent[]): Progress {
  const attempt = replayCoreMock(...events).activeMocks[0]!;
  return replayCoreMock(...events, buildSubmitEvent(attempt, getDateAt(1)));
}

function getGradedRecords({ profile, questionStats, sections, readinessHistory }: Progress) {
  return { xp: profile.xp, questionStats, sections, readinessHistory };
}

describe('mockStarted', () => {
  it.each<[MockExamId, MockExamId, string[]]>([
    ['core', 'core', ['second']],
    ['universal', 'universal', ['second']],
    ['core', 't1', ['first', 'second']],
    ['core', 'universal', ['first', 'second']],
    ['universal', 'core', ['first', 'second']],
  ])('for %s and then %s leaves %j in progress', (firstExamId, secondExamId, expectedIds) => {
    const events = [buildStartEvent(firstExamId, 'first'), buildStartEvent(secondExamId, 'second')];

    expect(getIds(replayEvents(events).activeMocks)).toEqual(expectedIds);
  });

  it('archives the replaced attempt as abandoned', () => {
    expect(replayCoreMock(buildStartEvent('core', 'second')).mockHistory).toMatchObject([
      { id: 'core-attempt', status: 'abandoned', submittedAt: null, sectionScores: [] },
    ]);
  });

  it('grades nothing of an abandoned attempt', () => {
    const progress = replayCoreMock(
      buildSelection(0, CORRECT_INDEX),
      buildStartEvent('core', 'second'),
    );

    expect(getGradedRecords(progress)).toEqual(getGradedRecords(createProgress()));
  });

  it.each([
    ['core', true],
    ['t1', false],
    ['universal', false],
  ] as const)('for %s uses the free Core mock: %s', (examId, expected) => {
    expect(replayEvents([buildStartEvent(examId)]).hasStartedCoreMock).toBe(expected);
  });
});

describe('a mock in progress', () => {
  it('stores the latest selection of each question', () => {
    const progress = replayCoreMock(
      buildSelection(0, 3),
      buildSelection(2, 0),
      buildSelection(0, 2),
    );

    expect(progress.activeMocks[0]?.answers).toEqual([2, null, 0, ...Array(22).fill(null)]);
  });

  it('resumes at the question opened last', () => {
    const progress = replayCoreMock({ type: 'mockQuestionOpened', ...ACTION, questionIndex: 9 });

    expect(progress.activeMocks).toMatchObject([{ currentIndex: 9, lastActiveAt: ACTION.at }]);
  });

  it('sets and clears flags', () => {
    const { activeMocks } = replayCoreMock(
      { type: 'mockFlagChanged', ...ACTION, questionIndex: 0, flagged: true },
      { type: 'mockFlagChanged', ...ACTION, questionIndex: 24, flagged: true },
      { type: 'mockFlagChanged', ...ACTION, questionIndex: 0, flagged: false },
    );

    expect(activeMocks[0]?.flags).toEqual([...Array(24).fill(false), true]);
  });

  it('does not modify the mockStarted event when a question is flagged', () => {
    const event = buildStartEvent('core');

    replayEvents([event, { type: 'mockFlagChanged', ...ACTION, questionIndex: 0, flagged: true }]);

    expect(event).toEqual(buildStartEvent('core'));
  });

  it('changes no XP, weak spot, statistic or readiness', () => {
    const selections = fc.tuple(fc.nat(24), fc.nat(3)).map(indexes => buildSelection(...indexes));

    assertProperty(
      fc.property(fc.array(selections), events => {
        expect(getGradedRecords(replayCoreMock(...events))).toEqual(
          getGradedRecords(createProgress()),
        );
      }),
    );
  });

  it('counts the first selection on a question toward its own day, and no later one', () => {
    const progress = replayCoreMock(
      buildSelection(0, 0),
      buildSelection(0, 1),
      buildSelection(1, 0, getDateAt(1)),
      buildSelection(1, 2, getDateAt(2)),
    );

    expect(progress).toMatchObject({
      dayLogs: [{ answered: 1 }, { answered: 1 }],
      profile: { streak: 2 },
    });
  });

  it.each([
    ['past the last question', [], 25],
    ['in an abandoned attempt', [buildStartEvent('core', 'second')], 0],
    ['in a submitted attempt', [buildSubmitEvent(buildAttempt())], 0],
  ])('ignores a selection %s', (_, events, questionIndex) => {
    expect(replayCoreMock(...events, buildSelection(questionIndex, 0))).toEqual({
      ...replayCoreMock(...events),
      eventCount: events.length + 2,
    });
  });
});

describe('mockSubmitted', () => {
  const selections = [buildSelection(0, CORRECT_INDEX), buildSelection(1, WRONG_INDEX)];

  it('moves the attempt to the history with its score and log position', () => {
    const sectionScores = [{ sectionId: 'core', correct: 1, passed: false }];

    expect(submitOnNextDay(...selections)).toMatchObject({
      activeMocks: [],
      mockHistory: [{ status: 'submitted', submittedAt: NOW, eventIndex: 3, sectionScores }],
    });
  });

  it('makes weak spots of the wrong and the unanswered questions', () => {
    const { questionStats } = submitOnNextDay(...selections);

    expect(buildAttempt().questionIds.map(id => questionStats[id]?.inWeakSpots)).toEqual([
      false,
      ...Array(24).fill(true),
    ]);
  });

  it('adds nothing to the daily goal or the streak', () => {
    expect(submitOnNextDay(...selections)).toMatchObject({
      dayLogs: [{ date: TODAY, answered: 2 }],
      profile: { streak: 1, lastActiveDate: TODAY },
    });
  });

  it.each<[MockExamId, number[], number]>([
    ['core', [17], 170],
    ['core', [18], 180 + 100],
    ['universal', [18, 18, 18, 17], 710],
    ['universal', [18, 18, 18, 18], 720 + 100],
  ])('for %s with %j correct awards %d XP', (examId, correctCounts, expectedXp) => {
    const event = buildSubmitEvent(buildAnsweredAttempt(examId, correctCounts));

    expect(replayEvents([event]).profile.xp).toBe(expectedXp);
  });

  it('counts a Universal mock as one mock of each section', () => {
    const event = buildSubmitEvent(buildAnsweredAttempt('universal', [25, 20, 15, 0]));

    expect(replayEvents([event])).toMatchObject({
      sections: {
        core: { recentMockScores: [25] },
        t1: { recentMockScores: [20] },
        t2: { recentMockScores: [15] },
        t3: { recentMockScores: [0] },
      },
      readinessHistory: [{ date: TODAY, scores: { core: 100, t1: 80, t2: 60, t3: 0 } }],
    });
  });

  it('keeps the last 3 scores of the section', () => {
    const events = [5, 10, 15, 20].map(correctCount =>
      buildSubmitEvent({
        ...buildAnsweredAttempt('t2', [correctCount]),
        id: `mock${correctCount}`,
      }),
    );

    expect(replayEvents(events).sections.t2.recentMockScores).toEqual([10, 15, 20]);
  });
});
