import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { spacing } from '../../consts/layout';
import { type Countdown, getRemainingMs } from '../../domain/countdown';
import { LIGHTNING_DURATION_MS } from '../../domain/lightning';
import { useServices } from '../../hooks/useServices';
import type { Clock } from '../../services/Services';

const TICK_INTERVAL_MS = 200;
const WARNING_SECONDS = 10;

function getRemainingSeconds(countdown: Countdown, clock: Clock): number {
  return Math.ceil(getRemainingMs(countdown, clock.getMonotonicMs()) / 1000);
}

/** Holds the ticking state itself, so that a tick renders nothing else. */
export function LightningTimer({ countdown }: { countdown: Countdown }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [seconds, setSeconds] = useState(() => getRemainingSeconds(countdown, clock));

  useEffect(() => {
    const interval = setInterval(
      () => setSeconds(getRemainingSeconds(countdown, clock)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [clock, countdown]);

  const accent = seconds <= WARNING_SECONDS ? 'red' : 'yellow';
  return (
    <View
      accessible
      role="timer"
      aria-label={t('lightning.secondsLeft', { count: seconds })}
      style={styles.timer}
    >
      <View style={styles.bar}>
        <ProgressBar fraction={(seconds * 1000) / LIGHTNING_DURATION_MS} accent={accent} />
      </View>
      <AppText variant="number" tone={accent} style={styles.seconds}>
        {t('lightning.seconds', { seconds })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
  seconds: { minWidth: 44, textAlign: 'right' },
  timer: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
});
