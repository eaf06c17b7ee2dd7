import fc from 'fast-check';

import { sumValues } from './collections';
import { createMockAttempt, drawMockQuestions, isMockAvailable } from './mockDraw';
import { getMockExamId, sliceMockSection } from './mockExam';
import { type Question, SECTION_IDS } from './types/content';
import { bundledPack } from '../content/bundledPack';
import { createSeededRandom } from '../dev/seededRandom';
import {
  assertProperty,
  buildAttempt,
  buildQuestions,
  calculateFrequencies,
  getIds,
  NOW,
} from '../tests/support/domainBuilders';

const bundledBank = bundledPack.questions as Question[];

function buildPool(topicSizes: number[]): Question[] {
  return topicSizes.flatMap((size, index) => buildQuestions(size, { topic: `topic${index}-` }));
}

function countInTopic(questions: Question[], topic: string): number {
  return questions.filter(question => question.topic === topic).length;
}

function sampleDraws(pool: Question[], drawCount: number): Question[][] {
  const random = createSeededRandom('draws');
  return Array.from({ length: drawCount }, () => drawMockQuestions(pool, random));
}

/** Largest remainders keep every deviation from the exact share within 1 of every other. */
function expectProportionalDraw(draw: Question[], pool: Question[]): void {
  const scaledDeviations = [...new Set(pool.map(question => question.topic))].map(
    topic => countInTopic(draw, topic) * pool.length - countInTopic(pool, topic) * 25,
  );

  expect(draw).toHaveLength(25);
  expect(new Set(getIds(draw)).size).toBe(25);
  expect(Math.max(...scaledDeviations) - Math.min(...scaledDeviations)).toBeLessThanOrEqual(
    pool.length,
  );
}

describe('drawMockQuestions', () => {
  it('draws 25 distinct questions in the topic proportions of any pool', () => {
    const topicSizeLists = fc
      .array(fc.integer({ min: 1, max: 30 }), { minLength: 1, maxLength: 30, size: 'max' })
      .filter(topicSizes => sumValues(topicSizes) >= 25);

    assertProperty(
      fc.property(topicSizeLists, fc.integer(), (topicSizes, seed) => {
        const pool = buildPool(topicSizes);
        expectProportionalDraw(drawMockQuestions(pool, createSeededRandom(seed)), pool);
      }),
    );
  });

  it.each([
    [[25], [25]],
    [
      [20, 10],
      [17, 8],
    ],
    [
      [47, 33, 20],
      [12, 8, 5],
    ],
    [
      [99, 1],
      [25, 0],
    ],
  ])('divides topics of sizes %j into %j', (topicSizes, expectedCounts) => {
    const draw = drawMockQuestions(buildPool(topicSizes), createSeededRandom(1));

    expect(topicSizes.map((_, index) => countInTopic(draw, `topic${index}-`))).toEqual(
      expectedCounts,
    );
  });

  it('breaks a tie between remainders uniformly', () => {
    const roundedUpTopics = sampleDraws(buildPool([10, 10, 10]), 1500).map(
      draw => draw.find(({ topic }) => countInTopic(draw, topic) === 9)?.topic,
    );

    expect(calculateFrequencies(roundedUpTopics)).toEqual(Array(3).fill(expect.closeTo(1 / 3, 1)));
  });

  it('draws uniformly within a topic', () => {
    const drawnQuestions = sampleDraws(buildPool([30, 20]), 2000).flat();

    expect(calculateFrequencies(drawnQuestions, 2000)).toEqual(
      Array(50).fill(expect.closeTo(0.5, 1)),
    );
  });

  it('does not order the draw by topic', () => {
    const startsWithEqualTopics = sampleDraws(buildPool([20, 10]), 50).map(
      ([first, second]) => first?.topic === second?.topic,
    );

    expect(startsWithEqualTopics).toContain(false);
  });

  it('throws for a pool of 24', () => {
    expect(() => drawMockQuestions(buildPool([24]), createSeededRandom(1))).toThrow('pool size 24');
  });

  describe.each(SECTION_IDS)('on the bundled %s bank', sectionId => {
    const pool = bundledBank.filter(question => question.sectionId === sectionId);
    const draws = sampleDraws(pool, 150);

    it('keeps the topic proportions', () => {
      for (const draw of draws) expectProportionalDraw(draw, pool);
    });

    it('can draw every question', () => {
      expect(new Set(draws.flat()).size).toBe(pool.length);
    });
  });
});

describe('isMockAvailable', () => {
  it.each([
    ['t3', 24, false],
    ['t3', 25, true],
    ['universal', 24, false],
    ['universal', 25, true],
    ['core', 0, true],
  ] as const)('for %s with %d Type III questions returns %s', (examId, questionCount, expected) => {
    const bank = SECTION_IDS.flatMap(sectionId =>
      buildQuestions(sectionId === 't3' ? questionCount : 25, { sectionId }),
    );

    expect(isMockAvailable(examId, bank)).toBe(expected);
  });
});

describe('createMockAttempt', () => {
  const attempt = createMockAttempt({
    id: 'attempt',
    examId: 'universal',
    bank: bundledBank,
    startedAt: NOW,
    random: createSeededRandom(1),
  });
  const questions = attempt.questionIds.map(id =>
    bundledBank.find(question => question.id === id)!,
  );

  it('holds 25 questions of each section of a Universal mock, in section order', () => {
    expect(questions.map(question => question.sectionId)).toEqual(
      ['core', 't1', 't2', 't3'].flatMap(sectionId => Array(25).fill(sectionId)),
    );
  });

  it('lays the questions out for sliceMockSection', () => {
    expect(sliceMockSection(questions, 2)).toEqual(
      questions.filter(({ sectionId }) => sectionId === 't2'),
    );
  });

  it('stores the key of each question', () => {
    expect(attempt.answerKeys).toEqual(questions.map(question => question.correctIndex));
  });

  it('shuffles the options of each question separately', () => {
    expect(attempt.optionOrders).toHaveLength(100);
    expect(new Set(attempt.optionOrders.map(String)).size).toBeGreaterThan(12);
  });

  it('starts at the first question with no answer, flag or score', () => {
    expect(buildAttempt('t2')).toMatchObject({
      kind: 'section',
      sectionIds: ['t2'],
      status: 'in_progress',
      currentIndex: 0,
      answers: Array(25).fill(null),
      flags: Array(25).fill(false),
      submittedAt: null,
      sectionScores: [],
    });
  });

  it.each([...SECTION_IDS, 'universal'] as const)('round-trips the exam id %s', examId => {
    expect(getMockExamId(buildAttempt(examId))).toBe(examId);
  });
});
