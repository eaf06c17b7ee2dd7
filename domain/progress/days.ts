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

/** Returns a copy of date-sorted `entries` in which `entry` is the one for its date. */
function upsertByDate<Entry extends DatedEntry>(entries: readonly Entry[], entry: Entry): Entry[] {
  const index = entries.findLastIndex(({ date }) => date < entry.date) + 1;
  const replacedCount = entries[index]?.date === entry.date ? 1 : 0;
  const updatedEntries = entries.slice();
  updatedEntries.splice(index, replacedCount, entry);
  return updatedEntries;
}

function updateDayLog(progress: Progress, { date, dailyGoal }: StudyDay, answered: number): void {
  const goalMet = answered >= dailyGoal;
  progress.dayLogs = upsertByDate(progress.dayLogs, { date, answered, goalMet });
}

/** Counts one answered question toward the day's goal and the streak. */
export function applyDailyActivity(progress: Progress, day: StudyDay): void {
  updateDayLog(progress, day, (findByDate(progress.dayLogs, day.date)?.answered ?? 0) + 1);
  progress.profile = updateStreak(progress.profile, day.date, progress.dayLogs);
}

export function applyDailyGoalChanged(progress: Progress, day: StudyDay): void {
  progress.changedDailyGoal = day.dailyGoal;
  const dayLog = findByDate(progress.dayLogs, day.date);
  if (dayLog) updateDayLog(progress, day, dayLog.answered);
}

export function recordReadinessPoint(
  progress: Progress,
  sectionId: SectionId,
  date: LocalDate,
): void {
  const scores = {
    ...findByDate(progress.readinessHistory, date)?.scores,
    [sectionId]: calculateReadiness(progress.sections[sectionId]).score,
  };
  progress.readinessHistory = upsertByDate(progress.readinessHistory, { date, scores });
}
