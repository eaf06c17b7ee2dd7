/** A pausable countdown. Times are readings of a monotonic clock, in milliseconds. */
export type Countdown = {
  /** The time that remained at `resumedAtMs`, or that remains while paused. */
  remainingMs: number;
  /** Null while paused. */
  resumedAtMs: number | null;
};

export function getRemainingMs({ remainingMs, resumedAtMs }: Countdown, nowMs: number): number {
  return resumedAtMs === null ? remainingMs : Math.max(0, remainingMs - (nowMs - resumedAtMs));
}

export function pauseCountdown(countdown: Countdown, nowMs: number): Countdown {
  return { remainingMs: getRemainingMs(countdown, nowMs), resumedAtMs: null };
}

export function resumeCountdown(countdown: Countdown, nowMs: number): Countdown {
  return { remainingMs: getRemainingMs(countdown, nowMs), resumedAtMs: nowMs };
}
