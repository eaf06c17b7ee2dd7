import type { LocalDate } from '../localDate';
import { calculateReadiness } from '../readiness';
import { updateStreak } from '../streak';
import type { SectionId } from '../types/content';
import type { StudyDay } from '../types/events';
import type { Progress } from '../types/progress';

type DatedEntry = { date: LocalDate };

/** Searches date-sorted `entries` from the end, so the cost for a recent date is constant. */
export function findByDate<Entry extends DatedEntry>(
  entries: readonly Entry[],
  date: LocalDate,
): Entry | undefined {
  const entry = entries.findLast(candidate => candidate.date <= date);
  return entry?.date === date ? entry : undefined;
}

function findOrInsertByDate<Entry extends DatedEntry>(entries: Entry[], newEntry: Entry): Entry {
  const existingEntry = findByDate(entries, newEntry.date);
  if (existingEntry) return existingEntry;
  entries.splice(entries.findLastIndex(({ date }) => date < newEntry.date) + 1, 0, newEntry);
  return newEntry;
}

/** Counts one answered question toward the day's goal and the streak. */
export function applyDailyActivity(progress: Progress, { date, dailyGoal }: StudyDay): void {
  const dayLog = findOrInsertByDate(progress.dayLogs, { date, answered: 0, goalMet: false });
  dayLog.answered += 1;
  dayLog.goalMet = dayLog.answered >= dailyGoal;
  progress.profile = updateStreak(progress.profile, date, progress.dayLogs);
}

export function applyDailyGoalChanged(progress: Progress, { date, dailyGoal }: StudyDay): void {
  progress.changedDailyGoal = dailyGoal;
  const dayLog = findByDate(progress.dayLogs, date);
  if (dayLog) dayLog.goalMet = dayLog.answered >= dailyGoal;
}

export function recordReadinessPoint(
  progress: Progress,
  sectionId: SectionId,
  date: LocalDate,
): void {
  const point = findOrInsertByDate(progress.readinessHistory, { date, scores: {} });
  point.scores[sectionId] = calculateReadiness(progress.sections[sectionId]).score;
}
