import { createSelector } from '@reduxjs/toolkit';

import { getMockExamId } from '../../domain/mockDraw';
import { getVisibleMockExamIds } from '../../domain/sections';
import type { MockAttempt, MockSummary } from '../../domain/types/mock';
import type { RootState } from '../types';
import { selectTarget } from './base';

export const selectVisibleMockExamIds = createSelector([selectTarget], getVisibleMockExamIds);

export const selectVisibleActiveMocks = createSelector(
  [(state: RootState) => state.progress.activeMocks, selectVisibleMockExamIds],
  (attempts, examIds) => attempts.filter(attempt => examIds.includes(getMockExamId(attempt))),
);

/** The submitted attempts of the visible exams, newest first. */
export const selectSubmittedMocks = createSelector(
  [(state: RootState) => state.progress.mockHistory, selectVisibleMockExamIds],
  (summaries, examIds) =>
    summaries
      .filter(mock => mock.status === 'submitted' && examIds.includes(getMockExamId(mock)))
      .reverse(),
);

export function selectMockSummary(state: RootState, attemptId: string): MockSummary | undefined {
  return state.progress.mockHistory.findLast(summary => summary.id === attemptId);
}

export function selectActiveMock(state: RootState, attemptId: string): MockAttempt | undefined {
  return state.progress.activeMocks.find(attempt => attempt.id === attemptId);
}
