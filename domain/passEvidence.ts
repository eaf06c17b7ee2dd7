import { countDaysBetween, type LocalDate } from './localDate';
import type { AnswerMode } from './types/progress';

const MODE_WEIGHTS: Record<AnswerMode, number> = {
  practice: 1,
  mock: 1,
  lightning: 1,
  lesson: 0.8,
  // Review selects questions by their earlier results, so its sample is biased.
  review: 0.5,
  // Weak Spots serves only missed questions, usually right after their keys were shown.
  weak: 0,
};
/** The limit of a repeat's weight as the days since the previous answer increase. */
const MAX_REPEAT_WEIGHT = 0.8;
/** A repeat reaches half of that limit after this many days times `attemptCount` squared. */
const BASE_HALF_WEIGHT_DAYS = 0.25;
/** Keeps an estimate reachable for a learner who has repeated every question many times. */
const MAX_HALF_WEIGHT_DAYS = 21;

/** The credit of a correct quiz answer, given while the lesson is still in short-term memory. */
const LESSON_CREDIT = 0.75;
/** The assumed probability that one exposure to a question memorizes its key. */
const MEMORIZATION_RATE = 0.2;
const KEY_HALF_LIFE_DAYS = 10;

const EVIDENCE_HALF_LIFE_DAYS = 21;
/** Evidence expires after more days than this without a weighted answer. */
const MAX_IDLE_DAYS = 45;

/** A section's weighted answer counts, with older answers discounted. See docs/readiness.md. */
export type PassEvidence = {
  correctWeight: number;
  wrongWeight: number;
  /** The day that the weights are discounted to; null before the first weighted answer. */
  date: LocalDate | null;
};

export type PassObservation = {
  correct: boolean;
  mode: AnswerMode;
  trueFalse?: true;
  date: LocalDate;
  /** The earlier answers to the same question; null for a first try. */
  previous: { daysAgo: number; attemptCount: number } | null;
};

export function createPassEvidence(): PassEvidence {
  return { correctWeight: 0, wrongWeight: 0, date: null };
}

/** Returns how much the answer counts, from 0 to 1, whether it is correct or wrong. */
function calculateWeight({ mode, trueFalse, previous }: PassObservation): number {
  if (trueFalse) return 0;
  if (!previous) return MODE_WEIGHTS[mode];
  const { daysAgo, attemptCount } = previous;
  const halfWeightDays = Math.min(MAX_HALF_WEIGHT_DAYS, BASE_HALF_WEIGHT_DAYS * attemptCount ** 2);
  return (MODE_WEIGHTS[mode] * MAX_REPEAT_WEIGHT * daysAgo) / (daysAgo + halfWeightDays);
}

/**
 * Returns the share of a correct answer's weight that is attributed to knowledge. Recall of a key
 * produces only correct answers, so discounting both outcomes equally would keep its bias.
 */
function calculateCredit({ mode, previous }: PassObservation): number {
  const modeCredit = mode === 'lesson' ? LESSON_CREDIT : 1;
  if (!previous) return modeCredit;
  const memorizedProbability = 1 - (1 - MEMORIZATION_RATE) ** previous.attemptCount;
  const recallProbability = memorizedProbability * 0.5 ** (previous.daysAgo / KEY_HALF_LIFE_DAYS);
  return modeCredit * (1 - recallProbability);
}

/** Returns `evidence` discounted to `date`. A `date` before `evidence.date` changes no weight. */
export function discountPassEvidence(evidence: PassEvidence, date: LocalDate): PassEvidence {
  const elapsedDays = evidence.date ? Math.max(0, countDaysBetween(evidence.date, date)) : 0;
  const retention =
    elapsedDays > MAX_IDLE_DAYS ? 0 : 0.5 ** (elapsedDays / EVIDENCE_HALF_LIFE_DAYS);
  return {
    correctWeight: evidence.correctWeight * retention,
    wrongWeight: evidence.wrongWeight * retention,
    date,
  };
}

export function addPassEvidence(
  evidence: PassEvidence,
  observation: PassObservation,
): PassEvidence {
  const weight = calculateWeight(observation);
  if (weight === 0) return evidence;

  const { correct, date } = observation;
  const { correctWeight, wrongWeight } = discountPassEvidence(evidence, date);
  return {
    correctWeight: correctWeight + (correct ? weight * calculateCredit(observation) : 0),
    wrongWeight: wrongWeight + (correct ? 0 : weight),
    date,
  };
}
