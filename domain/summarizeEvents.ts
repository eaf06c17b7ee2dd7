import { countUnanswered } from './mockGrading';
import type { ProgressEvent } from './types/events';

type EventSummary = { answerCount: number; lessonCount: number; mockCount: number };

/** Counts what a log holds, without the cost of replaying it. */
export function summarizeEvents(events: readonly ProgressEvent[]): EventSummary {
  const lessonIds = new Set<string>();
  let answerCount = 0;
  let mockCount = 0;
  for (const event of events) {
    if (event.type === 'answerRecorded') answerCount += 1;
    if (event.type === 'lessonCompleted') lessonIds.add(event.lessonId);
    if (event.type === 'mockSubmitted') {
      answerCount += event.attempt.answers.length - countUnanswered(event.attempt.answers);
      mockCount += 1;
    }
  }
  return { answerCount, lessonCount: lessonIds.size, mockCount };
}
