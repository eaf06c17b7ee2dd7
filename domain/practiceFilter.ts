import type { Question, SectionId } from './types/content';
import type { QuestionStats } from './types/progress';

export type PracticeFilter = {
  sectionId: SectionId;
  /** Empty for every unit of the section. */
  unitIds: string[];
  bookmarkedOnly?: boolean;
};

export function filterPracticePool(
  questions: readonly Question[],
  { sectionId, unitIds, bookmarkedOnly }: PracticeFilter,
  stats: QuestionStats,
): Question[] {
  return questions.filter(
    question =>
      question.sectionId === sectionId &&
      (unitIds.length === 0 || unitIds.includes(question.topic)) &&
      (!bookmarkedOnly || stats[question.id]?.bookmarked),
  );
}
