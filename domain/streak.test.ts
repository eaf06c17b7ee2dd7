import fc from 'fast-check';

import { type LocalDate, toLocalDate } from './localDate';
import { replayEvents } from './progress/applyEvent';
import { getCurrentStreak } from './streak';
import type { Profile } from './types/progress';
import { assertProperty, buildAnswerEvent, getDateAt } from '../tests/support/domainBuilders';

const dayOffsetLists = fc.array(fc.nat(9), { minLength: 1, maxLength: 15, size: 'max' });

function answerOnDates(dates: LocalDate[]): Profile {
  return replayEvents(dates.map(date => buildAnswerEvent({ date }))).profile;
}

function answerOnDays(dayOffsets: number[]): Profile {
  return answerOnDates(dayOffsets.map(getDateAt));
}

describe('updateStreak', () => {
  it.each([
    ['starts at 1', [0], 1],
    ['counts a day once', [0, 0, 0], 1],
    ['adds 1 on each next day', [0, 1, 2], 3],
    ['resets to 1 after a missed day', [0, 1, 2, 4], 1],
    ['keeps the streak when the date moves back a day', [0, 1, 2, 1], 3],
    ['keeps the streak when the date moves back a year', [0, 1, 2, -365], 3],
    ['does not count a day again after the date moved back', [0, 1, 2, 1, 2], 3],
    ['continues after a date in the past is corrected', [0, 1, 2, -365, 3], 4],
    ['continues after a longer run in the past is corrected', [0, -365, -364, 1], 2],
    ['continues after a date in the future is corrected', [0, 1, 2, 365, 3, 4], 5],
    ['resets after a missed day that follows such a correction', [0, 1, 2, 365, 3, 5], 1],
    ['joins two runs when the date moves back to the day between them', [0, 1, 3, 2], 4],
  ])('%s', (_, dayOffsets, expectedStreak) => {
    expect(answerOnDays(dayOffsets).streak).toBe(expectedStreak);
  });

  it.each([
    ['2027-03-14T00:00', '2027-03-15T00:00', 2],
    ['2027-03-13T23:59', '2027-03-15T00:00', 1],
    ['2027-11-07T00:00', '2027-11-07T23:59', 1],
    ['2027-11-06T00:00', '2027-11-07T23:59', 2],
  ])('across daylight saving, counts %s and %s as %d', (firstTime, secondTime, expectedStreak) => {
    const dates = [firstTime, secondTime].map(time => toLocalDate(new Date(time)));

    expect(answerOnDates(dates).streak).toBe(expectedStreak);
  });

  it('keeps the best streak after a reset', () => {
    expect(answerOnDays([0, 1, 2, 4, 5])).toMatchObject({ streak: 2, bestStreak: 3 });
  });

  it('counts the latest consecutive days when dates only move forward', () => {
    assertProperty(
      fc.property(dayOffsetLists, dayOffsets => {
        let expectedStreak = 0;
        while (dayOffsets.includes(Math.max(...dayOffsets) - expectedStreak)) expectedStreak += 1;

        expect(answerOnDays(dayOffsets.toSorted((a, b) => a - b)).streak).toBe(expectedStreak);
      }),
    );
  });

  it('never lowers the streak when the date moves back', () => {
    assertProperty(
      fc.property(dayOffsetLists, fc.nat(12), (dayOffsets, daysBack) => {
        const earlierOffset = dayOffsets.at(-1)! - daysBack;
        const profile = answerOnDays([...dayOffsets, earlierOffset]);

        expect(getCurrentStreak(profile, getDateAt(earlierOffset))).toBeGreaterThanOrEqual(
          answerOnDays(dayOffsets).streak,
        );
      }),
    );
  });

  it('counts only distinct, consecutive days with an answer, in any order of dates', () => {
    assertProperty(
      fc.property(dayOffsetLists, dayOffsets => {
        const { streak, lastActiveDate } = answerOnDays(dayOffsets);
        const lastOffset = dayOffsets.find(dayOffset => getDateAt(dayOffset) === lastActiveDate)!;
        const countedOffsets = Array.from({ length: streak }, (_, index) => lastOffset - index);

        expect(dayOffsets).toEqual(expect.arrayContaining(countedOffsets));
      }),
    );
  });
});

describe('getCurrentStreak', () => {
  it.each([
    [[], 0, 0],
    [[0, 1, 2], 2, 3],
    [[0, 1, 2], 3, 3],
    [[0, 1, 2], 4, 0],
    [[0, 1, 2], -30, 3],
    [[0, 1, 2, 1], 3, 3],
    [[0, 1, 2, -365], 3, 3],
    [[0, -365], 1, 1],
    [[0, 1, 2, 365, 3], 5, 0],
  ])(
    'after answers on days %j, on day %d returns %d',
    (dayOffsets, todayOffset, expectedStreak) => {
      expect(getCurrentStreak(answerOnDays(dayOffsets), getDateAt(todayOffset))).toBe(
        expectedStreak,
      );
    },
  );
});
