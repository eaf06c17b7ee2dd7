import { groupItems } from './collections';
import { MOCK_SECTION_SIZE, sliceMockSection } from './mockExam';
import type { Question, SectionId } from './types/content';
import type { MockAttempt, SectionScore } from './types/mock';

export const MOCK_PASS_COUNT = 18;
export const OPEN_BOOK_PASS_COUNT = 21;

export function calculateMockPercent(correctCount: number): number {
  return (correctCount * 100) / MOCK_SECTION_SIZE;
}

/** Returns each question's correctness. An unanswered question is wrong. */
export function getMockResults(attempt: MockAttempt): boolean[] {
  return attempt.answerKeys.map((answerKey, index) => attempt.answers[index] === answerKey);
}

export function countUnanswered(answers: MockAttempt['answers']): number {
  return answers.filter(answer => answer === null).length;
}

export function gradeMockAttempt(attempt: MockAttempt, submittedAt: string): MockAttempt {
  const results = getMockResults(attempt);
  const sectionScores = attempt.sectionIds.map((sectionId, sectionIndex) => {
    const correct = sliceMockSection(results, sectionIndex).filter(Boolean).length;
    return { sectionId, correct, passed: correct >= MOCK_PASS_COUNT };
  });
  return { ...attempt, status: 'submitted', submittedAt, sectionScores };
}

export function isMockPassed(sectionScores: readonly SectionScore[]): boolean {
  return sectionScores.length > 0 && sectionScores.every(score => score.passed);
}

/** Returns the certification types that `sectionScores` would earn. Without Core there is none. */
export function getEarnedTypes(sectionScores: readonly SectionScore[]): SectionId[] {
  const passedIds = sectionScores.filter(score => score.passed).map(score => score.sectionId);
  return passedIds.includes('core') ? passedIds.filter(sectionId => sectionId !== 'core') : [];
}

type UnitMisses = { unitId: string; missedCount: number; lessonId: string };

function rankGroups(
  questions: readonly Question[],
  field: 'topic' | 'lessonId',
): [string, Question[]][] {
  const groups = [...groupItems(questions, question => question[field])];
  return groups.sort(([, a], [, b]) => b.length - a.length);
}

/** Returns the units by descending miss count, each with the lesson that covers most misses. */
export function rankMissedUnits(missedQuestions: readonly Question[]): UnitMisses[] {
  return rankGroups(missedQuestions, 'topic').flatMap(([unitId, questions]) =>
    rankGroups(questions, 'lessonId')
      .slice(0, 1)
      .map(([lessonId]) => ({ unitId, missedCount: questions.length, lessonId })),
  );
}
