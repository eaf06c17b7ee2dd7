import type { GuessingStrategy } from './guessingStrategies';
import { sumValues } from '../../../domain/collections';
import { OPTION_COUNT, type Question } from '../../../domain/types/content';

export const GUESSING_SCORE_LIMIT = 0.32;

const TIE_TOLERANCE = 1e-9;

export type GuessingScore = {
  /** Expected share of correct answers over all questions, with ties split evenly. */
  expectedScore: number;
  /** Number of questions in which the strategy eliminates at least one option. */
  applicableCount: number;
  /** Expected share of correct answers over the applicable questions. */
  applicableScore: number;
  /** Ids of the applicable questions whose key the strategy retains. */
  cuedQuestionIds: string[];
};

type Guess = { questionId: string; candidateCount: number; score: number };

function guessAnswer(strategy: GuessingStrategy, question: Question): Guess {
  const weights = strategy(question);
  const threshold = Math.max(...weights) - TIE_TOLERANCE;
  const candidateIndexes = weights.flatMap((weight, index) => (weight >= threshold ? index : []));
  return {
    questionId: question.id,
    candidateCount: candidateIndexes.length,
    score: candidateIndexes.includes(question.correctIndex) ? 1 / candidateIndexes.length : 0,
  };
}

function calculateMeanScore(guesses: readonly Guess[]): number {
  if (guesses.length === 0) return 0;
  return sumValues(guesses.map(({ score }) => score)) / guesses.length;
}

export function scoreStrategy(
  strategy: GuessingStrategy,
  questions: readonly Question[],
): GuessingScore {
  const guesses = questions.map(question => guessAnswer(strategy, question));
  const applicableGuesses = guesses.filter(({ candidateCount }) => candidateCount < OPTION_COUNT);
  return {
    expectedScore: calculateMeanScore(guesses),
    applicableCount: applicableGuesses.length,
    applicableScore: calculateMeanScore(applicableGuesses),
    cuedQuestionIds: applicableGuesses
      .filter(({ score }) => score > 0)
      .map(({ questionId }) => questionId),
  };
}
