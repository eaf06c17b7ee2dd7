import { sumValues } from './collections';
import { calculateReadiness } from './readiness';

function listIntegersUpTo(maximum: number): number[] {
  return [...Array(maximum + 1).keys()];
}

function buildResults(correctCount: number, answerCount: number): boolean[] {
  return Array<boolean>(answerCount).fill(false).fill(true, 0, correctCount);
}

/** Returns floor(60 × mockTotal / (25 × mockCount) + 40 × correctCount / answerCount). */
function calculateExactScore(mockScores: number[], correctCount: number, answerCount: number) {
  const mockDivisor = 25 * (mockScores.length || 1);
  const answerDivisor = answerCount || 1;
  const numerator = 60 * sumValues(mockScores) * answerDivisor + 40 * correctCount * mockDivisor;
  const denominator = mockDivisor * answerDivisor;
  return (numerator - (numerator % denominator)) / denominator;
}

it.each([
  [[], 0, 0, 0, 'notEnoughData'],
  [[], 100, 100, 40, 'notEnoughData'],
  [[25], 25, 25, 100, 'notEnoughData'],
  [[25, 25], 0, 0, 60, 'notReady'],
  [[20, 20], 79, 100, 79, 'notReady'],
  [[20, 20], 80, 100, 80, 'ready'],
  [[19, 19, 20], 84, 100, 80, 'ready'],
  [[17, 17, 17], 98, 100, 80, 'ready'],
  [[25, 25, 25], 100, 100, 100, 'ready'],
])(
  'scores mocks %j and %d of %d answers as %d, %s',
  (recentMockScores, correctCount, answerCount, score, status) => {
    const recentResults = buildResults(correctCount, answerCount);

    expect(calculateReadiness({ recentMockScores, recentResults })).toMatchObject({
      score,
      status,
    });
  },
);

it.each([
  [[], 2],
  [[20], 1],
  [[20, 20], 0],
  [[20, 20, 20], 0],
])('after mocks %j reports %d missing', (recentMockScores, expectedCount) => {
  expect(calculateReadiness({ recentMockScores, recentResults: [] }).missingMockCount).toBe(
    expectedCount,
  );
});

it('reports both terms as percentages', () => {
  const readiness = calculateReadiness({
    recentMockScores: [15, 20],
    recentResults: buildResults(1, 8),
  });

  expect(readiness).toMatchObject({ mockPercent: 70, accuracyPercent: 12.5 });
});

it('equals exact rational arithmetic for every mock total and every accuracy', () => {
  const mockScoreLists = listIntegersUpTo(3).flatMap(mockCount =>
    listIntegersUpTo(25 * mockCount).map(total =>
      Array.from({ length: mockCount }, (_, index) => Math.floor((total + index) / mockCount)),
    ),
  );

  const mismatches = listIntegersUpTo(100).flatMap(answerCount =>
    listIntegersUpTo(answerCount).flatMap(correctCount => {
      const recentResults = buildResults(correctCount, answerCount);
      return mockScoreLists
        .filter(
          recentMockScores =>
            calculateReadiness({ recentMockScores, recentResults }).score !==
            calculateExactScore(recentMockScores, correctCount, answerCount),
        )
        .map(mockScores => ({ mockScores, correctCount, answerCount }));
    }),
  );

  expect(mismatches).toEqual([]);
});
