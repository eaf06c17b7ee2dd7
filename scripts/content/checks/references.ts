import { extractFigureIds } from './lessons';
import type { Lesson, Question } from '../../../domain/types/content';
import { getFigureSourcePath } from '../pack/files';
import type { Pack } from '../pack/readPack';

export function findDuplicates<T>(values: readonly T[]): T[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function checkQuestion({ id, topic, sectionId, lessonId }: Question, pack: Pack): string[] {
  const faults: string[] = [];
  if (!pack.units.some(unit => unit.id === topic && unit.sectionId === sectionId)) {
    faults.push(`${id}: topic "${topic}" is not a unit of section ${sectionId}`);
  }
  if (!pack.lessons.some(lesson => lesson.id === lessonId && lesson.unitId === topic)) {
    faults.push(`${id}: lessonId "${lessonId}" is not a lesson of unit ${topic}`);
  }
  return faults;
}

function checkLesson({ id, unitId, order, quizQuestionIds }: Lesson, pack: Pack): string[] {
  const taughtIds = pack.questions
    .filter(({ lessonId }) => lessonId === id)
    .map(question => question.id);
  const faults = [
    ...quizQuestionIds
      .filter(questionId => !taughtIds.includes(questionId))
      .map(questionId => `${id}: quiz question "${questionId}" is missing or has another lessonId`),
    ...findDuplicates(quizQuestionIds).map(
      questionId => `${id}: duplicate quiz question "${questionId}"`,
    ),
  ];
  if (!pack.units.some(unit => unit.id === unitId)) {
    faults.push(`${id}: unitId "${unitId}" is not in units.json`);
  }
  if (
    pack.lessons.some(other => other.id !== id && other.unitId === unitId && other.order === order)
  ) {
    faults.push(`${id}: order ${order} is not unique in unit ${unitId}`);
  }
  return faults;
}

/** Describes duplicate ids and broken references between units, lessons and questions. */
export function findBrokenReferences(pack: Pack): string[] {
  const records = [
    ...pack.sections,
    ...pack.units,
    ...pack.lessons,
    ...pack.questions,
    ...pack.figures,
  ];
  return [
    ...findDuplicates(records.map(({ id }) => id)).map(id => `${id}: duplicate id`),
    ...pack.questions.flatMap(question => checkQuestion(question, pack)),
    ...pack.lessons.flatMap(lesson => checkLesson(lesson, pack)),
  ];
}

/** Describes embeds of undefined figures, and figures that have no component. */
export function findBrokenFigureReferences({ lessons, figures }: Pack): string[] {
  return [
    ...lessons.flatMap(({ id, cards }) =>
      cards
        .flatMap(extractFigureIds)
        .filter(figureId => !figures.some(figure => figure.id === figureId))
        .map(figureId => `${id}: figure "${figureId}" is not in figures.json`),
    ),
    ...figures
      .filter(({ source }) => source === undefined)
      .map(({ id }) => `${id}: ${getFigureSourcePath(id)} does not exist`),
  ];
}
