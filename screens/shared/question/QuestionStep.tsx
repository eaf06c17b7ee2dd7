import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerFeedback } from './AnswerFeedback';
import { BookmarkButton } from './BookmarkButton';
import { Card } from '../../../components/Card';
import { ActionBar } from '../../../components/layout/ActionBar';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { PillButton } from '../../../components/PillButton';
import { OptionList } from '../../../components/question/OptionList';
import { QuestionLayout } from '../../../components/question/QuestionLayout';
import { QuestionStem } from '../../../components/question/QuestionStem';
import { StepBar } from '../../../components/StepBar';
import { AREAS } from '../../../consts/areas';
import { type AnsweredQuestion, getVerdict } from '../../../domain/answeredQuestion';
import { drawOptionOrder } from '../../../domain/random';
import { buildQuestionUtterance } from '../../../domain/reference/utterances';
import type { Question } from '../../../domain/types/content';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useServices } from '../../../hooks/useServices';
import { useUnitTitle } from '../../../hooks/useUnitTitle';
import { useAppDispatch } from '../../../store/hooks';
import { recordAnswer } from '../../../store/thunks/answers';
import { ExamToolsButton } from '../examTools/ExamToolsButton';
import { ReadAloudButton } from '../ReadAloudButton';

const MODE_AREAS = {
  practice: 'practice',
  lesson: 'learn',
  weak: 'weakSpots',
  review: 'review',
} as const;

export type FeedbackMode = keyof typeof MODE_AREAS;

type Props = {
  question: Question;
  mode: FeedbackMode;
  title: string;
  progress: { fraction: number; text: string };
  onAnswer?: (answer: AnsweredQuestion) => void;
  onNext: (answer: AnsweredQuestion) => void;
};

/** The screen for one question with instant feedback. Give each presentation its own `key`. */
export function QuestionStep({
  question,
  mode,
  title,
  progress,
  onAnswer,
  onNext,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const getUnitTitle = useUnitTitle();
  const { createId, random, playHaptic } = useServices();
  const [answerId] = useState(createId);
  const [optionOrder] = useState(() => drawOptionOrder(random));
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);

  const { accent } = AREAS[MODE_AREAS[mode]];
  const { options, correctIndex } = question;
  const verdict = getVerdict(question, chosenIndex);
  const answer = { question, optionOrder, chosenIndex, verdict };
  const isAnswered = verdict !== 'unanswered';
  useAnnouncement(
    isAnswered ? t(`question.announcement.${verdict}`, { answer: options[correctIndex] }) : null,
  );

  function chooseOption(optionIndex: number): void {
    const correct = optionIndex === correctIndex;
    if (!dispatch(recordAnswer({ answerId, question, mode, correct }))) return;
    setChosenIndex(optionIndex);
    playHaptic(correct ? 'success' : 'error');
    onAnswer?.({ ...answer, chosenIndex: optionIndex, verdict: getVerdict(question, optionIndex) });
  }

  const tag = t('common.pair', {
    first: t(`common.exam.${question.sectionId}`),
    second: getUnitTitle(question.topic),
  });
  return (
    <Screen>
      <ScreenHeader
        title={title}
        accent={accent}
        onClose={navigation.goBack}
        actions={
          <>
            <ExamToolsButton />
            <BookmarkButton questionId={question.id} />
          </>
        }
      >
        <StepBar {...progress} accent={accent} />
      </ScreenHeader>
      <QuestionLayout
        stem={
          <QuestionStem
            stem={question.stem}
            tag={tag}
            accent={accent}
            trailing={
              <ReadAloudButton getUtterance={() => buildQuestionUtterance(question, optionOrder)} />
            }
          />
        }
        options={
          <OptionList
            options={options}
            optionOrder={optionOrder}
            chosenIndex={chosenIndex}
            correctIndex={isAnswered ? correctIndex : undefined}
            onChoose={chooseOption}
          />
        }
        feedback={
          isAnswered && (
            <Card>
              <AnswerFeedback answer={answer} hasLessonLink={mode !== 'lesson'} />
            </Card>
          )
        }
        footer={
          <ActionBar>
            <PillButton
              title={t('common.next')}
              disabled={!isAnswered}
              onPress={() => onNext(answer)}
            />
          </ActionBar>
        }
      />
    </Screen>
  );
}
