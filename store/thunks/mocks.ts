import { getAccess } from '../../domain/access';
import { createMockAttempt, isMockAvailable } from '../../domain/mockDraw';
import { gradeMockAttempt } from '../../domain/mockGrading';
import type { MockAttempt, MockExamId } from '../../domain/types/mock';
import { selectAccessContext } from '../selectors/access';
import { selectCatalog } from '../selectors/base';
import { selectActiveMock, selectMockSummary } from '../selectors/mocks';
import type { AppThunk } from '../types';
import { appendEvent, readEventContext } from './events';

type StartResult = { status: 'started'; attemptId: string } | { status: 'locked' | 'unavailable' };

/** Starts an attempt, abandoning the one in progress for the same exam. */
export function startMock(examId: MockExamId): AppThunk<StartResult> {
  return (dispatch, getState, { services }) => {
    const bank = selectCatalog(getState()).questions;
    if (!isMockAvailable(examId, bank)) return { status: 'unavailable' };
    if (getAccess(selectAccessContext(getState()), { kind: 'mock', examId }) === 'locked') {
      return { status: 'locked' };
    }
    const { at: startedAt } = dispatch(readEventContext());
    const id = services.createId();
    const attempt = createMockAttempt({ id, examId, bank, startedAt, random: services.random });
    dispatch(appendEvent({ type: 'mockStarted', attempt }));
    return { status: 'started', attemptId: id };
  };
}

export function openMockQuestion(attemptId: string, questionIndex: number): AppThunk {
  return dispatch => {
    const { at } = dispatch(readEventContext());
    dispatch(appendEvent({ type: 'mockQuestionOpened', attemptId, questionIndex, at }));
  };
}

export function answerMockQuestion(
  attemptId: string,
  questionIndex: number,
  optionIndex: number,
): AppThunk {
  return (dispatch, getState) => {
    if (selectActiveMock(getState(), attemptId)?.answers[questionIndex] === optionIndex) return;
    const context = dispatch(readEventContext());
    dispatch(
      appendEvent({
        type: 'mockQuestionAnswered',
        attemptId,
        questionIndex,
        optionIndex,
        ...context,
      }),
    );
  };
}

export function toggleMockFlag(attemptId: string, questionIndex: number): AppThunk {
  return (dispatch, getState) => {
    const flagged = !selectActiveMock(getState(), attemptId)?.flags[questionIndex];
    const { at } = dispatch(readEventContext());
    dispatch(appendEvent({ type: 'mockFlagChanged', attemptId, questionIndex, flagged, at }));
  };
}

/** Grades the attempt in one event. Submitting it again does nothing. */
export function submitMock(attemptId: string): AppThunk {
  return (dispatch, getState) => {
    const attempt = selectActiveMock(getState(), attemptId);
    if (!attempt) return;
    const { at, date } = dispatch(readEventContext());
    dispatch(appendEvent({ type: 'mockSubmitted', attempt: gradeMockAttempt(attempt, at), date }));
  };
}

/** Reads a submitted attempt from the log. Resolves to undefined when its event is corrupt. */
export function readSubmittedMock(attemptId: string): AppThunk<Promise<MockAttempt | undefined>> {
  return async (_, getState, { database }) => {
    const summary = selectMockSummary(getState(), attemptId);
    const event = summary && (await database.readEvent(summary.eventIndex));
    const attempt = event?.type === 'mockSubmitted' ? event.attempt : undefined;
    return attempt?.id === attemptId ? attempt : undefined;
  };
}
