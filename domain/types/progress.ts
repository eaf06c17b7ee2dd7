import type { LocalDate } from '../localDate';
import type { PassEvidence } from '../passEvidence';
import type { ReviewState } from '../review';
import type { SectionId } from './content';
import type { MockAttempt, MockSummary } from './mock';

export const ANSWER_MODES = ['practice', 'lesson', 'mock', 'lightning', 'weak', 'review'] as const;
export type AnswerMode = (typeof ANSWER_MODES)[number];

export type Answer = {
  id: string;
  questionId: string;
  sectionId: SectionId;
  mode: AnswerMode;
  correct: boolean;
  answeredAt: string;
  /** Set when the question was shown as a true-or-false item. */
  trueFalse?: true;
  /** Set when the question is one of the free 15. */
  freeTier?: true;
};

export type QuestionStat = {
  questionId: string;
  attempts: number;
  correctCount: number;
  lastCorrect: boolean;
  inWeakSpots: boolean;
  bookmarked: boolean;
  /** The log index of the latest answer, or -1. Unlike a timestamp, it is monotonic. */
  lastEventIndex: number;
  review: ReviewState | null;
};

export type QuestionStats = Record<string, QuestionStat>;

export type LessonProgress = {
  lessonId: string;
  completedAt: string | null;
  /** The best count of correct quiz answers. */
  quizScore: number;
  cardIndex: number;
  lastActiveAt: string;
};

export type LightningRun = { id: string; score: number; playedAt: string };

export type DayLog = { date: LocalDate; answered: number; goalMet: boolean };

export type Profile = {
  xp: number;
  level: number;
  streak: number;
  bestStreak: number;
  lastActiveDate: LocalDate | null;
};

/** The bounded inputs of a section's readiness score and pass estimate. */
export type SectionProgress = {
  /** Correctness of the last 100 answers, oldest first. */
  recentResults: boolean[];
  /** Correct counts of the last 3 submitted mocks, oldest first. */
  recentMockScores: number[];
  passEvidence: PassEvidence;
};

/** The last readiness score of `date` for each section that was studied on it. */
export type ReadinessPoint = { date: LocalDate; scores: Partial<Record<SectionId, number>> };

/** The reduction of the event log. */
export type Progress = {
  eventCount: number;
  profile: Profile;
  questionStats: QuestionStats;
  lessons: Record<string, LessonProgress>;
  sections: Record<SectionId, SectionProgress>;
  activeMocks: MockAttempt[];
  /** Oldest first. */
  mockHistory: MockSummary[];
  /** Sorted by date. */
  dayLogs: DayLog[];
  /** Sorted by date. */
  readinessHistory: ReadinessPoint[];
  bestLightningScore: number;
  /** The free questions answered in Practice during the current pass over the 15. */
  freePassQuestionIds: string[];
  hasStartedCoreMock: boolean;
  /** The goal of the latest `dailyGoalChanged` event. */
  changedDailyGoal: number | null;
  lastAnswerId: string | null;
};
