import { replayEvents } from './applyEvent';
import { createProgress } from './createProgress';
import { buildLessonCompletedEvent, NOW } from '../../tests/support/domainBuilders';
import type { ProgressEvent } from '../types/events';

const LATER_TIME = '2027-03-12T17:00:00.000Z';
const completion = buildLessonCompletedEvent();

function buildCardEvent(cardIndex: number, at = NOW): ProgressEvent {
  return { type: 'lessonCardViewed', lessonId: 'lesson', cardIndex, at };
}

it('resumes an unfinished lesson at the last card viewed', () => {
  const { lessons } = replayEvents([buildCardEvent(2), buildCardEvent(1, LATER_TIME)]);

  expect(lessons.lesson).toMatchObject({
    cardIndex: 1,
    completedAt: null,
    lastActiveAt: LATER_TIME,
  });
});

it('restarts a completed lesson at its first card', () => {
  expect(replayEvents([buildCardEvent(2), completion]).lessons.lesson?.cardIndex).toBe(0);
});

it.each([
  [['a'], 30],
  [['a', 'a'], 30],
  [['a', 'b', 'a'], 60],
])('for completing the lessons %j awards %d XP', (lessonIds, expectedXp) => {
  const events = lessonIds.map(lessonId => buildLessonCompletedEvent({ lessonId }));

  expect(replayEvents(events).profile).toEqual({ ...createProgress().profile, xp: expectedXp });
});

it('keeps the best quiz score', () => {
  const events = [1, 3, 2].map(quizScore => buildLessonCompletedEvent({ quizScore }));

  expect(replayEvents(events).lessons.lesson?.quizScore).toBe(3);
});

it('keeps the first completion time through a retake', () => {
  const events = [completion, buildCardEvent(1), buildLessonCompletedEvent({ at: LATER_TIME })];

  expect(replayEvents(events).lessons.lesson?.completedAt).toBe(NOW);
});
