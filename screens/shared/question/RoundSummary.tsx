import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeMisses } from './describeMisses';
import { MissedQuestionList } from './MissedQuestionList';
import { ActionBar } from '../../../components/layout/ActionBar';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { type ButtonAction, PillButton } from '../../../components/PillButton';
import { StateMessage } from '../../../components/StateMessage';
import { StatRow } from '../../../components/StatRow';
import { AREAS } from '../../../consts/areas';
import { type AnsweredQuestion, countCorrectAnswers } from '../../../domain/answeredQuestion';
import { XP_PER_CORRECT_ANSWER } from '../../../domain/xp';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

type Props = {
  area: 'practice' | 'review';
  answers: readonly AnsweredQuestion[];
  /** The next round, when there is one. */
  nextAction?: ButtonAction;
};

export function RoundSummary({ area, answers, nextAction }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const correct = countCorrectAnswers(answers);
  const total = answers.length;
  const isPerfect = correct === total;

  const summary = (
    <>
      <StateMessage
        {...AREAS[area]}
        hasCelebration={isPerfect}
        title={t('question.summary.title', { correct, total })}
        message={describeMisses(t, answers)}
      />
      <StatRow
        stats={[
          {
            label: t('question.summary.accuracy'),
            value: t('common.percent', { percent: Math.floor((100 * correct) / total) }),
          },
          {
            label: t('common.xpEarned'),
            value: t('common.gain', { amount: correct * XP_PER_CORRECT_ANSWER }),
            tone: 'purple',
          },
        ]}
      />
    </>
  );
  return (
    <Screen isColumn>
      <ScreenHeader
        title={t(`common.area.${area}`)}
        accent={AREAS[area].accent}
        onClose={navigation.goBack}
      />
      <MissedQuestionList answers={answers} summary={summary} />
      <ActionBar>
        <PillButton
          variant={nextAction ? 'secondary' : 'primary'}
          title={t('common.done')}
          onPress={navigation.goBack}
        />
        {nextAction && <PillButton {...nextAction} />}
      </ActionBar>
    </Screen>
  );
}
