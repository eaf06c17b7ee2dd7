import { calculateCoverage, type Coverage, isUnitLocked, rankWeakUnits } from './coverage';
import { buildQuestions, buildStats } from '../tests/support/domainBuilders';

const questions = buildQuestions(4);

function buildCoverage(correctCount: number, attempts: number): Coverage {
  return calculateCoverage(questions, buildStats({ q0: { attempts, correctCount } }));
}

it('sums the answers to the given questions only', () => {
  const stats = buildStats({
    q0: { attempts: 3, correctCount: 1 },
    q1: { attempts: 1, correctCount: 1 },
    q2: { attempts: 0, correctCount: 0, bookmarked: true },
    otherQuestion: { attempts: 9, correctCount: 9 },
  });

  expect(calculateCoverage(questions, stats)).toEqual({
    questionCount: 4,
    seenCount: 2,
    attemptCount: 4,
    accuracyPercent: 50,
  });
});

it.each([
  [0, 0, null],
  [0, 1, 0],
  [2, 3, 66],
  [29, 100, 29],
])('reports %d of %d as the accuracy %s', (correctCount, attemptCount, expectedPercent) => {
  expect(buildCoverage(correctCount, attemptCount).accuracyPercent).toBe(expectedPercent);
});

it.each([
  [0, 2, false],
  [0, 3, true],
  [799, 1000, true],
  [4, 5, false],
])('ranks a unit with %d of %d correct as weak: %s', (correctCount, attemptCount, isWeak) => {
  expect(rankWeakUnits([buildCoverage(correctCount, attemptCount)])).toHaveLength(isWeak ? 1 : 0);
});

it('ranks the weakest unit first', () => {
  const units = [7, 1, 5].map(correctCount => buildCoverage(correctCount, 10));

  expect(rankWeakUnits(units).map(unit => unit.accuracyPercent)).toEqual([10, 50, 70]);
});

it.each([
  { questionCount: 5, openQuestionCount: 0, expected: true },
  { questionCount: 5, openQuestionCount: 1, expected: false },
  { questionCount: 0, openQuestionCount: 0, expected: false },
])(
  'isUnitLocked is $expected with $openQuestionCount of $questionCount questions open',
  ({ expected, ...counts }) => {
    expect(isUnitLocked(counts)).toBe(expected);
  },
);
