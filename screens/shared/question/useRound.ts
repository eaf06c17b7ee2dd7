import { useState } from 'react';

import type { AnsweredQuestion } from '../../../domain/answeredQuestion';
import type { Question } from '../../../domain/types/content';
import { useAppDispatch } from '../../../store/hooks';
import type { AppThunk } from '../../../store/types';

type Round = {
  questions: Question[];
  /** Null until the round is finished. */
  answers: AnsweredQuestion[] | null;
  finishRound: (answers: AnsweredQuestion[]) => void;
  startNextRound: () => void;
};

/** Holds a round's questions, drawn once so that answering them does not reorder the round. */
export function useRound(drawQuestions: AppThunk<Question[]>): Round {
  const dispatch = useAppDispatch();
  const [questions, setQuestions] = useState(() => dispatch(drawQuestions));
  const [answers, setAnswers] = useState<AnsweredQuestion[] | null>(null);

  function startNextRound(): void {
    setQuestions(dispatch(drawQuestions));
    setAnswers(null);
  }

  return { questions, answers, finishRound: setAnswers, startNextRound };
}
