import { countDaysBetween, type LocalDate } from './localDate';
import type { DayLog, Profile } from './types/progress';

/** Returns the run of consecutive days in date-sorted `dayLogs` that contains `date`. */
function findConsecutiveDays(dayLogs: readonly DayLog[], date: LocalDate): DayLog[] {
  const dateIndex = dayLogs.findLastIndex(dayLog => dayLog.date === date);
  return dayLogs.filter(
    (dayLog, index) => countDaysBetween(date, dayLog.date) === index - dateIndex,
  );
}

function applyStreak(profile: Profile, streak: number, lastActiveDate: LocalDate): Profile {
  return { ...profile, streak, bestStreak: Math.max(profile.bestStreak, streak), lastActiveDate };
}

/** Returns `profile` after an answer on `date`. `dayLogs` already includes that date. */
export function updateStreak(
  profile: Profile,
  date: LocalDate,
  dayLogs: readonly DayLog[],
): Profile {
  const { lastActiveDate, streak } = profile;
  if (lastActiveDate === null) return applyStreak(profile, 1, date);
  if (date === lastActiveDate) return profile;
  if (countDaysBetween(lastActiveDate, date) === 1) return applyStreak(profile, streak + 1, date);

  // After a missed day or a clock change, the logged days decide, so no day counts twice. An
  // earlier `date` replaces the streak only with a longer one, as when a future date is corrected.
  const consecutiveDays = findConsecutiveDays(dayLogs, date);
  if (date < lastActiveDate && consecutiveDays.length <= streak) return profile;
  return applyStreak(profile, consecutiveDays.length, consecutiveDays.at(-1)?.date ?? date);
}

/** Returns the streak to display: 0 once a whole day before `today` has been missed. */
export function getCurrentStreak(profile: Profile, today: LocalDate): number {
  if (profile.lastActiveDate === null) return 0;
  return countDaysBetween(profile.lastActiveDate, today) > 1 ? 0 : profile.streak;
}
