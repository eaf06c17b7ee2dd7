import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { OptionList } from '../../components/question/OptionList';
import { QuestionStem } from '../../components/question/QuestionStem';
import { buildQuestionUtterance } from '../../domain/reference/utterances';
import type { MockAttempt } from '../../domain/types/mock';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCatalog } from '../../store/selectors/base';
import { answerMockQuestion } from '../../store/thunks/mocks';
import { ReadAloudButton } from '../shared/ReadAloudButton';

/** The current question of `attempt`. Nothing here depends on which option is correct. */
export function MockQuestion({ attempt }: { attempt: MockAttempt }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { playHaptic } = useServices();
  const { id, currentIndex } = attempt;
  const optionOrder = attempt.optionOrders[currentIndex] ?? [];
  const question = useAppSelector(selectCatalog).questionsById.get(
    attempt.questionIds[currentIndex] ?? '',
  );

  if (!question) {
    return (
      <Notice accent="orange" title={t('mock.removed.title')} message={t('mock.removed.message')} />
    );
  }

  function chooseOption(optionIndex: number): void {
    dispatch(answerMockQuestion(id, currentIndex, optionIndex));
    playHaptic('selection');
  }

  return (
    <>
      <QuestionStem
        stem={question.stem}
        tag={t(`common.exam.${question.sectionId}`)}
        accent="purple"
        trailing={
          <ReadAloudButton getUtterance={() => buildQuestionUtterance(question, optionOrder)} />
        }
      />
      <OptionList
        options={question.options}
        optionOrder={optionOrder}
        chosenIndex={attempt.answers[currentIndex] ?? null}
        onChoose={chooseOption}
      />
    </>
  );
}
