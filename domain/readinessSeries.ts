import type { LocalDate } from './localDate';
import type { SectionId } from './types/content';
import type { ReadinessPoint } from './types/progress';

/** Older days are left out, so that the chart costs the same however long the history is. */
const MAX_POINT_COUNT = 60;

export type SeriesPoint = { date: LocalDate; score: number };

/** Returns a section's readiness on each of the latest days that it was studied, oldest first. */
export function getReadinessSeries(
  history: readonly ReadinessPoint[],
  sectionId: SectionId,
): SeriesPoint[] {
  return history
    .flatMap(({ date, scores: { [sectionId]: score } }) =>
      score === undefined ? [] : { date, score },
    )
    .slice(-MAX_POINT_COUNT);
}
