import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Question } from '../../domain/types/content';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectWeakSpots } from '../../store/selectors/queues';
import { EmptyQueueScreen } from '../shared/question/EmptyQueueScreen';
import { QuestionStep } from '../shared/question/QuestionStep';

type Step = { index: number; question: Question | undefined };

export function WeakSpotsScreen({ route }: ScreenProps<'WeakSpots'>): ReactElement {
  const { t } = useTranslation();
  const weakSpots = useAppSelector(selectWeakSpots);
  const [initialCount] = useState(weakSpots.length);
  const [priorityQuestions] = useState(() =>
    weakSpots.filter(question => route.params?.priorityQuestionIds.includes(question.id)),
  );

  function createStep(index: number): Step {
    return { index, question: priorityQuestions[index] ?? weakSpots[0] };
  }

  // The question stays on screen for its feedback after the answer has moved it in the queue.
  const [step, setStep] = useState(createStep(0));
  const title = t('common.area.weakSpots');

  if (!step.question) {
    return (
      <EmptyQueueScreen
        area="weakSpots"
        title={t('practice.weakSpots.emptyTitle')}
        message={t('practice.weakSpots.emptyMessage')}
        buttonTitle={t('practice.open')}
      />
    );
  }
  const progress = {
    fraction: Math.max(0, 1 - weakSpots.length / initialCount),
    text: t('practice.weakSpots.remaining', { count: weakSpots.length }),
  };
  return (
    <QuestionStep
      key={step.index}
      question={step.question}
      mode="weak"
      title={title}
      progress={progress}
      onNext={() => setStep(createStep(step.index + 1))}
    />
  );
}
