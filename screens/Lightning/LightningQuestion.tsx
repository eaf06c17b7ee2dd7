import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { OptionList } from '../../components/question/OptionList';
import { QuestionLayout } from '../../components/question/QuestionLayout';
import { QuestionStem } from '../../components/question/QuestionStem';
import type { AnsweredQuestion, Verdict } from '../../domain/answeredQuestion';
import type { LightningItem } from '../../domain/lightning';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';

/** Exceeds DOUBLE_TAP_TIMEOUT_MS, so that a double tap cannot answer the next item. */
const RESULT_DURATION_MS = 500;

const TRUE_INDEX = 0;
const FALSE_INDEX = 1;

type Props = {
  item: LightningItem;
  /** Returns whether the answer was recorded. */
  onAnswer: (answerId: string, answer: AnsweredQuestion) => boolean;
  onNext: () => void;
};

export function LightningQuestion({ item, onAnswer, onNext }: Props): ReactElement {
  const { question, optionOrder, proposedIndex } = item;
  const { t, i18n } = useTranslation();
  const [answerId] = useState(useServices().createId);
  const [tappedIndex, setTappedIndex] = useState<number | null>(null);

  const choices =
    proposedIndex === null
      ? { options: question.options, optionOrder, correctIndex: question.correctIndex }
      : {
          options: [t('lightning.true'), t('lightning.false')],
          language: i18n.language,
          optionOrder: [TRUE_INDEX, FALSE_INDEX],
          correctIndex: proposedIndex === question.correctIndex ? TRUE_INDEX : FALSE_INDEX,
        };
  const getTapVerdict = (index: number): Verdict =>
    index === choices.correctIndex ? 'correct' : 'incorrect';
  const isAnswered = tappedIndex !== null;
  useAnnouncement(isAnswered ? t(`question.verdict.${getTapVerdict(tappedIndex)}`) : null);

  const showNextItem = useEffectEvent(onNext);
  useEffect(() => {
    if (!isAnswered) return;
    const timer = setTimeout(() => showNextItem(), RESULT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isAnswered]);

  function chooseOption(index: number): void {
    const acceptedIndex = index === TRUE_INDEX ? proposedIndex : null;
    const chosenIndex = proposedIndex === null ? index : acceptedIndex;
    const answer = { question, optionOrder, chosenIndex, verdict: getTapVerdict(index) };
    if (onAnswer(answerId, answer)) setTappedIndex(index);
  }

  const tag = t(proposedIndex === null ? 'lightning.pickOne' : 'lightning.trueOrFalse');
  return (
    <QuestionLayout
      stem={<QuestionStem stem={question.stem} tag={tag} accent="yellow" />}
      options={
        <>
          {proposedIndex !== null && (
            <Card>
              <View>
                <AppText variant="captionStrong" tone="yellow">
                  {t('lightning.proposedAnswer')}
                </AppText>
                <AppText testID="proposed-answer" variant="stem" accessibilityLanguage="en-US">
                  {question.options[proposedIndex]}
                </AppText>
              </View>
            </Card>
          )}
          <OptionList
            {...choices}
            chosenIndex={tappedIndex}
            correctIndex={isAnswered ? choices.correctIndex : undefined}
            onChoose={chooseOption}
          />
        </>
      }
    />
  );
}
