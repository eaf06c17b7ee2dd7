import FlameIcon from 'lucide-react-native/icons/flame';
import SettingsIcon from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { DailyMeters } from './DailyMeters';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { PillLink } from '../../components/PillLink';
import { RoundButton } from '../../components/RoundButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLayout } from '../../hooks/useLayout';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentStreak } from '../../store/selectors/activity';

/** In a narrower window the word "days" would wrap the title. */
const STREAK_UNIT_MIN_WIDTH = 360;

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hasLargeText } = useLayout();
  const isNarrow = useWindowDimensions().width < STREAK_UNIT_MIN_WIDTH;
  const streak = useAppSelector(selectCurrentStreak);

  const actions = (
    <>
      <PillLink
        icon={FlameIcon}
        accent={streak > 0 ? 'orange' : 'gray'}
        text={hasLargeText || isNarrow ? String(streak) : t('common.dayCount', { count: streak })}
        label={t('home.streak', { count: streak })}
        onPress={() => navigation.navigate('Tabs', { screen: 'Progress' })}
      />
      <RoundButton
        icon={SettingsIcon}
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  return (
    <ScreenHeader title={t('common.appName')} accent="green" actions={actions}>
      {!hasLargeText && <DailyMeters />}
    </ScreenHeader>
  );
}
