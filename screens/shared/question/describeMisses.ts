import type { TFunction } from 'i18next';

import { type AnsweredQuestion, countCorrectAnswers } from '../../../domain/answeredQuestion';

export function describeMisses(t: TFunction, answers: readonly AnsweredQuestion[]): string {
  const count = answers.length - countCorrectAnswers(answers);
  return count > 0 ? t('question.summary.missed', { count }) : t('question.summary.perfect');
}
