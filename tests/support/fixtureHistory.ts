import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { randomUUID } from 'node:crypto';

import { TEST_START_TIME } from './createTestServices';
import { buildAnswerEvent, buildAttempt } from './domainBuilders';
import { fixturePack } from './fixturePack';
import { toLocalDate } from '../../domain/localDate';
import { MOCK_SECTION_SIZE } from '../../domain/mockExam';
import { gradeMockAttempt } from '../../domain/mockGrading';
import type { EventOfType, ProgressEvent } from '../../domain/types/events';
import type { MockExamId } from '../../domain/types/mock';
import type { AnswerMode } from '../../domain/types/progress';
import { DEFAULT_SETTINGS } from '../../domain/types/settings';

/** The fixture pack's 15 free questions. */
export const FREE_QUESTIONS = fixturePack.questions.filter(question => question.freeTier);

/** A Core question of the fixture pack that the free tier locks. */
export const PAID_QUESTION_ID = 'core-beta-q10';

function buildEventContext(daysAgo: number) {
  const time = subHours(subDays(TEST_START_TIME, daysAgo), 1);
  return { at: time.toISOString(), date: toLocalDate(time), dailyGoal: DEFAULT_SETTINGS.dailyGoal };
}

type AnswerOptions = { correct?: boolean; mode?: AnswerMode; daysAgo?: number };

export function buildAnswer(
  questionId: string,
  { correct = true, mode = 'practice', daysAgo = 0 }: AnswerOptions = {},
): ProgressEvent {
  const { sectionId, freeTier } = fixturePack.questions.find(({ id }) => id === questionId)!;
  const { at: answeredAt, ...studyDay } = buildEventContext(daysAgo);
  const answer = { id: randomUUID(), questionId, sectionId, mode, correct, answeredAt };
  return buildAnswerEvent({ ...answer, ...studyDay, ...(freeTier && { freeTier }) });
}

/** Answers the first `answerCount` questions of the unit `core-alpha`. */
export function buildAnswers(answerCount: number, options?: AnswerOptions): ProgressEvent[] {
  return fixturePack.questions.slice(0, answerCount).map(({ id }) => buildAnswer(id, options));
}

type MockEvents = [EventOfType<'mockStarted'>, ...ProgressEvent[]];

/** An attempt whose first `answeredCount` answers are correct, open at the next question. */
export function buildMockInProgress(examId: MockExamId, answeredCount: number): MockEvents {
  const context = buildEventContext(0);
  const attempt = buildAttempt(examId, `${examId}-in-progress`, context.at);
  const attemptId = attempt.id;
  const answerEvents = attempt.answerKeys
    .slice(0, answeredCount)
    .map((optionIndex, questionIndex): ProgressEvent => ({
      type: 'mockQuestionAnswered',
      attemptId,
      questionIndex,
      optionIndex,
      ...context,
    }));
  return [
    { type: 'mockStarted', attempt },
    ...answerEvents,
    { type: 'mockQuestionOpened', attemptId, questionIndex: answeredCount, at: context.at },
  ];
}

/** A submitted attempt with one entry of `correctCounts` per section. The rest is unanswered. */
export function buildSubmittedMock(
  examId: MockExamId,
  correctCounts: number[],
  daysAgo = 0,
): MockEvents {
  const { at, date } = buildEventContext(daysAgo);
  const attempt = buildAttempt(examId, `${examId}-${date}`, at);
  const answers = attempt.answerKeys.map((answerKey, index) => {
    const correctCount = correctCounts[Math.floor(index / MOCK_SECTION_SIZE)]!;
    return index % MOCK_SECTION_SIZE < correctCount ? answerKey : null;
  });
  return [
    { type: 'mockStarted', attempt },
    { type: 'mockSubmitted', attempt: gradeMockAttempt({ ...attempt, answers }, at), date },
  ];
}
