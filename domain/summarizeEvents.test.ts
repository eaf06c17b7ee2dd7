import { summarizeEvents } from './summarizeEvents';
import {
  buildAnswerEvent,
  buildAttempt,
  buildLessonCompletedEvent,
  buildSubmitEvent,
} from '../tests/support/domainBuilders';

const EMPTY_SUMMARY = { answerCount: 0, lessonCount: 0, mockCount: 0 };

it('counts correct and wrong answers', () => {
  const events = [true, false].map(correct => buildAnswerEvent({ correct }));

  expect(summarizeEvents(events)).toEqual({ ...EMPTY_SUMMARY, answerCount: 2 });
});

it('counts a retaken lesson once', () => {
  const events = ['a', 'b', 'a'].map(lessonId => buildLessonCompletedEvent({ lessonId }));

  expect(summarizeEvents(events)).toEqual({ ...EMPTY_SUMMARY, lessonCount: 2 });
});

it('counts a submitted mock and its answered questions', () => {
  const event = buildSubmitEvent({
    ...buildAttempt(),
    answers: Array(25).fill(null).fill(0, 0, 7),
  });

  expect(summarizeEvents([event])).toEqual({ ...EMPTY_SUMMARY, answerCount: 7, mockCount: 1 });
});

it('does not count a mock in progress', () => {
  expect(summarizeEvents([{ type: 'mockStarted', attempt: buildAttempt() }])).toEqual(
    EMPTY_SUMMARY,
  );
});
