import { filterPracticePool, type PracticeFilter } from '../../domain/practiceFilter';
import { drawPracticeRound, ROUND_SIZE } from '../../domain/questionQueues';
import type { Question } from '../../domain/types/content';
import { selectIsPaid, selectOpenQuestions } from '../selectors/access';
import { selectReviewQueue } from '../selectors/queues';
import type { AppThunk } from '../types';

/** Draws a Practice round. On the free tier it continues the current pass over the free questions. */
export function drawPracticeQuestions(filter: PracticeFilter): AppThunk<Question[]> {
  return (_, getState, { services }) => {
    const state = getState();
    const { questionStats, freePassQuestionIds } = state.progress;
    const pool = filterPracticePool(selectOpenQuestions(state), filter, questionStats);
    const restOfPass = pool.filter(question => !freePassQuestionIds.includes(question.id));
    const continuesPass = !selectIsPaid(state) && restOfPass.length > 0;
    return drawPracticeRound(continuesPass ? restOfPass : pool, questionStats, services.random);
  };
}

export function drawReviewQuestions(): AppThunk<Question[]> {
  return (_, getState) => selectReviewQueue(getState()).dueQuestions.slice(0, ROUND_SIZE);
}
