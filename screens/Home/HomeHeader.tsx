import FlameIcon from 'lucide-react-native/icons/flame';
import SettingsIcon from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DailyMeters } from './DailyMeters';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { RoundButton } from '../../components/RoundButton';
import { PillLink } from '../../components/StatusPill';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLayout } from '../../hooks/useLayout';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentStreak } from '../../store/selectors/activity';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hasLargeText } = useLayout();
  const streak = useAppSelector(selectCurrentStreak);

  const actions = (
    <>
      <PillLink
        icon={FlameIcon}
        accent={streak > 0 ? 'orange' : 'gray'}
        text={hasLargeText ? String(streak) : t('common.dayCount', { count: streak })}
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
