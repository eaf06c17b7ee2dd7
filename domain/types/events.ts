import type { LocalDate } from '../localDate';
import type { MockAttempt } from './mock';
import type { Answer, LightningRun } from './progress';

/** The local day that an answer counts toward, and the goal in force when it was given. */
export type StudyDay = { date: LocalDate; dailyGoal: number };

type MockQuestionAction = { attemptId: string; questionIndex: number; at: string };

/** Each event carries all that its reducer needs: a replay reads no clock and no content. */
export type ProgressEvent =
  | ({ type: 'answerRecorded' } & Answer & StudyDay)
  | { type: 'bookmarkChanged'; questionId: string; bookmarked: boolean }
  | { type: 'lessonCardViewed'; lessonId: string; cardIndex: number; at: string }
  | { type: 'lessonCompleted'; lessonId: string; quizScore: number; at: string }
  | { type: 'mockStarted'; attempt: MockAttempt }
  | ({ type: 'mockQuestionOpened' } & MockQuestionAction)
  | ({ type: 'mockQuestionAnswered'; optionIndex: number } & MockQuestionAction & StudyDay)
  | ({ type: 'mockFlagChanged'; flagged: boolean } & MockQuestionAction)
  | { type: 'mockSubmitted'; attempt: MockAttempt; date: LocalDate }
  | ({ type: 'lightningRunFinished' } & LightningRun)
  | ({ type: 'dailyGoalChanged' } & StudyDay);

export type EventOfType<Type extends ProgressEvent['type']> = Extract<
  ProgressEvent,
  { type: Type }
>;
