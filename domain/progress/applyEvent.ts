import { applyAnswerRecorded, applyBookmarkChanged } from './answers';
import { createProgress } from './createProgress';
import { applyDailyGoalChanged } from './days';
import { applyLessonCardViewed, applyLessonCompleted } from './lessons';
import { applyMockQuestionEvent, applyMockStarted, applyMockSubmitted } from './mocks';
import type { ProgressEvent } from '../types/events';
import type { Progress } from '../types/progress';

/**
 * The one reducer of the event log. It modifies `progress` in place: the store passes an Immer
 * draft, and a replay passes a plain object so that no event pays for a copy.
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

export function replayEvents(events: readonly ProgressEvent[]): Progress {
  const progress = createProgress();
  for (const event of events) applyEvent(progress, event);
  return progress;
}
