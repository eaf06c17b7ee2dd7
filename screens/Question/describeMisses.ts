import type { TFunction } from 'i18next';

import { countCorrect } from './countCorrect';
import type { AnsweredQuestion } from './QuestionStep';

export function describeMisses(t: TFunction, answers: readonly AnsweredQuestion[]): string {
  const count = answers.length - countCorrect(answers);
  return count > 0 ? t('question.summary.missed', { count }) : t('question.summary.perfect');
}
