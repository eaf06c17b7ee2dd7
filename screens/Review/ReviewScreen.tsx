import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ROUND_SIZE } from '../../domain/questionQueues';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectReviewQueue } from '../../store/selectors/queues';
import { drawReviewQuestions } from '../../store/thunks/rounds';
import { EmptyQueueScreen } from '../shared/question/EmptyQueueScreen';
import { QuestionSequence } from '../shared/question/QuestionSequence';
import { RoundSummary } from '../shared/question/RoundSummary';
import { useRound } from '../shared/question/useRound';

export function ReviewScreen({ navigation }: ScreenProps<'Review'>): ReactElement {
  const { t } = useTranslation();
  const { dueQuestions, daysUntilNextReview } = useAppSelector(selectReviewQueue);
  const { questions, answers, finishRound, startNextRound } = useRound(drawReviewQuestions());
  const title = t('common.area.review');

  if (answers) {
    const count = Math.min(dueQuestions.length, ROUND_SIZE);
    const nextAction = { title: t('practice.review.more', { count }), onPress: startNextRound };
    return (
      <RoundSummary
        area="review"
        answers={answers}
        nextAction={count > 0 ? nextAction : undefined}
      />
    );
  }
  if (questions.length === 0) {
    const message =
      daysUntilNextReview === null
        ? t('practice.review.firstUse')
        : t('practice.review.nextDue', { count: daysUntilNextReview });
    return (
      <EmptyQueueScreen
        area="review"
        title={t('practice.review.emptyTitle')}
        message={message}
        buttonTitle={t('practice.open')}
      />
    );
  }
  return (
    <QuestionSequence questions={questions} mode="review" title={title} onFinish={finishRound} />
  );
}
