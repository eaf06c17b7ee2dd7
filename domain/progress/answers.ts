import { advanceFreePass } from '../access';
import type { LocalDate } from '../localDate';
import { addPassEvidence } from '../passEvidence';
import { RECENT_ANSWER_COUNT } from '../readiness';
import { countDaysSinceReview, scheduleReview } from '../review';
import type { EventOfType } from '../types/events';
import type { Answer, Progress, QuestionStat } from '../types/progress';
import { awardXp, XP_PER_CORRECT_ANSWER } from '../xp';
import { applyDailyActivity, recordReadinessPoint } from './days';

type GradedAnswer = Pick<Answer, 'questionId' | 'sectionId' | 'mode' | 'correct' | 'trueFalse'>;

function findOrInsertStat(progress: Progress, questionId: string): QuestionStat {
  return (progress.questionStats[questionId] ??= {
    questionId,
    attempts: 0,
    correctCount: 0,
    lastCorrect: false,
    inWeakSpots: false,
    bookmarked: false,
    lastEventIndex: -1,
    review: null,
  });
}

/** Applies everything that depends on an answer's correctness, for every mode. */
export function applyGradedAnswer(progress: Progress, answer: GradedAnswer, date: LocalDate): void {
  const { correct, mode, trueFalse } = answer;
  const stat = findOrInsertStat(progress, answer.questionId);
  const section = progress.sections[answer.sectionId];

  const previous = stat.review && {
    daysAgo: countDaysSinceReview(stat.review, date),
    attemptCount: stat.attempts,
  };
  const observation = { correct, mode, trueFalse, date, previous };
  section.passEvidence = addPassEvidence(section.passEvidence, observation);
  section.recentResults = [...section.recentResults, correct].slice(-RECENT_ANSWER_COUNT);

  stat.attempts += 1;
  stat.lastCorrect = correct;
  stat.lastEventIndex = progress.eventCount;
  stat.review = scheduleReview(stat.review, answer, date);
  if (correct) {
    stat.correctCount += 1;
    if (mode === 'weak') stat.inWeakSpots = false;
    progress.profile = awardXp(progress.profile, XP_PER_CORRECT_ANSWER);
  } else {
    stat.inWeakSpots = true;
  }
}

export function applyAnswerRecorded(
  progress: Progress,
  event: EventOfType<'answerRecorded'>,
): void {
  applyGradedAnswer(progress, event, event.date);
  applyDailyActivity(progress, event);
  recordReadinessPoint(progress, event.sectionId, event.date);
  if (event.mode === 'practice' && event.freeTier) {
    progress.freePassQuestionIds = advanceFreePass(progress.freePassQuestionIds, event.questionId);
  }
  progress.lastAnswerId = event.id;
}

export function applyBookmarkChanged(
  progress: Progress,
  event: EventOfType<'bookmarkChanged'>,
): void {
  findOrInsertStat(progress, event.questionId).bookmarked = event.bookmarked;
}
