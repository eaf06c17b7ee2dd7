import { createSelector } from '@reduxjs/toolkit';

import { getAccess } from '../../domain/access';
import { findByDate } from '../../domain/progress/days';
import { getReadinessSeries } from '../../domain/readinessSeries';
import { getCurrentStreak } from '../../domain/streak';
import type { Lesson, SectionId } from '../../domain/types/content';
import type { MockAttempt } from '../../domain/types/mock';
import type { DayLog, Profile } from '../../domain/types/progress';
import type { RootState } from '../types';
import { selectAccessContext } from './access';
import { selectLessonProgress, selectToday, selectVisibleLessons } from './base';
import { selectVisibleActiveMocks } from './mocks';

export const selectProfile = (state: RootState): Profile => state.progress.profile;

export function selectTodayLog(state: RootState): DayLog | undefined {
  return findByDate(state.progress.dayLogs, selectToday(state));
}

export function selectCurrentStreak(state: RootState): number {
  return getCurrentStreak(state.progress.profile, selectToday(state));
}

export type UnfinishedActivity = { lastActiveAt: string } & (
  { kind: 'mock'; attempt: MockAttempt } | { kind: 'lesson'; lesson: Lesson; cardIndex: number }
);

/** The most recently used unfinished mock or open lesson of the visible sections. */
export const selectUnfinishedActivity = createSelector(
  [selectVisibleActiveMocks, selectVisibleLessons, selectLessonProgress, selectAccessContext],
  (attempts, lessons, lessonProgress, access): UnfinishedActivity | undefined => {
    const activities = attempts.map((attempt): UnfinishedActivity => ({
      kind: 'mock',
      attempt,
      lastActiveAt: attempt.lastActiveAt,
    }));
    for (const lesson of lessons) {
      const progress = lessonProgress[lesson.id];
      if (progress?.completedAt !== null) continue;
      if (getAccess(access, { kind: 'lesson', lesson }) === 'locked') continue;
      const { cardIndex, lastActiveAt } = progress;
      activities.push({ kind: 'lesson', lesson, cardIndex, lastActiveAt });
    }
    return activities.sort((a, b) => Date.parse(b.lastActiveAt) - Date.parse(a.lastActiveAt))[0];
  },
);

export const selectReadinessSeries = createSelector(
  [
    (state: RootState) => state.progress.readinessHistory,
    (_: RootState, sectionId: SectionId) => sectionId,
  ],
  getReadinessSeries,
);
