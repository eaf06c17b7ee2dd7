import { useEffect, useState } from 'react';

import type { Catalog } from '../../content/catalog';
import { type AnsweredQuestion, getVerdict } from '../../domain/answeredQuestion';
import { getMockResults } from '../../domain/mockGrading';
import type { MockAttempt } from '../../domain/types/mock';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCatalog } from '../../store/selectors/base';
import { readSubmittedMock } from '../../store/thunks/mocks';

export type ReviewEntry = {
  number: number;
  isMissed: boolean;
  isFlagged: boolean;
  /** Undefined when a content update has removed the question. */
  answer: AnsweredQuestion | undefined;
};

export type SubmittedMock =
  | { status: 'loading' | 'corrupt' }
  | { status: 'failed'; retry: () => void }
  | { status: 'loaded'; entries: ReviewEntry[] };

function createReviewEntries(attempt: MockAttempt, catalog: Catalog): ReviewEntry[] {
  const results = getMockResults(attempt);
  return attempt.questionIds.map((questionId, index) => {
    const question = catalog.questionsById.get(questionId);
    const chosenIndex = attempt.answers[index] ?? null;
    const optionOrder = attempt.optionOrders[index] ?? [];
    return {
      number: index + 1,
      isMissed: !results[index],
      isFlagged: attempt.flags[index] === true,
      answer: question && {
        question,
        optionOrder,
        chosenIndex,
        verdict: getVerdict(question, chosenIndex),
      },
    };
  });
}

/** Reads a submitted attempt's questions from the log. Only its scores are kept in memory. */
export function useSubmittedMock(attemptId: string): SubmittedMock {
  const dispatch = useAppDispatch();
  const catalog = useAppSelector(selectCatalog);
  const { logError } = useServices();
  const [mock, setMock] = useState<SubmittedMock>({ status: 'loading' });
  const isLoading = mock.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    dispatch(readSubmittedMock(attemptId)).then(
      attempt =>
        setMock(
          attempt
            ? { status: 'loaded', entries: createReviewEntries(attempt, catalog) }
            : { status: 'corrupt' },
        ),
      (error: unknown) => {
        logError(`Reading attempt ${attemptId} failed`, error);
        setMock({ status: 'failed', retry: () => setMock({ status: 'loading' }) });
      },
    );
  }, [attemptId, catalog, dispatch, isLoading, logError]);

  return mock;
}
