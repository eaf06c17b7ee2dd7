import type { AnsweredQuestion } from './QuestionStep';

export function countCorrect(answers: readonly AnsweredQuestion[]): number {
  return answers.filter(answer => answer.verdict === 'correct').length;
}
