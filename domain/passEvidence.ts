import type { LocalDate } from './localDate';
import type { AnswerMode } from './types/progress';

/** The share of the older evidence that remains after one answer of weight 1. */
const RETENTION_PER_ANSWER = 0.985;

/** A section's weighted answer counts, with older answers discounted. */
export type PassEvidence = { correctWeight: number; totalWeight: number };

export type PassObservation = {
  correct: boolean;
  mode: AnswerMode;
  trueFalse?: true;
  date: LocalDate;
  /** The previous answer to the same question; null for a first try. */
  previous: { daysAgo: number; correct: boolean; attemptCount: number } | null;
};

export function createPassEvidence(): PassEvidence {
  return { correctWeight: 0, totalWeight: 0 };
}

function getObservationWeight({ mode, trueFalse, previous }: PassObservation): number {
  if (trueFalse) return 0;
  if (previous) return (0.5 * previous.daysAgo) / (previous.daysAgo + 5);
  return mode === 'lesson' ? 0.4 : 1;
}

export function addPassEvidence(
  evidence: PassEvidence,
  observation: PassObservation,
): PassEvidence {
  const weight = getObservationWeight(observation);
  const retention = RETENTION_PER_ANSWER ** weight;
  return {
    correctWeight: evidence.correctWeight * retention + (observation.correct ? weight : 0),
    totalWeight: evidence.totalWeight * retention + weight,
  };
}
