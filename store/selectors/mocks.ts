import { createSelector } from '@reduxjs/toolkit';

import { getMockExamId } from '../../domain/mockExam';
import { getVisibleMockExamIds } from '../../domain/sections';
import type { MockAttempt, MockSummary } from '../../domain/types/mock';
import type { RootState } from '../types';
import { selectTarget, selectVisibleSectionIds } from './base';

export const selectVisibleMockExamIds = createSelector([selectTarget], getVisibleMockExamIds);

export const selectVisibleActiveMocks = createSelector(
  [(state: RootState) => state.progress.activeMocks, selectVisibleMockExamIds],
  (attempts, examIds) => attempts.filter(attempt => examIds.includes(getMockExamId(attempt))),
);

/** The submitted attempts that count toward a visible section's readiness, newest first. */
export const selectSubmittedMocks = createSelector(
  [(state: RootState) => state.progress.mockHistory, selectVisibleSectionIds],
  (summaries, sectionIds) =>
    summaries
      .filter(
        mock => mock.status === 'submitted' && mock.sectionIds.some(id => sectionIds.includes(id)),
      )
      .reverse(),
);

export function selectMockSummary(state: RootState, attemptId: string): MockSummary | undefined {
  return state.progress.mockHistory.findLast(summary => summary.id === attemptId);
}

export function selectActiveMock(state: RootState, attemptId: string): MockAttempt | undefined {
  return state.progress.activeMocks.find(attempt => attempt.id === attemptId);
}
