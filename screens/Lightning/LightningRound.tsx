import PauseIcon from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LightningQuestion } from './LightningQuestion';
import { LightningTimer } from './LightningTimer';
import { useLightningRound } from './useLightningRound';
import { ActionBar } from '../../components/layout/ActionBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { PillButton } from '../../components/PillButton';
import { RoundButton } from '../../components/RoundButton';
import { StateMessage } from '../../components/StateMessage';
import type { AnsweredQuestion } from '../../domain/answeredQuestion';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function LightningRound({
  onFinish,
}: {
  onFinish: (answers: AnsweredQuestion[]) => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const round = useLightningRound(onFinish);
  const isPaused = round.countdown.resumedAtMs === null;

  return (
    <Screen isColumn={isPaused}>
      <ScreenHeader
        title={t('lightning.scoreTitle', { score: round.score })}
        accent="yellow"
        onClose={navigation.goBack}
        actions={
          !isPaused && (
            <RoundButton icon={PauseIcon} label={t('lightning.pause')} onPress={round.pauseRound} />
          )
        }
      >
        <LightningTimer countdown={round.countdown} />
      </ScreenHeader>
      {isPaused ? (
        <>
          <ScrollBody centered>
            <StateMessage
              icon={PauseIcon}
              accent="yellow"
              title={t('lightning.paused')}
              message={t('lightning.pausedHint')}
            />
          </ScrollBody>
          <ActionBar>
            <PillButton title={t('common.resume')} onPress={round.resumeRound} />
          </ActionBar>
        </>
      ) : (
        round.item && (
          <LightningQuestion
            key={round.itemIndex}
            item={round.item}
            onAnswer={round.answerItem}
            onNext={round.showNextItem}
          />
        )
      )}
    </Screen>
  );
}
