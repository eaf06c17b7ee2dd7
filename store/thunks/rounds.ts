import type { PracticeFilter } from '../../domain/practiceFilter';
import { drawPracticeRound, ROUND_SIZE } from '../../domain/questionQueues';
import type { Question } from '../../domain/types/content';
import { selectPracticePool, selectReviewQueue } from '../selectors/queues';
import type { AppThunk } from '../types';

export function drawPracticeQuestions(filter: PracticeFilter): AppThunk<Question[]> {
  return (_, getState, { services }) => {
    const pool = selectPracticePool(getState(), filter);
    return drawPracticeRound(pool, getState().progress.questionStats, services.random);
  };
}

export function drawReviewQuestions(): AppThunk<Question[]> {
  return (_, getState) => selectReviewQueue(getState()).dueQuestions.slice(0, ROUND_SIZE);
}
