import { formatTimeOfDay, parseTimeOfDay } from './timeOfDay';

describe.each([
  ['00:00', 0, 0],
  ['02:30', 2, 30],
  ['09:05', 9, 5],
  ['12:00', 12, 0],
  ['23:59', 23, 59],
])('%s', (time, hour, minute) => {
  it('parses as local time', () => {
    const date = parseTimeOfDay(time);

    expect([date.getHours(), date.getMinutes()]).toEqual([hour, minute]);
  });

  it('formats from local time', () => {
    expect(formatTimeOfDay(new Date(2027, 6, 4, hour, minute, 59))).toBe(time);
  });
});
