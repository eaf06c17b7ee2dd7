import { createSelector } from '@reduxjs/toolkit';

import { isFreePassComplete } from '../../domain/access';
import { filterPracticePool, type PracticeFilter } from '../../domain/practiceFilter';
import { getReviewQueue, getWeakSpots } from '../../domain/questionQueues';
import type { Question } from '../../domain/types/content';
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

/** The questions that a round draws from. On the free tier that is the rest of the current pass. */
export function selectPracticePool(state: RootState, filter: PracticeFilter): Question[] {
  const { questionStats, freePassQuestionIds } = state.progress;
  const pool = filterPracticePool(selectOpenQuestions(state), filter, questionStats);
  const remainingQuestions = pool.filter(question => !freePassQuestionIds.includes(question.id));
  return !selectIsPaid(state) && remainingQuestions.length > 0 ? remainingQuestions : pool;
}

export function selectIsAtFreeLimit(state: RootState): boolean {
  return !selectIsPaid(state) && isFreePassComplete(state.progress.freePassQuestionIds);
}

export function selectIsBookmarked(state: RootState, questionId: string): boolean {
  return state.progress.questionStats[questionId]?.bookmarked ?? false;
}
