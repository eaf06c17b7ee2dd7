import type { SectionId } from './content';

/** Identifies the exam of an attempt. At most one attempt per exam is in progress. */
export type MockExamId = SectionId | 'universal';

export type SectionScore = { sectionId: SectionId; correct: number; passed: boolean };

/** The per-question arrays are parallel and hold 25 entries for each of `sectionIds`, in order. */
export type MockAttempt = {
  id: string;
  kind: 'section' | 'universal';
  sectionIds: SectionId[];
  questionIds: string[];
  /** The chosen index into the question's `options`, not its display index. */
  answers: (number | null)[];
  /** Each question's `correctIndex` at the draw, so that a content update cannot block grading. */
  answerKeys: number[];
  /** Each question's option indexes in display order. */
  optionOrders: number[][];
  flags: boolean[];
  currentIndex: number;
  status: 'in_progress' | 'submitted' | 'abandoned';
  startedAt: string;
  lastActiveAt: string;
  submittedAt: string | null;
  sectionScores: SectionScore[];
};

/** The in-memory fields of a submitted or abandoned attempt. */
export type MockSummary = Pick<
  MockAttempt,
  'id' | 'kind' | 'sectionIds' | 'status' | 'submittedAt' | 'sectionScores'
> & {
  /** The log index of the event that ended the attempt. `mockSubmitted` has the full attempt. */
  eventIndex: number;
};
