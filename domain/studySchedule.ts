import { countDaysBetween, type LocalDate } from './localDate';

/** Two minutes of reading and its quiz. */
const MINUTES_PER_LESSON = 4;
const MINUTES_PER_QUESTION = 0.5;
const MINUTES_PER_MOCK = 20;
const MAX_MINUTES_PER_DAY = 120;
const MAX_LESSONS_PER_DAY = MAX_MINUTES_PER_DAY / MINUTES_PER_LESSON;
const MINUTES_ROUNDING_STEP = 5;

/** The days before the exam that are reserved for mocks. */
export const FINAL_MOCK_DAY_COUNT = 3;

export type RemainingWork = {
  lessonCount: number;
  lessonsCompletedToday: number;
  unseenQuestionCount: number;
  /** Due reviews and weak spots. */
  queuedQuestionCount: number;
  mockCount: number;
};

export type StudySchedule =
  | { status: 'noDate' | 'datePassed' | 'examToday' }
  | {
      status: 'onTrack' | 'tooClose';
      daysLeft: number;
      minutesPerDay: number;
      lessonsLeftToday: number;
    };

/**
 * Returns the rate that ends the lessons before the final mock days. Lessons over
 * `MAX_LESSONS_PER_DAY` move into those days, and exceed the limit only if `daysLeft` requires it.
 */
function calculateLessonsPerDay(lessonCount: number, daysLeft: number): number {
  const lessonDayCount = Math.max(1, daysLeft - FINAL_MOCK_DAY_COUNT);
  const preferredRate = Math.min(lessonCount / lessonDayCount, MAX_LESSONS_PER_DAY);
  return Math.ceil(Math.max(preferredRate, lessonCount / daysLeft));
}

/** Divides `work` evenly over the days from `today` to `examDate`. */
export function calculateStudySchedule(
  today: LocalDate,
  examDate: LocalDate | null,
  work: RemainingWork,
): StudySchedule {
  if (examDate === null) return { status: 'noDate' };
  const daysLeft = countDaysBetween(today, examDate);
  if (daysLeft <= 0) return { status: daysLeft === 0 ? 'examToday' : 'datePassed' };

  const lessonsPerDay = calculateLessonsPerDay(
    work.lessonCount + work.lessonsCompletedToday,
    daysLeft,
  );
  const lessonsLeftToday = Math.max(0, lessonsPerDay - work.lessonsCompletedToday);
  const totalMinutes =
    work.lessonCount * MINUTES_PER_LESSON +
    (work.unseenQuestionCount + work.queuedQuestionCount) * MINUTES_PER_QUESTION +
    work.mockCount * MINUTES_PER_MOCK;
  const requiredMinutes = Math.max(totalMinutes / daysLeft, lessonsLeftToday * MINUTES_PER_LESSON);
  const stepsPerDay = Math.max(1, Math.ceil(requiredMinutes / MINUTES_ROUNDING_STEP));
  const minutesPerDay = stepsPerDay * MINUTES_ROUNDING_STEP;
  return {
    status: minutesPerDay > MAX_MINUTES_PER_DAY ? 'tooClose' : 'onTrack',
    daysLeft,
    minutesPerDay,
    lessonsLeftToday,
  };
}
