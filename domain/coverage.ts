import type { Question, Unit } from './types/content';
import type { QuestionStats } from './types/progress';

/** A unit with fewer answers than this has too little data to be called weak. */
const MIN_WEAK_UNIT_ATTEMPTS = 3;
const WEAK_UNIT_MAX_PERCENT = 80;

export type Coverage = {
  questionCount: number;
  seenCount: number;
  attemptCount: number;
  /** The share of all attempts that were correct, rounded down; null with no attempts. */
  accuracyPercent: number | null;
};

export type UnitCoverage = Coverage & {
  unit: Unit;
  /** The questions that Practice may serve on the learner's tier. */
  openQuestionCount: number;
  openSeenCount: number;
};

export function calculateCoverage(questions: readonly Question[], stats: QuestionStats): Coverage {
  let seenCount = 0;
  let attemptCount = 0;
  let correctCount = 0;
  for (const question of questions) {
    const stat = stats[question.id];
    if (!stat || stat.attempts === 0) continue;
    seenCount += 1;
    attemptCount += stat.attempts;
    correctCount += stat.correctCount;
  }
  const accuracyPercent = attemptCount > 0 ? Math.floor((100 * correctCount) / attemptCount) : null;
  return { questionCount: questions.length, seenCount, attemptCount, accuracyPercent };
}

/** Returns the entries with enough answers and an accuracy under 80%, weakest first. */
export function rankWeakUnits<Entry extends Coverage>(units: readonly Entry[]): Entry[] {
  const getAccuracy = (unit: Entry): number => unit.accuracyPercent ?? 0;
  return units
    .filter(unit => unit.attemptCount >= MIN_WEAK_UNIT_ATTEMPTS)
    .filter(unit => getAccuracy(unit) < WEAK_UNIT_MAX_PERCENT)
    .sort((a, b) => getAccuracy(a) - getAccuracy(b));
}
