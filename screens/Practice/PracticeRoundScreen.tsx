import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '../../components/layout/MessageScreen';
import { AREAS } from '../../consts/areas';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectIsAtFreeLimit } from '../../store/selectors/queues';
import { drawPracticeQuestions } from '../../store/thunks/rounds';
import { QuestionSequence } from '../Question/QuestionSequence';
import type { AnsweredQuestion } from '../Question/QuestionStep';
import { RoundSummary } from '../Question/RoundSummary';
import { useRound } from '../Question/useRound';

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
      <MessageScreen
        {...AREAS.practice}
        headerTitle={title}
        title={t('practice.empty.title')}
        message={t('practice.empty.message')}
        action={{
          title: t('practice.empty.action'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Practice' }),
        }}
        onClose={navigation.goBack}
      />
    );
  }
  return (
    <QuestionSequence questions={questions} mode="practice" title={title} onFinish={handleFinish} />
  );
}
