import SquareIcon from 'lucide-react-native/icons/square';
import Volume2Icon from 'lucide-react-native/icons/volume-2';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Dialog } from '../../components/overlays/Dialog';
import { RoundButton } from '../../components/RoundButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useServices } from '../../hooks/useServices';

type Playback = { status: 'idle' | 'failed' } | { status: 'speaking'; utterance: string };

const IDLE_PLAYBACK: Playback = { status: 'idle' };

/** Speech stops when this unmounts, its screen loses focus or the app leaves the foreground. */
export function ReadAloudButton({ getUtterance }: { getUtterance: () => string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { speech, logError } = useServices();
  const [playback, setPlayback] = useState<Playback>(IDLE_PLAYBACK);
  const isSpeaking = playback.status === 'speaking';

  useEffect(() => {
    if (playback.status !== 'speaking') return;
    // A stopped utterance can settle after the next one has started.
    const finishPlayback = (status: 'idle' | 'failed'): void =>
      setPlayback(current => (current === playback ? { status } : current));
    speech.speakText(playback.utterance).then(
      () => finishPlayback('idle'),
      () => finishPlayback('failed'),
    );
    return () => {
      speech.stopSpeaking().catch((error: unknown) => logError('stopSpeaking failed', error));
    };
  }, [playback, speech, logError]);

  useEffect(() => navigation.addListener('blur', () => setPlayback(IDLE_PLAYBACK)), [navigation]);
  useAppStateChange(() => setPlayback(IDLE_PLAYBACK));

  function togglePlayback(): void {
    setPlayback(isSpeaking ? IDLE_PLAYBACK : { status: 'speaking', utterance: getUtterance() });
  }

  return (
    <>
      <RoundButton
        icon={isSpeaking ? SquareIcon : Volume2Icon}
        label={t(isSpeaking ? 'reference.readAloud.stop' : 'reference.readAloud.start')}
        activeAccent={isSpeaking ? 'blue' : undefined}
        onPress={togglePlayback}
      />
      {playback.status === 'failed' && (
        <Dialog
          title={t('reference.readAloud.failedTitle')}
          onClose={() => setPlayback(IDLE_PLAYBACK)}
        >
          <AppText>{t('reference.readAloud.failedMessage')}</AppText>
        </Dialog>
      )}
    </>
  );
}
