import fc from 'fast-check';

import { sumValues } from './collections';
import { calculateStudySchedule, type RemainingWork, type StudySchedule } from './studySchedule';
import { assertProperty, getDateAt, TODAY } from '../tests/support/domainBuilders';

const NO_WORK = {
  lessonCount: 0,
  lessonsCompletedToday: 0,
  unseenQuestionCount: 0,
  queuedQuestionCount: 0,
  mockCount: 0,
};

function scheduleWork(daysLeft: number, work: Partial<RemainingWork> = {}): StudySchedule {
  return calculateStudySchedule(TODAY, getDateAt(daysLeft), { ...NO_WORK, ...work });
}

/** Returns the lesson count of each day for a learner who completes every day's share. */
function followSchedule(dayCount: number, totalLessonCount: number): number[] {
  const dailyCounts: number[] = [];
  for (let daysLeft = dayCount; daysLeft > 0; daysLeft -= 1) {
    const lessonCount = totalLessonCount - sumValues(dailyCounts);
    const schedule = scheduleWork(daysLeft, { lessonCount });
    dailyCounts.push('lessonsLeftToday' in schedule ? schedule.lessonsLeftToday : 0);
  }
  return dailyCounts;
}

it('has the status noDate without an exam date', () => {
  expect(calculateStudySchedule(TODAY, null, NO_WORK)).toEqual({ status: 'noDate' });
});

it.each([
  [-1, { status: 'datePassed' }],
  [0, { status: 'examToday' }],
  [1, { status: 'onTrack', daysLeft: 1 }],
  [30, { status: 'onTrack', daysLeft: 30 }],
])('with the exam in %d days returns %j', (daysLeft, expectedSchedule) => {
  expect(scheduleWork(daysLeft)).toMatchObject(expectedSchedule);
});

it.each([
  [{}, 10, 5, 'onTrack'],
  [{ lessonCount: 20, unseenQuestionCount: 200, mockCount: 6 }, 10, 30, 'onTrack'],
  [{ unseenQuestionCount: 240 }, 1, 120, 'onTrack'],
  [{ unseenQuestionCount: 241 }, 1, 125, 'tooClose'],
  [{ unseenQuestionCount: 100, queuedQuestionCount: 100 }, 5, 20, 'onTrack'],
  [{ lessonCount: 60 }, 2, 120, 'onTrack'],
  [{ lessonCount: 61 }, 2, 125, 'tooClose'],
])('spreads %j over %d days as %d minutes a day, %s', (work, daysLeft, minutesPerDay, status) => {
  expect(scheduleWork(daysLeft, work)).toMatchObject({ minutesPerDay, status });
});

it("allows enough minutes for today's lessons", () => {
  expect(scheduleWork(9, { lessonCount: 60 })).toMatchObject({
    lessonsLeftToday: 10,
    minutesPerDay: 40,
  });
});

it.each([
  [0, 3],
  [1, 2],
  [3, 0],
  [5, 0],
])("after %d of today's 3 lessons leaves %d", (lessonsCompletedToday, lessonsLeftToday) => {
  const work = { lessonCount: 30 - lessonsCompletedToday, lessonsCompletedToday };

  expect(scheduleWork(13, work)).toMatchObject({ lessonsLeftToday });
});

it('raises the daily share after a missed day', () => {
  expect([13, 12].map(daysLeft => scheduleWork(daysLeft, { lessonCount: 30 }))).toMatchObject([
    { lessonsLeftToday: 3 },
    { lessonsLeftToday: 4 },
  ]);
});

it.each([
  [100, 7, [25, 25, 25, 25, 0, 0, 0]],
  [100, 5, [30, 30, 30, 10, 0]],
  [100, 2, [50, 50]],
])('spreads %d lessons over %d days as %j', (lessonCount, dayCount, expectedCounts) => {
  expect(followSchedule(dayCount, lessonCount)).toEqual(expectedCounts);
});

it('schedules every lesson before the exam', () => {
  assertProperty(
    fc.property(fc.integer({ min: 1, max: 60 }), fc.nat(120), (dayCount, lessonCount) => {
      expect(sumValues(followSchedule(dayCount, lessonCount))).toBe(lessonCount);
    }),
  );
});

it('leaves the last 3 days of a week or more without lessons', () => {
  assertProperty(
    fc.property(fc.integer({ min: 7, max: 60 }), fc.nat(120), (dayCount, lessonCount) => {
      expect(followSchedule(dayCount, lessonCount).slice(-3)).toEqual([0, 0, 0]);
    }),
  );
});
