import fc from 'fast-check';

import { sumValues } from './collections';
import { type Countdown, getRemainingMs, pauseCountdown, resumeCountdown } from './countdown';
import { assertProperty } from '../tests/support/domainBuilders';

const runningCountdown: Countdown = { remainingMs: 60_000, resumedAtMs: 0 };

it.each([
  [0, 60_000],
  [59_999, 1],
  [60_000, 0],
  [60_001, 0],
])('at %d ms has %d ms remaining', (nowMs, expectedMs) => {
  expect(getRemainingMs(runningCountdown, nowMs)).toBe(expectedMs);
});

it('keeps the remaining time when it is paused twice', () => {
  const countdown = pauseCountdown(pauseCountdown(runningCountdown, 30_000), 45_000);

  expect(getRemainingMs(countdown, 500_000)).toBe(30_000);
});

it('is not extended by a resume while it runs', () => {
  expect(getRemainingMs(resumeCountdown(runningCountdown, 20_000), 30_000)).toBe(30_000);
});

it('counts only the time between a resume and the next pause', () => {
  const intervalLists = fc.array(fc.record({ runningMs: fc.nat(20_000), pausedMs: fc.nat() }));

  assertProperty(
    fc.property(intervalLists, intervals => {
      let countdown = runningCountdown;
      let nowMs = 0;
      for (const { runningMs, pausedMs } of intervals) {
        const pausedCountdown = pauseCountdown(countdown, nowMs + runningMs);
        nowMs += runningMs + pausedMs;
        countdown = resumeCountdown(pausedCountdown, nowMs);
      }

      const totalRunningMs = sumValues(intervals.map(interval => interval.runningMs));
      expect(getRemainingMs(countdown, nowMs)).toBe(Math.max(0, 60_000 - totalRunningMs));
    }),
  );
});
