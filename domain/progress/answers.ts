import { advanceFreePass } from '../access';
import type { LocalDate } from '../localDate';
import { addPassEvidence } from '../passEvidence';
import { RECENT_ANSWER_COUNT } from '../readiness';
import { countDaysSinceReview, scheduleReview } from '../review';
import type { SectionId } from '../types/content';
import type { EventOfType } from '../types/events';
import type { Answer, Progress, QuestionStat, SectionProgress } from '../types/progress';
import { awardXp, XP_PER_CORRECT_ANSWER } from '../xp';
import { applyDailyActivity, recordReadinessPoint } from './days';

type GradedAnswer = Pick<Answer, 'questionId' | 'sectionId' | 'mode' | 'correct' | 'trueFalse'>;

function getQuestionStat(progress: Progress, questionId: string): QuestionStat {
  return (
    progress.questionStats[questionId] ?? {
      questionId,
      attempts: 0,
      correctCount: 0,
      lastCorrect: false,
      inWeakSpots: false,
      bookmarked: false,
      lastEventIndex: -1,
      review: null,
    }
  );
}

export function updateSection(
  progress: Progress,
  sectionId: SectionId,
  changes: Partial<SectionProgress>,
): void {
  const { sections } = progress;
  progress.sections = { ...sections, [sectionId]: { ...sections[sectionId], ...changes } };
}

/** Applies everything that depends on an answer's correctness, for every mode. */
export function applyGradedAnswer(progress: Progress, answer: GradedAnswer, date: LocalDate): void {
  const { questionId, sectionId, correct, mode, trueFalse } = answer;
  const stat = getQuestionStat(progress, questionId);
  const { passEvidence, recentResults } = progress.sections[sectionId];

  const previous = stat.review && {
    daysAgo: countDaysSinceReview(stat.review, date),
    attemptCount: stat.attempts,
  };
  updateSection(progress, sectionId, {
    passEvidence: addPassEvidence(passEvidence, { correct, mode, trueFalse, date, previous }),
    recentResults: [...recentResults, correct].slice(-RECENT_ANSWER_COUNT),
  });

  progress.questionStats[questionId] = {
    ...stat,
    attempts: stat.attempts + 1,
    correctCount: stat.correctCount + (correct ? 1 : 0),
    lastCorrect: correct,
    inWeakSpots: !correct || (stat.inWeakSpots && mode !== 'weak'),
    lastEventIndex: progress.eventCount,
    review: scheduleReview(stat.review, answer, date),
  };
  if (correct) progress.profile = awardXp(progress.profile, XP_PER_CORRECT_ANSWER);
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
  { questionId, bookmarked }: EventOfType<'bookmarkChanged'>,
): void {
  progress.questionStats[questionId] = { ...getQuestionStat(progress, questionId), bookmarked };
}
