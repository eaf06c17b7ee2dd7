import { createSelector } from '@reduxjs/toolkit';

import { isFreePassComplete } from '../../domain/access';
import { getReviewQueue, getWeakSpots } from '../../domain/questionQueues';
import type { RootState } from '../types';
import { selectIsPaid, selectOpenQuestions } from './access';
import { selectQuestionStats, selectToday, selectVisibleQuestions } from './base';

export const selectWeakSpots = createSelector(
  [selectVisibleQuestions, selectQuestionStats],
  getWeakSpots,
);

export const selectReviewQueue = createSelector(
  [selectOpenQuestions, selectQuestionStats, selectToday],
  getReviewQueue,
);

export function selectIsAtFreeLimit(state: RootState): boolean {
  return !selectIsPaid(state) && isFreePassComplete(state.progress.freePassQuestionIds);
}

export function selectIsBookmarked(state: RootState, questionId: string): boolean {
  return state.progress.questionStats[questionId]?.bookmarked ?? false;
}
