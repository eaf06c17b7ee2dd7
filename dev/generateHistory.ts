import { addMinutes } from 'date-fns/addMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { createSeededRandom } from './seededRandom';
import { toLocalDate } from '../domain/localDate';
import { createMockAttempt } from '../domain/mockDraw';
import { gradeMockAttempt } from '../domain/mockGrading';
import { type RandomSource, shuffleItems } from '../domain/random';
import { type Lesson, OPTION_COUNT, type Question } from '../domain/types/content';
import type { EventOfType, ProgressEvent, StudyDay } from '../domain/types/events';
import type { MockExamId } from '../domain/types/mock';
import type { AnswerMode } from '../domain/types/progress';
import { DEFAULT_SETTINGS } from '../domain/types/settings';

export type HistoryPlan = {
  questions: readonly Question[];
  /** Completed in order, spread evenly over the days. */
  lessons: readonly Lesson[];
  /** Submitted in order, spread evenly over the days. */
  mockExamIds: readonly MockExamId[];
  /** The questions that mocks draw from. */
  bank: readonly Question[];
  dayCount: number;
  practiceAnswersPerDay: number;
  /** The probability of a correct answer on the first and on the last day. */
  accuracyRange: [first: number, last: number];
  /** A time on the last day. */
  endTimeMs: number;
  seed: number | string;
};

type Day = StudyDay & { at: string; accuracy: number; random: RandomSource; createId(): string };

/** Returns the share of `items` that falls on day `dayIndex` of `dayCount`. */
function sliceForDay<Item>(items: readonly Item[], dayIndex: number, dayCount: number): Item[] {
  const getBoundary = (index: number): number => Math.floor((items.length * index) / dayCount);
  return items.slice(getBoundary(dayIndex), getBoundary(dayIndex + 1));
}

function createAnswerEvent(
  question: Question,
  day: Day,
  mode: AnswerMode,
): EventOfType<'answerRecorded'> {
  return {
    type: 'answerRecorded',
    id: day.createId(),
    questionId: question.id,
    sectionId: question.sectionId,
    mode,
    correct: day.random() < day.accuracy,
    answeredAt: day.at,
    ...(question.freeTier && { freeTier: true }),
    date: day.date,
    dailyGoal: day.dailyGoal,
  };
}

function createMockEvents(
  examId: MockExamId,
  bank: readonly Question[],
  day: Day,
): ProgressEvent[] {
  const { at, date, dailyGoal, random } = day;
  const attempt = createMockAttempt({ id: day.createId(), examId, bank, startedAt: at, random });
  const answers = attempt.answerKeys.map(key =>
    random() < day.accuracy ? key : (key + 1) % OPTION_COUNT,
  );
  const sessionEvents = answers.flatMap((optionIndex, questionIndex): ProgressEvent[] => {
    const action = { attemptId: attempt.id, questionIndex, at };
    return [
      { type: 'mockQuestionOpened', ...action },
      { type: 'mockQuestionAnswered', ...action, optionIndex, date, dailyGoal },
    ];
  });
  return [
    { type: 'mockStarted', attempt },
    ...sessionEvents,
    { type: 'mockSubmitted', attempt: gradeMockAttempt({ ...attempt, answers }, at), date },
  ];
}

/** Generates the event log of a learner who follows `plan` and retries each miss the same day. */
export function generateHistory(plan: HistoryPlan): ProgressEvent[] {
  const {
    dayCount,
    accuracyRange: [firstAccuracy, lastAccuracy],
  } = plan;
  const random = createSeededRandom(plan.seed);
  const events: ProgressEvent[] = [];
  let idCount = 0;
  let questionQueue: Question[] = [];
  const createId = (): string =>
    `00000000-0000-4000-8000-${String((idCount += 1)).padStart(12, '0')}`;

  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    const time = addMinutes(startOfDay(subDays(plan.endTimeMs, dayCount - 1 - dayIndex)), 1);
    const accuracy = firstAccuracy + ((lastAccuracy - firstAccuracy) * (dayIndex + 1)) / dayCount;
    const at = time.toISOString();
    const day = {
      at,
      date: toLocalDate(time),
      dailyGoal: DEFAULT_SETTINGS.dailyGoal,
      accuracy,
      random,
      createId,
    };

    for (const lesson of sliceForDay(plan.lessons, dayIndex, dayCount)) {
      const quizScore = lesson.quizQuestionIds.filter(() => random() < accuracy).length;
      events.push({ type: 'lessonCompleted', lessonId: lesson.id, quizScore, at });
    }
    for (let answerIndex = 0; answerIndex < plan.practiceAnswersPerDay; answerIndex += 1) {
      if (questionQueue.length === 0) questionQueue = shuffleItems(plan.questions, random);
      const question = questionQueue.pop();
      if (!question) break;
      const answer = createAnswerEvent(question, day, 'practice');
      events.push(answer);
      if (!answer.correct) events.push(createAnswerEvent(question, day, 'weak'));
    }
    for (const examId of sliceForDay(plan.mockExamIds, dayIndex, dayCount)) {
      events.push(...createMockEvents(examId, plan.bank, day));
    }
  }
  return events;
}
