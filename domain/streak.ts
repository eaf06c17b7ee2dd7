import { countDaysBetween, type LocalDate } from './localDate';
import type { DayLog, Profile } from './types/progress';

/** Returns the length of the run of consecutive logged days that ends on `endDate`. */
function countConsecutiveDays(dayLogs: readonly DayLog[], endDate: LocalDate): number {
  return dayLogs
    .filter(({ date }) => date <= endDate)
    .reverse()
    .filter(({ date }, daysBack) => countDaysBetween(date, endDate) === daysBack).length;
}

function withStreak(profile: Profile, streak: number, lastActiveDate: LocalDate): Profile {
  return { ...profile, streak, bestStreak: Math.max(profile.bestStreak, streak), lastActiveDate };
}

/** Returns `profile` after an answer on `date`. `dayLogs` already includes that date. */
export function updateStreak(
  profile: Profile,
  date: LocalDate,
  dayLogs: readonly DayLog[],
): Profile {
  const { lastActiveDate, streak } = profile;
  if (lastActiveDate === null) return withStreak(profile, 1, date);
  if (date === lastActiveDate) return profile;
  if (date < lastActiveDate) {
    // The clock moved back. Counting logged days lets the streak grow again after a date that was
    // set far ahead is corrected, and it cannot count a day twice.
    const loggedStreak = countConsecutiveDays(dayLogs, date);
    return withStreak(profile, Math.max(streak, loggedStreak), lastActiveDate);
  }
  const isNextDay = countDaysBetween(lastActiveDate, date) === 1;
  return withStreak(profile, isNextDay ? streak + 1 : 1, date);
}

/** Returns the streak to display: 0 once a whole day before `today` has been missed. */
export function getCurrentStreak(profile: Profile, today: LocalDate): number {
  if (profile.lastActiveDate === null) return 0;
  return countDaysBetween(profile.lastActiveDate, today) > 1 ? 0 : profile.streak;
}
