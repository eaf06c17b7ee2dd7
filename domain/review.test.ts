import fc from 'fast-check';

import { countDaysUntilDue, type ReviewState, scheduleReview } from './review';
import { assertProperty, getDateAt, TODAY } from '../tests/support/domainBuilders';

const review: ReviewState = { stability: 10, difficulty: 5, lastDate: TODAY, intervalDays: 10 };
const dueDate = getDateAt(10);

it.each([
  [-5, 10],
  [0, 10],
  [9, 1],
  [10, 0],
  [12, -2],
])('%d days after an answer, is due in %d days', (dayOffset, expectedDays) => {
  expect(countDaysUntilDue(review, getDateAt(dayOffset))).toBe(expectedDays);
});

it('lengthens the interval after a correct review', () => {
  expect(scheduleReview(review, { correct: true }, dueDate).intervalDays).toBeGreaterThan(10);
});

it('shortens the interval after a wrong review', () => {
  expect(scheduleReview(review, { correct: false }, dueDate).intervalDays).toBeLessThan(10);
});

it('lengthens the interval less after a true-or-false item', () => {
  const { intervalDays } = scheduleReview(review, { correct: true, trueFalse: true }, dueDate);

  expect(intervalDays).toBeLessThan(
    scheduleReview(review, { correct: true }, dueDate).intervalDays,
  );
});

it('schedules a weak spot that is cleared on the same day for 2 days later', () => {
  const missedReview = scheduleReview(null, { correct: false }, TODAY);

  expect(countDaysUntilDue(scheduleReview(missedReview, { correct: true }, TODAY), TODAY)).toBe(2);
});

it('treats a date that moved back as the same day', () => {
  const { intervalDays } = scheduleReview(review, { correct: true }, getDateAt(-30));

  expect(intervalDays).toBe(scheduleReview(review, { correct: true }, TODAY).intervalDays);
});

it('is due a positive whole number of days after any answer of any history', () => {
  const answers = fc.record({ correct: fc.boolean(), date: fc.nat(1000).map(getDateAt) });

  assertProperty(
    fc.property(fc.array(answers, { minLength: 1 }), history => {
      let state: ReviewState | null = null;
      for (const answer of history) {
        state = scheduleReview(state, answer, answer.date);
        const daysUntilDue = countDaysUntilDue(state, answer.date);
        expect(daysUntilDue).toBeGreaterThanOrEqual(1);
        expect(Number.isInteger(daysUntilDue)).toBe(true);
      }
    }),
  );
});
