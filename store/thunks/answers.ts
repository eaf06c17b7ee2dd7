import type { Question } from '../../domain/types/content';
import type { AnswerMode } from '../../domain/types/progress';
import { selectIsBookmarked } from '../selectors/queues';
import type { AppThunk } from '../types';
import { appendEvent, readEventContext } from './events';

type AnswerRequest = {
  /** One id per presentation of a question, so that a double tap records one answer. */
  answerId: string;
  question: Question;
  /** A mock's answers are graded together by `submitMock`. */
  mode: Exclude<AnswerMode, 'mock'>;
  correct: boolean;
  isTrueFalse?: boolean;
};

/** Records an answer. Returns false, and records nothing, when `answerId` was just answered. */
export function recordAnswer(request: AnswerRequest): AppThunk<boolean> {
  const { answerId, question, mode, correct, isTrueFalse } = request;
  return (dispatch, getState) => {
    if (getState().progress.lastAnswerId === answerId) return false;
    const { at, ...studyDay } = dispatch(readEventContext());
    dispatch(
      appendEvent({
        type: 'answerRecorded',
        id: answerId,
        questionId: question.id,
        sectionId: question.sectionId,
        mode,
        correct,
        answeredAt: at,
        ...(isTrueFalse && { trueFalse: true }),
        ...(question.freeTier && { freeTier: true }),
        ...studyDay,
      }),
    );
    return true;
  };
}

export function toggleBookmark(questionId: string): AppThunk {
  return (dispatch, getState) => {
    const bookmarked = !selectIsBookmarked(getState(), questionId);
    dispatch(appendEvent({ type: 'bookmarkChanged', questionId, bookmarked }));
  };
}

export function finishLightningRun(score: number): AppThunk {
  return (dispatch, _, { services }) => {
    const { at: playedAt } = dispatch(readEventContext());
    dispatch(
      appendEvent({ type: 'lightningRunFinished', id: services.createId(), score, playedAt }),
    );
  };
}
