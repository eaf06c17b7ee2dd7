import type { Progress } from '../domain/types/progress';
import type { Settings } from '../domain/types/settings';

/**
 * Returns `settings` with the log's daily goal. Changing the goal writes an event and then the
 * settings, so after a kill between the two writes the event completes the change.
 */
export function reconcileSettings(settings: Settings, progress: Progress): Settings {
  return { ...settings, dailyGoal: progress.changedDailyGoal ?? settings.dailyGoal };
}
