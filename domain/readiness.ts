import { sumValues } from './collections';
import { calculateMockPercent } from './mockGrading';
import type { SectionProgress } from './types/progress';

export const READY_SCORE = 80;
export const MIN_READINESS_MOCK_COUNT = 2;
export const RECENT_MOCK_COUNT = 3;
export const RECENT_ANSWER_COUNT = 100;
export const MOCK_WEIGHT = 0.6;
export const ACCURACY_WEIGHT = 0.4;

/** Absorbs floating-point error before rounding down. Distinct scores differ by far more. */
const ROUNDING_TOLERANCE = 1e-9;

export type ReadinessStatus = 'notEnoughData' | 'notReady' | 'ready';

export type Readiness = {
  /** An integer from 0 to 100. */
  score: number;
  status: ReadinessStatus;
  mockPercent: number;
  accuracyPercent: number;
  missingMockCount: number;
};

function getReadinessStatus(score: number, missingMockCount: number): ReadinessStatus {
  if (missingMockCount > 0) return 'notEnoughData';
  return score >= READY_SCORE ? 'ready' : 'notReady';
}

/** Weighs the recent mock percentages against recent accuracy. A term with no data is 0. */
export function calculateReadiness({
  recentMockScores,
  recentResults,
}: Pick<SectionProgress, 'recentMockScores' | 'recentResults'>): Readiness {
  const mockPercent =
    calculateMockPercent(sumValues(recentMockScores)) / Math.max(1, recentMockScores.length);
  const accuracyPercent =
    (100 * recentResults.filter(Boolean).length) / Math.max(1, recentResults.length);
  const score = Math.floor(
    MOCK_WEIGHT * mockPercent + ACCURACY_WEIGHT * accuracyPercent + ROUNDING_TOLERANCE,
  );
  const missingMockCount = Math.max(0, MIN_READINESS_MOCK_COUNT - recentMockScores.length);
  const status = getReadinessStatus(score, missingMockCount);
  return { score, status, mockPercent, accuracyPercent, missingMockCount };
}
