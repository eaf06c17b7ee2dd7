import type { LocalDate } from './localDate';
import { MOCK_PASS_COUNT } from './mockGrading';
import { estimatePassProbability, getPassOutlook, type PassEstimate } from './passEstimate';
import { calculateReadiness, type Readiness } from './readiness';
import type { SectionProgress } from './types/progress';

/**
 * `book`, or the first condition for booking that the section does not meet. `estimateTooLow`
 * includes a null estimate, which means that there are too few recent answers.
 */
export type BookingAdvice =
  'needsMocks' | 'scoreTooLow' | 'latestMockFailed' | 'estimateTooLow' | 'book';

export type SectionAssessment = {
  readiness: Readiness;
  estimate: PassEstimate | null;
  advice: BookingAdvice;
};

function getBookingAdvice(
  readiness: Readiness,
  latestMockScore: number,
  estimate: PassEstimate | null,
): BookingAdvice {
  if (readiness.status === 'notEnoughData') return 'needsMocks';
  if (readiness.status === 'notReady') return 'scoreTooLow';
  if (latestMockScore < MOCK_PASS_COUNT) return 'latestMockFailed';
  return estimate && getPassOutlook(estimate) === 'veryLikely' ? 'book' : 'estimateTooLow';
}

export function assessSection(section: SectionProgress, today: LocalDate): SectionAssessment {
  const readiness = calculateReadiness(section);
  const estimate = estimatePassProbability([section.passEvidence], today);
  const advice = getBookingAdvice(readiness, section.recentMockScores.at(-1) ?? 0, estimate);
  return { readiness, estimate, advice };
}
