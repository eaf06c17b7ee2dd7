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

/** A unit with no valid question is empty, not locked. */
export function isUnitLocked({
  questionCount,
  openQuestionCount,
}: Pick<UnitCoverage, 'questionCount' | 'openQuestionCount'>): boolean {
  return questionCount > 0 && openQuestionCount === 0;
}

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

/** Returns a copy of `units` in ascending `accuracyPercent`, where null counts as 0. */
export function sortByAccuracy<Entry extends Coverage>(units: readonly Entry[]): Entry[] {
  return [...units].sort((a, b) => (a.accuracyPercent ?? 0) - (b.accuracyPercent ?? 0));
}

/** Returns the entries with enough answers and an accuracy under 80%, weakest first. */
export function rankWeakUnits<Entry extends Coverage>(units: readonly Entry[]): Entry[] {
  return sortByAccuracy(units)
    .filter(unit => unit.attemptCount >= MIN_WEAK_UNIT_ATTEMPTS)
    .filter(unit => (unit.accuracyPercent ?? 0) < WEAK_UNIT_MAX_PERCENT);
}
