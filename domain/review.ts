import { Rating } from 'ts-fsrs';
import { FSRS6_DEFAULT_WEIGHTS, FSRS6Model } from 'ts-fsrs/models/fsrs-6';

import { countDaysBetween, type LocalDate } from './localDate';

const DESIRED_RETENTION = 0.9;

/** FSRS would bring a cleared weak spot back the next day, while its wording is still familiar. */
const MIN_INTERVAL_DAYS_AFTER_CORRECT = 2;

/** FSRS-6 works in whole days, which matches the local dates that events carry. */
const memoryModel = FSRS6Model.create({
  config: { weights: FSRS6_DEFAULT_WEIGHTS, enableShortTerm: true, numRelearningSteps: 0 },
});

export type ReviewState = {
  stability: number;
  difficulty: number;
  lastDate: LocalDate;
  intervalDays: number;
};

/** Returns the days from the last answer to `date`, or 0 when the clock has moved back. */
export function countDaysSinceReview(review: ReviewState, date: LocalDate): number {
  return Math.max(0, countDaysBetween(review.lastDate, date));
}

/** Returns the days until the review is due: 0 today, negative when it is overdue. */
export function countDaysUntilDue(review: ReviewState, today: LocalDate): number {
  return review.intervalDays - countDaysSinceReview(review, today);
}

/** Returns the review state after an answer on `date`. `previous` is null for a first answer. */
export function scheduleReview(
  previous: ReviewState | null,
  answer: { correct: boolean; trueFalse?: true },
  date: LocalDate,
): ReviewState {
  // A guess gets a true-or-false item right half of the time, so it proves less.
  const correctRating = answer.trueFalse ? Rating.Hard : Rating.Good;
  const { stability, difficulty } = memoryModel.step({
    memoryState: previous,
    rating: answer.correct ? correctRating : Rating.Again,
    elapsedDays: previous ? countDaysSinceReview(previous, date) : 0,
  });
  const intervalDays = Math.max(
    memoryModel.nextInterval({ stability, difficulty }, DESIRED_RETENTION),
    answer.correct ? MIN_INTERVAL_DAYS_AFTER_CORRECT : 1,
  );
  return { stability, difficulty, lastDate: date, intervalDays };
}
