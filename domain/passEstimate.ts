import type { LocalDate } from './localDate';
import { MOCK_SECTION_SIZE } from './mockDraw';
import { MOCK_PASS_COUNT } from './mockGrading';
import type { PassEvidence } from './passEvidence';

const MIN_TOTAL_WEIGHT = 15;
const PRIOR_CORRECT_WEIGHT = 2;
const PRIOR_TOTAL_WEIGHT = 4;

/** Probabilities from 0 to 1. */
export type PassEstimate = { probability: number; low: number; high: number };

export type PassOutlook = 'unlikely' | 'tossUp' | 'likely' | 'veryLikely';

function calculateSectionPassProbability(accuracy: number): number {
  let probability = 0;
  let combinationCount = 1;
  for (let wrongCount = 0; wrongCount <= MOCK_SECTION_SIZE - MOCK_PASS_COUNT; wrongCount += 1) {
    const correctCount = MOCK_SECTION_SIZE - wrongCount;
    probability += combinationCount * accuracy ** correctCount * (1 - accuracy) ** wrongCount;
    combinationCount *= correctCount / (wrongCount + 1);
  }
  return probability;
}

/** Estimates the chance to pass every one of `sections`; null while any has too little evidence. */
export function estimatePassProbability(
  sections: readonly PassEvidence[],
  _today: LocalDate,
): PassEstimate | null {
  if (sections.some(evidence => evidence.totalWeight < MIN_TOTAL_WEIGHT)) return null;
  const estimate = { probability: 1, low: 1, high: 1 };
  for (const evidence of sections) {
    const totalWeight = evidence.totalWeight + PRIOR_TOTAL_WEIGHT;
    const accuracy = (evidence.correctWeight + PRIOR_CORRECT_WEIGHT) / totalWeight;
    const deviation = Math.sqrt((accuracy * (1 - accuracy)) / (totalWeight + 1));
    estimate.probability *= calculateSectionPassProbability(accuracy);
    estimate.low *= calculateSectionPassProbability(accuracy - deviation);
    estimate.high *= calculateSectionPassProbability(accuracy + deviation);
  }
  return estimate;
}

export function getPassOutlook({ probability }: PassEstimate): PassOutlook {
  if (probability >= 0.85) return 'veryLikely';
  if (probability >= 0.65) return 'likely';
  return probability >= 0.35 ? 'tossUp' : 'unlikely';
}
