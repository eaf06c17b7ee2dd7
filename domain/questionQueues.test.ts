import fc from 'fast-check';

import { drawPracticeRound, getReviewQueue, getWeakSpots } from './questionQueues';
import type { ReviewState } from './review';
import { createSeededRandom } from '../dev/seededRandom';
import {
  assertProperty,
  buildQuestions,
  buildStats,
  getDateAt,
  getIds,
  TODAY,
} from '../tests/support/domainBuilders';

const pool = Object.freeze(buildQuestions(5));

function buildReview(daysUntilDue: number): ReviewState {
  return { stability: 10, difficulty: 5, intervalDays: 10, lastDate: getDateAt(daysUntilDue - 10) };
}

describe('drawPracticeRound', () => {
  it.each([
    [0, 0],
    [19, 19],
    [20, 20],
    [21, 20],
  ])('from a pool of %d draws %d questions', (poolSize, expectedCount) => {
    expect(drawPracticeRound(buildQuestions(poolSize), {}, createSeededRandom(1))).toHaveLength(
      expectedCount,
    );
  });

  it('serves unseen questions first, then the least recently seen', () => {
    const stats = buildStats({
      q0: { lastEventIndex: 10 },
      q1: { lastEventIndex: 0 },
      q2: { lastEventIndex: 2 },
      q3: { lastEventIndex: -1, attempts: 0, bookmarked: true },
    });

    assertProperty(
      fc.property(fc.integer(), seed => {
        const round = drawPracticeRound(pool, stats, createSeededRandom(seed));
        expect(getIds(round).slice(2)).toEqual(['q1', 'q2', 'q0']);
      }),
    );
  });

  it('can start with any unseen question', () => {
    const random = createSeededRandom(1);
    const rounds = Array.from({ length: 100 }, () => drawPracticeRound(pool, {}, random));

    expect(new Set(rounds.map(round => round[0])).size).toBe(pool.length);
  });
});

describe('getWeakSpots', () => {
  it('returns the weak spots of the pool, least recently seen first', () => {
    const stats = buildStats({
      q0: { inWeakSpots: true, lastEventIndex: 9 },
      q1: { inWeakSpots: false },
      q2: { inWeakSpots: true, lastEventIndex: 4 },
      removedQuestion: { inWeakSpots: true },
    });

    expect(getIds(getWeakSpots(pool, stats))).toEqual(['q2', 'q0']);
  });
});

describe('getReviewQueue', () => {
  const stats = buildStats({
    q0: { review: buildReview(4) },
    q1: { review: buildReview(0) },
    q2: { review: buildReview(1) },
    q3: { review: buildReview(-3) },
  });

  it('returns the due questions, most overdue first', () => {
    expect(getIds(getReviewQueue(pool, stats, TODAY).dueQuestions)).toEqual(['q3', 'q1']);
  });

  it('counts the days until the first question that is not due yet', () => {
    expect(getReviewQueue(pool, stats, TODAY).daysUntilNextReview).toBe(1);
  });

  it.each([
    ['a weak spot', { q0: { review: buildReview(0), inWeakSpots: true } }],
    ['a question that is only bookmarked', { q0: { attempts: 0, bookmarked: true } }],
    ['a question outside the pool', { lockedQuestion: { review: buildReview(0) } }],
  ])('excludes %s', (_, overridesById) => {
    expect(getReviewQueue(pool, buildStats(overridesById), TODAY)).toEqual({
      dueQuestions: [],
      daysUntilNextReview: null,
    });
  });
});
