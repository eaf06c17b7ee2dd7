import { filterPracticePool, type PracticeFilter } from '../../domain/practiceFilter';
import { drawPracticeRound, ROUND_SIZE } from '../../domain/questionQueues';
import type { Question } from '../../domain/types/content';
import { selectIsPaid, selectOpenQuestions } from '../selectors/access';
import { selectReviewQueue } from '../selectors/queues';
import type { AppThunk, RootState } from '../types';

/** The questions that a round draws from. On the free tier that is the rest of the current pass. */
export function getPracticePool(state: RootState, filter: PracticeFilter): Question[] {
  const { questionStats, freePassQuestionIds } = state.progress;
  const pool = filterPracticePool(selectOpenQuestions(state), filter, questionStats);
  const restOfPass = pool.filter(question => !freePassQuestionIds.includes(question.id));
  return !selectIsPaid(state) && restOfPass.length > 0 ? restOfPass : pool;
}

export function drawPracticeQuestions(filter: PracticeFilter): AppThunk<Question[]> {
  return (_, getState, { services }) => {
    const pool = getPracticePool(getState(), filter);
    return drawPracticeRound(pool, getState().progress.questionStats, services.random);
  };
}

export function drawReviewQuestions(): AppThunk<Question[]> {
  return (_, getState) => selectReviewQueue(getState()).dueQuestions.slice(0, ROUND_SIZE);
}
