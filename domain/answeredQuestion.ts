import type { Question } from './types/content';

export type Verdict = 'correct' | 'incorrect' | 'unanswered';

/** One presentation of a question, and what was chosen. */
export type AnsweredQuestion = {
  question: Question;
  optionOrder: number[];
  chosenIndex: number | null;
  verdict: Verdict;
};

export function getVerdict(question: Question, chosenIndex: number | null): Verdict {
  if (chosenIndex === null) return 'unanswered';
  return chosenIndex === question.correctIndex ? 'correct' : 'incorrect';
}

export function countCorrectAnswers(answers: readonly AnsweredQuestion[]): number {
  return answers.filter(answer => answer.verdict === 'correct').length;
}
