import { hide as hideSplashScreen } from 'expo-splash-screen';
import CircleArrowUpIcon from 'lucide-react-native/icons/circle-arrow-up';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import WrenchIcon from 'lucide-react-native/icons/wrench';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../components/layout/ActionBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { PillButton } from '../../components/PillButton';
import { Spinner } from '../../components/Spinner';
import { StateMessage } from '../../components/StateMessage';
import type { AreaStyle } from '../../consts/areas';

const STATUS_STYLES = {
  slow: { icon: HourglassIcon, accent: 'green' },
  readFailed: { icon: TriangleAlertIcon, accent: 'orange' },
  newerVersion: { icon: CircleArrowUpIcon, accent: 'blue' },
  crashed: { icon: WrenchIcon, accent: 'orange' },
} satisfies Record<string, AreaStyle>;

type Props = { status: keyof typeof STATUS_STYLES; onRetry: () => void };

/** Replaces the navigators during a slow start-up, and after a start-up or render error. */
export function StatusScreen({ status, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <Screen isColumn>
      <ScreenHeader title={t('common.appName')} accent="green" />
      <ScrollBody centered>
        <StateMessage
          {...STATUS_STYLES[status]}
          title={t(`records.status.${status}.title`)}
          message={t(`records.status.${status}.message`)}
        >
          {status === 'slow' && <Spinner label={t('common.loading')} />}
        </StateMessage>
      </ScrollBody>
      {status !== 'slow' && (
        <ActionBar>
          <PillButton title={t('common.retry')} onPress={onRetry} />
        </ActionBar>
      )}
    </Screen>
  );
}
