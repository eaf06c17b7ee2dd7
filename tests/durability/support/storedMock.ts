import { createStoredValues, launchSession } from './session';
import {
  answerMockQuestion,
  openMockQuestion,
  startMock,
  submitMock,
} from '../../../store/thunks/mocks';

/** Stores a Core mock that is open at its first question and has the first 18 answers correct. */
export async function storeCoreMock(status: 'in_progress' | 'submitted') {
  const { dispatch, getState, flushWrites, storage } = await launchSession(
    await createStoredValues(),
  );
  dispatch(startMock('core'));
  const { id: attemptId, questionIds } = getState().progress.activeMocks[0]!;
  for (let index = 0; index < 18; index += 1) dispatch(answerMockQuestion(attemptId, index, 1));
  dispatch(openMockQuestion(attemptId, 0));
  if (status === 'submitted') dispatch(submitMock(attemptId));
  await flushWrites();
  return { values: storage.values, attemptId, firstQuestionId: questionIds[0]! };
}
