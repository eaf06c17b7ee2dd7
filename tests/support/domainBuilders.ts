import fc from 'fast-check';

import { buildQuestion, fixturePack } from './fixturePack';
import { createSeededRandom } from '../../dev/seededRandom';
import { addLocalDays, type LocalDate } from '../../domain/localDate';
import { createMockAttempt } from '../../domain/mockDraw';
import { gradeMockAttempt } from '../../domain/mockGrading';
import type { Question } from '../../domain/types/content';
import type { EventOfType } from '../../domain/types/events';
import type { MockAttempt, MockExamId } from '../../domain/types/mock';
import type { QuestionStat, QuestionStats } from '../../domain/types/progress';

export const TODAY = '2027-03-10';
export const NOW = '2027-03-10T17:00:00.000Z';
export const CORRECT_INDEX = buildQuestion().correctIndex;
export const WRONG_INDEX = 0;

/** Checks `property` with a fixed seed, so that every run generates the same cases. */
export function assertProperty<Values>(property: fc.IProperty<Values>): void {
  fc.assert(property, { seed: 608 });
}

/** Returns the date `dayOffset` days after `TODAY`. */
export function getDateAt(dayOffset: number): LocalDate {
  return addLocalDays(TODAY, dayOffset);
}

export function getIds(records: readonly { id: string }[]): string[] {
  return records.map(record => record.id);
}

/** Returns the occurrence count of each distinct value, divided by `sampleCount`. */
export function calculateFrequencies<Value>(
  values: readonly Value[],
  sampleCount = values.length,
): number[] {
  return [...Map.groupBy(values, value => value).values()].map(group => group.length / sampleCount);
}

export function buildQuestions(count: number, overrides: Partial<Question> = {}): Question[] {
  return Array.from({ length: count }, (_, index) =>
    buildQuestion({ id: `${overrides.topic ?? 'q'}${index}`, ...overrides }),
  );
}

export function buildStats(overridesById: Record<string, Partial<QuestionStat>>): QuestionStats {
  const stats: QuestionStats = {};
  for (const [questionId, overrides] of Object.entries(overridesById)) {
    stats[questionId] = {
      questionId,
      attempts: 1,
      correctCount: 1,
      lastCorrect: true,
      inWeakSpots: false,
      bookmarked: false,
      lastEventIndex: 0,
      review: null,
      ...overrides,
    };
  }
  return stats;
}

/** `id` seeds the draw. */
export function buildAttempt(
  examId: MockExamId = 'core',
  id = `${examId}-attempt`,
  startedAt = NOW,
): MockAttempt {
  const random = createSeededRandom(id);
  return createMockAttempt({ id, examId, bank: fixturePack.questions, startedAt, random });
}

/** Answers the first `correctCounts[sectionIndex]` of each section correctly, the rest wrongly. */
export function buildAnsweredAttempt(examId: MockExamId, correctCounts: number[]): MockAttempt {
  const answers = correctCounts.flatMap(correctCount =>
    Array<number>(25).fill(WRONG_INDEX).fill(CORRECT_INDEX, 0, correctCount),
  );
  return { ...buildAttempt(examId), answers };
}

export function buildSubmitEvent(attempt: MockAttempt, date = TODAY): EventOfType<'mockSubmitted'> {
  return { type: 'mockSubmitted', attempt: gradeMockAttempt(attempt, NOW), date };
}

export function buildAnswerEvent(
  overrides: Partial<EventOfType<'answerRecorded'>> = {},
): EventOfType<'answerRecorded'> {
  return {
    type: 'answerRecorded',
    id: 'answer',
    questionId: 'q0',
    sectionId: 'core',
    mode: 'practice',
    correct: true,
    answeredAt: NOW,
    date: TODAY,
    dailyGoal: 10,
    ...overrides,
  };
}

export function buildLessonCompletedEvent(
  overrides: Partial<EventOfType<'lessonCompleted'>> = {},
): EventOfType<'lessonCompleted'> {
  return { type: 'lessonCompleted', lessonId: 'lesson', quizScore: 2, at: NOW, ...overrides };
}
