import type { TFunction } from 'i18next';

import { MOCK_SECTION_SIZE } from '../../../domain/mockExam';
import { calculateMockPercent } from '../../../domain/mockGrading';
import type { SectionScore } from '../../../domain/types/mock';

export function formatSectionScore(t: TFunction, { correct }: SectionScore): string {
  return t('mock.score', {
    correct,
    total: MOCK_SECTION_SIZE,
    percent: calculateMockPercent(correct),
  });
}

/** Returns a section mock's score, or how many sections of a Universal mock were passed. */
export function formatMockScore(t: TFunction, scores: readonly SectionScore[]): string {
  const [firstScore] = scores;
  if (firstScore && scores.length === 1) return formatSectionScore(t, firstScore);
  const passedCount = scores.filter(score => score.passed).length;
  return t('mock.sectionsPassed', { passedCount, total: scores.length });
}
