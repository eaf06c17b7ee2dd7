import { applyAnswerRecorded, applyBookmarkChanged } from './answers';
import { createProgress } from './createProgress';
import { applyDailyGoalChanged } from './days';
import { applyLessonCardViewed, applyLessonCompleted } from './lessons';
import { applyMockQuestionEvent, applyMockStarted, applyMockSubmitted } from './mocks';
import type { ProgressEvent } from '../types/events';
import type { Progress } from '../types/progress';

const QUESTION_STAT_EVENT_TYPES: readonly ProgressEvent['type'][] = [
  'answerRecorded',
  'bookmarkChanged',
  'mockSubmitted',
];

/**
 * The one reducer of the event log. It assigns to the fields of `progress` and to the entries of
 * `progress.questionStats`, which is too large to copy for each event of a replay. It treats every
 * other object as immutable.
 */
export function applyEvent(progress: Progress, event: ProgressEvent): void {
  switch (event.type) {
    case 'answerRecorded':
      applyAnswerRecorded(progress, event);
      break;
    case 'bookmarkChanged':
      applyBookmarkChanged(progress, event);
      break;
    case 'lessonCardViewed':
      applyLessonCardViewed(progress, event);
      break;
    case 'lessonCompleted':
      applyLessonCompleted(progress, event);
      break;
    case 'mockStarted':
      applyMockStarted(progress, event);
      break;
    case 'mockQuestionOpened':
    case 'mockQuestionAnswered':
    case 'mockFlagChanged':
      applyMockQuestionEvent(progress, event);
      break;
    case 'mockSubmitted':
      applyMockSubmitted(progress, event);
      break;
    case 'lightningRunFinished':
      progress.bestLightningScore = Math.max(progress.bestLightningScore, event.score);
      break;
    case 'dailyGoalChanged':
      applyDailyGoalChanged(progress, event);
      break;
  }
  progress.eventCount += 1;
}

/** Returns the progress after `event`, which shares every unchanged object with `progress`. */
export function reduceProgress(progress: Progress, event: ProgressEvent): Progress {
  const nextProgress = { ...progress };
  if (QUESTION_STAT_EVENT_TYPES.includes(event.type)) {
    nextProgress.questionStats = { ...progress.questionStats };
  }
  applyEvent(nextProgress, event);
  return nextProgress;
}

export function replayEvents(events: readonly ProgressEvent[]): Progress {
  const progress = createProgress();
  for (const event of events) applyEvent(progress, event);
  return progress;
}
