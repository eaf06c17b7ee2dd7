import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type FeedbackMode, QuestionStep } from './QuestionStep';
import type { AnsweredQuestion } from '../../../domain/answeredQuestion';
import type { Question } from '../../../domain/types/content';

type Props = {
  questions: readonly Question[];
  mode: FeedbackMode;
  title: string;
  /** Called when the last answer is recorded, while its feedback is still to be read. */
  onLastAnswer?: (answers: AnsweredQuestion[]) => void;
  onFinish: (answers: AnsweredQuestion[]) => void;
};

/** Presents `questions` in order, then calls `onFinish` with the answers. */
export function QuestionSequence({
  questions,
  mode,
  title,
  onLastAnswer,
  onFinish,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const [answers, setAnswers] = useState<AnsweredQuestion[]>([]);
  const question = questions[answers.length];
  if (!question) return null;

  const number = answers.length + 1;
  const total = questions.length;
  const progress = { fraction: number / total, text: t('common.countOf', { number, total }) };

  function handleAnswer(answer: AnsweredQuestion): void {
    if (number === total) onLastAnswer?.([...answers, answer]);
  }

  function handleNext(answer: AnsweredQuestion): void {
    const updatedAnswers = [...answers, answer];
    if (number === total) onFinish(updatedAnswers);
    else setAnswers(updatedAnswers);
  }

  return (
    <QuestionStep
      key={number}
      question={question}
      mode={mode}
      title={title}
      progress={progress}
      onAnswer={handleAnswer}
      onNext={handleNext}
    />
  );
}
