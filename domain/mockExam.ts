import { SECTION_IDS, type SectionId } from './types/content';
import type { MockAttempt, MockExamId } from './types/mock';

export const MOCK_SECTION_SIZE = 25;

export function getMockSectionIds(examId: MockExamId): SectionId[] {
  return examId === 'universal' ? [...SECTION_IDS] : [examId];
}

export function getMockExamId(attempt: Pick<MockAttempt, 'kind' | 'sectionIds'>): MockExamId {
  const [sectionId] = attempt.sectionIds;
  return attempt.kind === 'section' && sectionId ? sectionId : 'universal';
}

export function findMockAttempt(
  attempts: readonly MockAttempt[],
  examId: MockExamId,
): MockAttempt | undefined {
  return attempts.find(attempt => getMockExamId(attempt) === examId);
}

/** Returns the entries of a per-question array that belong to the attempt's `sectionIndex`. */
export function sliceMockSection<Entry>(entries: readonly Entry[], sectionIndex: number): Entry[] {
  return entries.slice(sectionIndex * MOCK_SECTION_SIZE, (sectionIndex + 1) * MOCK_SECTION_SIZE);
}
