import { shuffleOptions } from './hashing';
import { OPTION_LETTERS, type ReviewRecord } from './schemas';
import type { Lesson, Question } from '../../../domain/types/content';
import { getFigureSourcePath } from '../pack/files';
import type { Figure } from '../pack/schemas';

/** Formats the stem and the shuffled options, with nothing that identifies the key. */
export function formatBlindQuestion(question: Question): string {
  const optionLines = shuffleOptions(question).map(
    (option, index) => `${OPTION_LETTERS[index]}. ${option}`,
  );
  return [question.stem, ...optionLines].join('\n');
}

export function formatQuestion(question: Question): string {
  const { citation, relatedRule, objectiveId, lessonId, supportsTrueFalse } = question;
  const optionLines = question.options.map((option, index) =>
    index === question.correctIndex
      ? `KEY: ${option}`
      : `wrong: ${option} => ${question.optionRationales[index]}`,
  );
  return [
    question.stem,
    ...optionLines,
    `explanation: ${question.explanation}`,
    JSON.stringify({ citation, relatedRule, objectiveId, lessonId, supportsTrueFalse }),
  ].join('\n');
}

export function formatLesson({ title, cards, quizQuestionIds }: Lesson): string {
  return [`# ${title}`, ...cards, `quiz: ${quizQuestionIds.join(', ')}`]
    .join('\n')
    .replace(/\n+/g, '\n');
}

export function formatFigure({ id, title, description }: Figure): string {
  return JSON.stringify({ title, description, sourcePath: getFigureSourcePath(id) });
}

export function formatFailure({ itemId, note, answer, secondDefensible }: ReviewRecord): string {
  const selection = answer === undefined ? '' : ` ${JSON.stringify({ answer, secondDefensible })}`;
  return `${itemId}: ${note}${selection}`;
}
