import type { LocalDate } from './localDate';
import { type RandomSource, shuffleItems } from './random';
import { countDaysUntilDue } from './review';
import type { Question } from './types/content';
import type { QuestionStats } from './types/progress';

export const ROUND_SIZE = 20;

function sortByLastSeen(questions: Question[], stats: QuestionStats): Question[] {
  const getLastEventIndex = (question: Question): number =>
    stats[question.id]?.lastEventIndex ?? -1;
  return questions.sort((a, b) => getLastEventIndex(a) - getLastEventIndex(b));
}

/** Returns one round: unseen questions in random order, then the least recently seen. */
export function drawPracticeRound(
  pool: readonly Question[],
  stats: QuestionStats,
  random: RandomSource,
): Question[] {
  return sortByLastSeen(shuffleItems(pool, random), stats).slice(0, ROUND_SIZE);
}

/** Returns the weak spots in `pool`, least recently seen first. */
export function getWeakSpots(pool: readonly Question[], stats: QuestionStats): Question[] {
  const weakSpots = pool.filter(question => stats[question.id]?.inWeakSpots);
  return sortByLastSeen(weakSpots, stats);
}

type ReviewQueue = {
  /** Most overdue first. */
  dueQuestions: Question[];
  /** Days until the next question that is not due yet, or null when none is scheduled. */
  daysUntilNextReview: number | null;
};

/** Returns the reviews of `pool`. Questions with `inWeakSpots` set are excluded. */
export function getReviewQueue(
  pool: readonly Question[],
  stats: QuestionStats,
  today: LocalDate,
): ReviewQueue {
  const scheduledReviews = pool.flatMap(question => {
    const stat = stats[question.id];
    if (!stat?.review || stat.inWeakSpots) return [];
    return { question, daysUntilDue: countDaysUntilDue(stat.review, today) };
  });
  scheduledReviews.sort((a, b) => a.daysUntilDue - b.daysUntilDue);

  const dueReviews = scheduledReviews.filter(({ daysUntilDue }) => daysUntilDue <= 0);
  return {
    dueQuestions: dueReviews.map(({ question }) => question),
    daysUntilNextReview: scheduledReviews[dueReviews.length]?.daysUntilDue ?? null,
  };
}
