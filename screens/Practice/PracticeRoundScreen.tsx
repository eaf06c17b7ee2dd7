import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AnsweredQuestion } from '../../domain/answeredQuestion';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectIsAtFreeLimit } from '../../store/selectors/queues';
import { drawPracticeQuestions } from '../../store/thunks/rounds';
import { EmptyQueueScreen } from '../shared/question/EmptyQueueScreen';
import { QuestionSequence } from '../shared/question/QuestionSequence';
import { RoundSummary } from '../shared/question/RoundSummary';
import { useRound } from '../shared/question/useRound';

export function PracticeRoundScreen({
  route,
  navigation,
}: ScreenProps<'PracticeRound'>): ReactElement {
  const { t } = useTranslation();
  const isAtFreeLimit = useAppSelector(selectIsAtFreeLimit);
  const { questions, answers, finishRound, startNextRound } = useRound(
    drawPracticeQuestions(route.params),
  );
  const title = t('common.area.practice');

  // A free round holds the rest of the pass, so the fifteenth question is always a round's last.
  function handleFinish(roundAnswers: AnsweredQuestion[]): void {
    finishRound(roundAnswers);
    if (isAtFreeLimit) navigation.navigate('Paywall');
  }

  if (answers) {
    return (
      <RoundSummary
        area="practice"
        answers={answers}
        nextAction={{ title: t('practice.nextRound'), onPress: startNextRound }}
      />
    );
  }
  if (questions.length === 0) {
    return (
      <EmptyQueueScreen
        area="practice"
        title={t('practice.empty.title')}
        message={t('practice.empty.message')}
        buttonTitle={t('practice.empty.action')}
      />
    );
  }
  return (
    <QuestionSequence questions={questions} mode="practice" title={title} onFinish={handleFinish} />
  );
}
