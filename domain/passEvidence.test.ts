import { addLocalDays } from './localDate';
import {
  addPassEvidence,
  createPassEvidence,
  discountPassEvidence,
  type PassEvidence,
  type PassObservation,
} from './passEvidence';

const TODAY = '2027-03-01';
const EVIDENCE: PassEvidence = { correctWeight: 40, wrongWeight: 10, date: TODAY };

function addObservation(
  overrides: Partial<PassObservation>,
  evidence = createPassEvidence(),
): PassEvidence {
  return addPassEvidence(evidence, {
    correct: true,
    mode: 'practice',
    date: TODAY,
    previous: null,
    ...overrides,
  });
}

function getRepeatWeight(daysAgo: number, attemptCount: number): number {
  return addObservation({ correct: false, previous: { daysAgo, attemptCount } }).wrongWeight;
}

describe('addPassEvidence', () => {
  it.each(['practice', 'mock', 'lightning'] as const)('gives a first try in %s weight 1', mode => {
    expect(addObservation({ mode })).toEqual({ correctWeight: 1, wrongWeight: 0, date: TODAY });
  });

  it('adds a wrong first try to wrongWeight only', () => {
    expect(addObservation({ correct: false }, EVIDENCE)).toEqual({ ...EVIDENCE, wrongWeight: 11 });
  });

  it.each<[string, Partial<PassObservation>]>([
    ['a true-or-false item', { mode: 'lightning', trueFalse: true }],
    ['a Weak Spots answer', { mode: 'weak', previous: { daysAgo: 3, attemptCount: 1 } }],
    ['a repeat on the same day', { previous: { daysAgo: 0, attemptCount: 1 } }],
  ])('ignores %s', (_description, overrides) => {
    const date = addLocalDays(TODAY, 5);

    expect(addObservation({ ...overrides, date }, EVIDENCE)).toEqual(EVIDENCE);
  });

  it.each([
    ['lesson', 0.8],
    ['review', 0.5],
  ] as const)('scales a %s answer by %d', (mode, expectedWeight) => {
    expect(addObservation({ mode, correct: false }).wrongWeight).toBeCloseTo(expectedWeight);
  });

  it('gives a correct quiz answer partial credit', () => {
    expect(addObservation({ mode: 'lesson' }).correctWeight).toBeCloseTo(0.6);
  });

  it('increases the weight of a repeat with daysAgo', () => {
    expect(getRepeatWeight(7, 2)).toBeGreaterThan(getRepeatWeight(1, 2));
  });

  it('decreases the weight of a repeat with attemptCount', () => {
    expect(getRepeatWeight(7, 5)).toBeLessThan(getRepeatWeight(7, 1));
  });

  it('stops decreasing the weight of a repeat after 10 attempts', () => {
    expect(getRepeatWeight(7, 100)).toBe(getRepeatWeight(7, 10));
  });

  it('weights a repeat below a first try even after a year', () => {
    expect(getRepeatWeight(365, 1)).toBeLessThan(1);
  });

  it('counts a correct repeat less than a wrong repeat', () => {
    const { correctWeight } = addObservation({ previous: { daysAgo: 10, attemptCount: 1 } });

    expect(correctWeight).toBeCloseTo(0.9 * getRepeatWeight(10, 1));
  });

  it('does not restore expired evidence with a new answer', () => {
    const date = addLocalDays(TODAY, 60);

    expect(addObservation({ date }, EVIDENCE)).toEqual({ correctWeight: 1, wrongWeight: 0, date });
  });

  it('returns a value that survives JSON serialization', () => {
    const evidence = addObservation({ mode: 'lesson' });

    expect(JSON.parse(JSON.stringify(evidence))).toEqual(evidence);
  });
});

describe('discountPassEvidence', () => {
  it('halves both weights after 21 days', () => {
    const date = addLocalDays(TODAY, 21);

    expect(discountPassEvidence(EVIDENCE, date)).toEqual({
      correctWeight: 20,
      wrongWeight: 5,
      date,
    });
  });

  it.each([
    [45, false],
    [46, true],
  ])('after %i idle days, expiry is %s', (idleDays, expectedExpiry) => {
    const { correctWeight } = discountPassEvidence(EVIDENCE, addLocalDays(TODAY, idleDays));

    expect(correctWeight === 0).toBe(expectedExpiry);
  });

  it('changes only the date when the clock moves back', () => {
    const date = addLocalDays(TODAY, -30);

    expect(discountPassEvidence(EVIDENCE, date)).toEqual({ ...EVIDENCE, date });
  });
});
