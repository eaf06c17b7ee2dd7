import { countDaysBetween, type LocalDate } from './localDate';

/** Two minutes of reading and its quiz. */
const MINUTES_PER_LESSON = 4;
const MINUTES_PER_QUESTION = 0.5;
const MINUTES_PER_MOCK = 20;
const MAX_MINUTES_PER_DAY = 120;
const MINUTES_ROUNDING_STEP = 5;

/** Lessons end this many days before the exam, or a third of the days left if that is fewer. */
export const FINAL_MOCK_DAY_COUNT = 3;

export type RemainingWork = {
  lessonCount: number;
  lessonsCompletedToday: number;
  unseenQuestionCount: number;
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

/** Spreads what is left over the days that are left, so a missed day raises the later ones. */
export function calculateStudySchedule(
  today: LocalDate,
  examDate: LocalDate | null,
  work: RemainingWork,
): StudySchedule {
  if (examDate === null) return { status: 'noDate' };
  const daysLeft = countDaysBetween(today, examDate);
  if (daysLeft <= 0) return { status: daysLeft === 0 ? 'examToday' : 'datePassed' };

  const lessonDayCount = daysLeft - Math.min(FINAL_MOCK_DAY_COUNT, Math.floor(daysLeft / 3));
  const lessonsPerDay = Math.ceil((work.lessonCount + work.lessonsCompletedToday) / lessonDayCount);
  const totalMinutes =
    work.lessonCount * MINUTES_PER_LESSON +
    work.unseenQuestionCount * MINUTES_PER_QUESTION +
    work.mockCount * MINUTES_PER_MOCK;
  const stepsPerDay = Math.max(1, Math.ceil(totalMinutes / daysLeft / MINUTES_ROUNDING_STEP));
  const minutesPerDay = stepsPerDay * MINUTES_ROUNDING_STEP;
  return {
    status: minutesPerDay > MAX_MINUTES_PER_DAY ? 'tooClose' : 'onTrack',
    daysLeft,
    minutesPerDay,
    lessonsLeftToday: Math.max(0, lessonsPerDay - work.lessonsCompletedToday),
  };
}
