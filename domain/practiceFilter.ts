import type { Question, SectionId, Unit } from './types/content';
import type { QuestionStats } from './types/progress';

export type PracticeFilter = {
  sectionId: SectionId;
  /** Empty for every unit of the section. */
  unitIds: string[];
  bookmarkedOnly?: boolean;
};

export function createUnitFilter(unit: Unit): PracticeFilter {
  return { sectionId: unit.sectionId, unitIds: [unit.id] };
}

export function isInTopics(question: Question, { sectionId, unitIds }: PracticeFilter): boolean {
  return (
    question.sectionId === sectionId && (unitIds.length === 0 || unitIds.includes(question.topic))
  );
}

export function filterPracticePool(
  questions: readonly Question[],
  filter: PracticeFilter,
  stats: QuestionStats,
): Question[] {
  return questions.filter(
    question =>
      isInTopics(question, filter) && (!filter.bookmarkedOnly || stats[question.id]?.bookmarked),
  );
}
