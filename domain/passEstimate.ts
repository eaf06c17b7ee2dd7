import type { LocalDate } from './localDate';
import { MOCK_SECTION_SIZE } from './mockExam';
import { MOCK_PASS_COUNT } from './mockGrading';
import { discountPassEvidence, type PassEvidence } from './passEvidence';

/** Below this total weight the prior would decide too much of the estimate. */
const MIN_TOTAL_WEIGHT = 15;
const PRIOR_CORRECT_WEIGHT = 4;
const PRIOR_WRONG_WEIGHT = 2;
/** The standard normal quantile that bounds a central 90% interval. */
const INTERVAL_Z_SCORE = 1.645;
const MAX_WRONG_COUNT = MOCK_SECTION_SIZE - MOCK_PASS_COUNT;

const VERY_LIKELY_PROBABILITY = 0.9;
/** At most 0.9^4, so that a target whose four sections all say `book` is at least `likely`. */
const LIKELY_PROBABILITY = 0.65;
const UNCERTAIN_PROBABILITY = 0.35;

/** Probabilities from 0 to 1, with `low <= probability <= high`. */
export type PassEstimate = { probability: number; low: number; high: number };

export type PassOutlook = 'unlikely' | 'uncertain' | 'likely' | 'veryLikely';

/** Returns the binomial probability to pass a section at a known per-question `accuracy`. */
export function calculateBinomialPassProbability(accuracy: number): number {
  let probability = 0;
  let combinationCount = 1;
  for (let wrongCount = 0; wrongCount <= MAX_WRONG_COUNT; wrongCount += 1) {
    const correctCount = MOCK_SECTION_SIZE - wrongCount;
    probability += combinationCount * accuracy ** correctCount * (1 - accuracy) ** wrongCount;
    combinationCount *= correctCount / (wrongCount + 1);
  }
  return Math.min(1, probability);
}

/** Returns the probability to pass a section when accuracy follows Beta(`alpha`, `beta`). */
function calculateBetaBinomialPassProbability(alpha: number, beta: number): number {
  // Starts at the mass of 0 wrong answers and derives each next mass from the previous one.
  let mass = 1;
  for (let index = 0; index < MOCK_SECTION_SIZE; index += 1) {
    mass *= (alpha + index) / (alpha + beta + index);
  }
  let probability = 0;
  for (let wrongCount = 0; wrongCount <= MAX_WRONG_COUNT; wrongCount += 1) {
    const correctCount = MOCK_SECTION_SIZE - wrongCount;
    probability += mass;
    mass *= (correctCount * (beta + wrongCount)) / ((wrongCount + 1) * (alpha + correctCount - 1));
  }
  return Math.min(1, probability);
}

function estimateSection({ correctWeight, wrongWeight }: PassEvidence): PassEstimate | null {
  if (correctWeight + wrongWeight < MIN_TOTAL_WEIGHT) return null;
  const alpha = correctWeight + PRIOR_CORRECT_WEIGHT;
  const beta = wrongWeight + PRIOR_WRONG_WEIGHT;
  const probability = calculateBetaBinomialPassProbability(alpha, beta);

  // The log-odds of a beta variable are close to normal, with variance 1 / alpha + 1 / beta.
  const oddsFactor = Math.exp(INTERVAL_Z_SCORE * Math.sqrt(1 / alpha + 1 / beta));
  const low = calculateBinomialPassProbability(alpha / (alpha + beta * oddsFactor));
  const high = calculateBinomialPassProbability(alpha / (alpha + beta / oddsFactor));
  // Near 0 and 1 the distribution is so skewed that its mean lies outside the interval.
  return { probability, low: Math.min(low, probability), high: Math.max(high, probability) };
}

/**
 * Estimates the probability to pass every one of `sections`. Returns null while any of them has
 * too little evidence left on `today`.
 */
export function estimatePassProbability(
  sections: readonly PassEvidence[],
  today: LocalDate,
): PassEstimate | null {
  const estimate = { probability: 1, low: 1, high: 1 };
  for (const evidence of sections) {
    const sectionEstimate = estimateSection(discountPassEvidence(evidence, today));
    if (!sectionEstimate) return null;
    estimate.probability *= sectionEstimate.probability;
    estimate.low *= sectionEstimate.low;
    estimate.high *= sectionEstimate.high;
  }
  return estimate;
}

export function getPassOutlook({ probability }: PassEstimate): PassOutlook {
  if (probability >= VERY_LIKELY_PROBABILITY) return 'veryLikely';
  if (probability >= LIKELY_PROBABILITY) return 'likely';
  return probability >= UNCERTAIN_PROBABILITY ? 'uncertain' : 'unlikely';
}
