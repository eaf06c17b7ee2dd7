import fc from 'fast-check';

import { addLocalDays, countDaysBetween, toLocalDate } from './localDate';
import { assertProperty, getDateAt } from '../tests/support/domainBuilders';

it.each([
  ['2027-03-14T04:59:59Z', '2027-03-13'],
  ['2027-03-14T05:00:00Z', '2027-03-14'],
  ['2027-03-15T03:59:59Z', '2027-03-14'],
  ['2027-03-15T04:00:00Z', '2027-03-15'],
])('converts %s to the New York date %s', (time, expectedDate) => {
  expect(toLocalDate(Date.parse(time))).toBe(expectedDate);
});

describe.each([
  ['2027-03-14', '2027-03-15', 1],
  ['2027-11-07', '2027-11-08', 1],
  ['2028-02-28', '2028-03-01', 2],
  ['2028-01-01', '2027-12-31', -1],
  ['2027-06-01', '2027-06-01', 0],
])('from %s to %s', (startDate, endDate, dayCount) => {
  it(`counts ${dayCount} days`, () => {
    expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
  });

  it(`adds ${dayCount} days`, () => {
    expect(addLocalDays(startDate, dayCount)).toBe(endDate);
  });
});

it('counts exactly the days that were added', () => {
  const dayCounts = fc.integer({ min: -2000, max: 2000 });

  assertProperty(
    fc.property(dayCounts.map(getDateAt), dayCounts, (date, dayCount) => {
      expect(countDaysBetween(date, addLocalDays(date, dayCount))).toBe(dayCount);
    }),
  );
});
