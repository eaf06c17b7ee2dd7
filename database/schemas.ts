import { z } from 'zod';

import { MOCK_SECTION_SIZE } from '../domain/mockExam';
import { OPTION_COUNT, SECTION_IDS } from '../domain/types/content';
import { type Entitlement, TIERS } from '../domain/types/entitlement';
import type { ProgressEvent } from '../domain/types/events';
import type { MockAttempt } from '../domain/types/mock';
import { ANSWER_MODES } from '../domain/types/progress';
import { APPEARANCES, LOCALES, type Settings, TARGETS } from '../domain/types/settings';

/** Keeps a chunk of restored events under the 2 MB that Android can read back. */
const MAX_STRING_LENGTH = 100;

/** Content ids become object keys. The required hyphen rules out names such as `constructor`. */
const contentId = z
  .string()
  .max(MAX_STRING_LENGTH)
  .regex(/^[a-z0-9]+-[a-z0-9-]+$/);
const recordId = z.string().min(1).max(MAX_STRING_LENGTH);
const count = z.int().nonnegative();
const optionIndex = count.lt(OPTION_COUNT);
const dateTime = z.iso.datetime().max(MAX_STRING_LENGTH);
const localDate = z.iso.date();
const sectionId = z.enum(SECTION_IDS);
const dailyGoal = z.int().positive();

/** Only `schemaVersion` is guaranteed to keep its meaning in data from a newer release. */
export const versionedSchema = z.object({ schemaVersion: z.int().positive() });

export const generationSchema = versionedSchema.extend({ sequence: count, keyPrefix: z.string() });

export const settingsSchema: z.ZodType<Settings> = z.object({
  target: z.enum(TARGETS),
  locale: z.enum(LOCALES),
  dailyGoal,
  reminderTime: z.iso.time({ precision: -1 }).nullable(),
  disclaimerSeen: z.boolean(),
  appearance: z.enum(APPEARANCES),
  examDate: localDate.nullable(),
});

export const entitlementSchema: z.ZodType<Entitlement> = z.object({
  tier: z.enum(TIERS),
  expiresAt: dateTime.nullable(),
  lastVerifiedAt: dateTime,
  lifetimeAbsence: z.object({ answerCount: count, firstAnswerAt: dateTime }).optional(),
});

function hasEntryPerQuestion(attempt: MockAttempt): boolean {
  const { questionIds, answers, answerKeys, optionOrders, flags } = attempt;
  const questionCount = attempt.sectionIds.length * MOCK_SECTION_SIZE;
  return (
    attempt.currentIndex < questionCount &&
    [questionIds, answers, answerKeys, optionOrders, flags].every(
      entries => entries.length === questionCount,
    )
  );
}

function hasScorePerSection({ status, sectionIds, sectionScores }: MockAttempt): boolean {
  return sectionScores.length === (status === 'submitted' ? sectionIds.length : 0);
}

const attempt = z
  .object({
    id: recordId,
    kind: z.enum(['section', 'universal']),
    sectionIds: z.array(sectionId).max(SECTION_IDS.length),
    questionIds: z.array(contentId),
    answers: z.array(optionIndex.nullable()),
    answerKeys: z.array(optionIndex),
    optionOrders: z.array(z.array(optionIndex).length(OPTION_COUNT)),
    flags: z.array(z.boolean()),
    currentIndex: count,
    status: z.enum(['in_progress', 'submitted', 'abandoned']),
    startedAt: dateTime,
    lastActiveAt: dateTime,
    submittedAt: dateTime.nullable(),
    sectionScores: z.array(
      z.object({ sectionId, correct: count.max(MOCK_SECTION_SIZE), passed: z.boolean() }),
    ),
  })
  .refine(hasEntryPerQuestion, 'The per-question arrays must hold 25 entries for each section')
  .refine(hasScorePerSection, 'sectionScores must hold one entry for each submitted section');

const studyDay = { date: localDate, dailyGoal };
const lessonAction = { lessonId: contentId, at: dateTime };
const mockQuestionAction = { attemptId: recordId, questionIndex: count, at: dateTime };

export const eventSchema: z.ZodType<ProgressEvent> = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('answerRecorded'),
    id: recordId,
    questionId: contentId,
    sectionId,
    mode: z.enum(ANSWER_MODES),
    correct: z.boolean(),
    answeredAt: dateTime,
    trueFalse: z.literal(true).optional(),
    freeTier: z.literal(true).optional(),
    ...studyDay,
  }),
  z.object({ type: z.literal('bookmarkChanged'), questionId: contentId, bookmarked: z.boolean() }),
  z.object({ type: z.literal('lessonCardViewed'), cardIndex: count, ...lessonAction }),
  z.object({ type: z.literal('lessonCompleted'), quizScore: count, ...lessonAction }),
  z.object({ type: z.literal('mockStarted'), attempt }),
  z.object({ type: z.literal('mockQuestionOpened'), ...mockQuestionAction }),
  z.object({
    type: z.literal('mockQuestionAnswered'),
    optionIndex,
    ...mockQuestionAction,
    ...studyDay,
  }),
  z.object({ type: z.literal('mockFlagChanged'), flagged: z.boolean(), ...mockQuestionAction }),
  z.object({ type: z.literal('mockSubmitted'), attempt, date: localDate }),
  z.object({
    type: z.literal('lightningRunFinished'),
    id: recordId,
    score: count,
    playedAt: dateTime,
  }),
  z.object({ type: z.literal('dailyGoalChanged'), ...studyDay }),
]);
