import fc from 'fast-check';

import {
  calculateMockPercent,
  countUnanswered,
  getEarnedTypes,
  gradeMockAttempt,
  isMockPassed,
  rankMissedUnits,
} from './mockGrading';
import {
  assertProperty,
  buildAnsweredAttempt,
  buildAttempt,
  buildQuestions,
  NOW,
} from '../tests/support/domainBuilders';

function gradeUniversalMock(correctCounts: number[]) {
  return gradeMockAttempt(buildAnsweredAttempt('universal', correctCounts), NOW).sectionScores;
}

describe('gradeMockAttempt', () => {
  it.each([
    [0, false],
    [17, false],
    [18, true],
    [25, true],
  ])('grades %d correct answers as passed: %s', (correct, passed) => {
    expect(gradeMockAttempt(buildAnsweredAttempt('t1', [correct]), NOW)).toMatchObject({
      status: 'submitted',
      submittedAt: NOW,
      sectionScores: [{ sectionId: 't1', correct, passed }],
    });
  });

  it('counts an unanswered question as wrong, also when its key is 0', () => {
    const attempt = { ...buildAttempt(), answerKeys: Array(25).fill(0) };

    expect(gradeMockAttempt(attempt, NOW).sectionScores).toMatchObject([{ correct: 0 }]);
  });

  it('grades the sections of a Universal mock independently', () => {
    assertProperty(
      fc.property(fc.array(fc.nat(25), { minLength: 4, maxLength: 4 }), correctCounts => {
        expect(gradeUniversalMock(correctCounts)).toMatchObject(
          correctCounts.map(correct => ({ correct, passed: correct / 25 >= 0.7 })),
        );
      }),
    );
  });
});

describe.each([
  { correctCounts: [18, 18, 18, 18], expectedPassed: true, expectedTypes: ['t1', 't2', 't3'] },
  { correctCounts: [25, 25, 25, 17], expectedPassed: false, expectedTypes: ['t1', 't2'] },
  { correctCounts: [18, 17, 18, 17], expectedPassed: false, expectedTypes: ['t2'] },
  { correctCounts: [25, 17, 17, 17], expectedPassed: false, expectedTypes: [] },
  { correctCounts: [17, 25, 25, 25], expectedPassed: false, expectedTypes: [] },
])('the Universal scores $correctCounts', ({ correctCounts, expectedPassed, expectedTypes }) => {
  const sectionScores = gradeUniversalMock(correctCounts);

  it(expectedPassed ? 'pass' : 'fail', () => {
    expect(isMockPassed(sectionScores)).toBe(expectedPassed);
  });

  it(`earn the types [${expectedTypes}]`, () => {
    expect(getEarnedTypes(sectionScores)).toEqual(expectedTypes);
  });
});

it('does not pass an attempt that has no scores', () => {
  expect(isMockPassed([])).toBe(false);
});

it.each([
  [0, 0],
  [7, 28],
  [17, 68],
  [18, 72],
  [25, 100],
])('converts %d of 25 to exactly %d percent', (correctCount, expectedPercent) => {
  expect(calculateMockPercent(correctCount)).toBe(expectedPercent);
});

it('counts null, but not option 0, as unanswered', () => {
  expect(countUnanswered([0, null, 3, null])).toBe(2);
});

it('ranks units by miss count, each with the lesson that covers most misses', () => {
  const missedQuestions = [
    ...buildQuestions(2, { topic: 'ozone', lessonId: 'ozone-1' }),
    ...buildQuestions(1, { topic: 'safety', lessonId: 'safety-1' }),
    ...buildQuestions(2, { topic: 'safety', lessonId: 'safety-2' }),
  ];

  expect(rankMissedUnits(missedQuestions)).toEqual([
    { unitId: 'safety', missedCount: 3, lessonId: 'safety-2' },
    { unitId: 'ozone', missedCount: 2, lessonId: 'ozone-1' },
  ]);
});
