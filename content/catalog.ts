import type { ContentPack } from './ContentPack';
import { findQuestionFault } from './findQuestionFault';
import { groupItems } from '../domain/collections';
import type { Lesson, Question, Unit } from '../domain/types/content';

/** The validated pack with its indexes. Stored progress may name ids that it does not hold. */
export type Catalog = Omit<ContentPack, 'questions'> & {
  questions: Question[];
  unitsById: ReadonlyMap<string, Unit>;
  lessonsById: ReadonlyMap<string, Lesson>;
  questionsById: ReadonlyMap<string, Question>;
  lessonsByUnitId: ReadonlyMap<string, Lesson[]>;
  questionsByUnitId: ReadonlyMap<string, Question[]>;
};

function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

/** Builds the catalog. An invalid or duplicate question is logged and skipped. */
export function loadCatalog(pack: ContentPack, logError: (message: string) => void): Catalog {
  const unitsById = indexById(pack.units);
  const questionsById = new Map<string, Question>();

  pack.questions.forEach((record, index) => {
    const question = record as Question;
    const fault =
      findQuestionFault(record, unitsById) ??
      (questionsById.has(question.id) ? `id ${question.id} is a duplicate` : null);
    if (fault) logError(`Skipped the question at index ${index}: ${fault}`);
    else questionsById.set(question.id, question);
  });

  const questions = [...questionsById.values()];
  return {
    ...pack,
    questions,
    unitsById,
    questionsById,
    lessonsById: indexById(pack.lessons),
    lessonsByUnitId: groupItems(pack.lessons, lesson => lesson.unitId),
    questionsByUnitId: groupItems(questions, question => question.topic),
  };
}

/** Returns the questions of `questionIds` that the catalog holds, in the given order. */
export function findQuestions(catalog: Catalog, questionIds: readonly string[]): Question[] {
  return questionIds.flatMap(questionId => catalog.questionsById.get(questionId) ?? []);
}
