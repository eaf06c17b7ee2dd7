import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LightningRound } from './LightningRound';
import { ActionBar } from '../../components/layout/ActionBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { PillButton } from '../../components/PillButton';
import { StateMessage } from '../../components/StateMessage';
import { type Stat, StatRow } from '../../components/StatRow';
import { AREAS } from '../../consts/areas';
import { type AnsweredQuestion, countCorrectAnswers } from '../../domain/answeredQuestion';
import { LIGHTNING_DURATION_MS } from '../../domain/lightning';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOpenQuestions } from '../../store/selectors/access';
import { finishLightningRun } from '../../store/thunks/answers';
import { MissedQuestionList } from '../shared/question/MissedQuestionList';

type Stage =
  | { name: 'start' | 'playing' }
  | { name: 'finished'; answers: AnsweredQuestion[]; isNewBest: boolean };

export function LightningScreen({ navigation }: ScreenProps<'Lightning'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const bestScore = useAppSelector(state => state.progress.bestLightningScore);
  const poolSize = useAppSelector(state => selectOpenQuestions(state).length);
  const [stage, setStage] = useState<Stage>({ name: 'start' });

  function finishRound(answers: AnsweredQuestion[]): void {
    const score = countCorrectAnswers(answers);
    setStage({ name: 'finished', answers, isNewBest: score > bestScore });
    dispatch(finishLightningRun(score));
  }

  if (stage.name === 'playing') return <LightningRound onFinish={finishRound} />;

  const bestStat: Stat = {
    label: t('lightning.bestScore'),
    value: String(bestScore),
    tone: 'yellow',
  };
  return (
    <Screen isColumn>
      <ScreenHeader
        title={t('common.area.lightning')}
        accent="yellow"
        onClose={navigation.goBack}
      />
      {stage.name === 'finished' ? (
        <MissedQuestionList
          answers={stage.answers}
          summary={
            <>
              <StateMessage
                {...AREAS.lightning}
                hasCelebration={stage.isNewBest}
                title={t(stage.isNewBest ? 'lightning.newBest' : 'lightning.timeUp')}
              />
              <StatRow
                stats={[
                  {
                    label: t('lightning.score'),
                    value: String(countCorrectAnswers(stage.answers)),
                  },
                  { label: t('lightning.answered'), value: String(stage.answers.length) },
                  bestStat,
                ]}
              />
            </>
          }
        />
      ) : (
        <ScrollBody centered>
          <StateMessage
            {...AREAS.lightning}
            title={t('lightning.startTitle', { seconds: LIGHTNING_DURATION_MS / 1000 })}
            message={t('lightning.rules')}
          />
          <StatRow
            stats={[bestStat, { label: t('lightning.poolSize'), value: String(poolSize) }]}
          />
        </ScrollBody>
      )}
      <ActionBar>
        {stage.name === 'finished' && (
          <PillButton variant="secondary" title={t('common.done')} onPress={navigation.goBack} />
        )}
        <PillButton
          title={t(stage.name === 'finished' ? 'lightning.playAgain' : 'lightning.start')}
          disabled={poolSize === 0}
          onPress={() => setStage({ name: 'playing' })}
        />
      </ActionBar>
    </Screen>
  );
}
