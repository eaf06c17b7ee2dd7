import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Gauge } from '../../components/Gauge';
import { ActionBar } from '../../components/layout/ActionBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { PillButton } from '../../components/PillButton';
import { CONSTRAINED_MAX_FONT_SCALE } from '../../consts/typography';
import { useLayout } from '../../hooks/useLayout';
import { useAppDispatch } from '../../store/hooks';
import { settingsChanged } from '../../store/slices/settingsSlice';
import { completeOnboarding } from '../../store/thunks/settings';
import { DailyGoalPicker } from '../shared/settings/DailyGoalPicker';
import { LanguagePicker } from '../shared/settings/LanguagePicker';
import { TargetPicker } from '../shared/settings/TargetPicker';

const BRAND_GAUGE = { value: 90, text: '608', accent: 'green', width: 60 } as const;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isShortWindow } = useLayout();
  return (
    <Screen isColumn>
      <ScreenHeader title={t('common.appName')} accent="green" actions={<Gauge {...BRAND_GAUGE} />}>
        {!isShortWindow && (
          <AppText tone="secondary" maxFontSizeMultiplier={CONSTRAINED_MAX_FONT_SCALE}>
            {t('settings.onboarding.tagline')}
          </AppText>
        )}
      </ScreenHeader>
      <ScrollBody>
        <LanguagePicker />
        <TargetPicker />
        <DailyGoalPicker onChange={dailyGoal => dispatch(settingsChanged({ dailyGoal }))} />
      </ScrollBody>
      <ActionBar>
        <PillButton
          title={t('settings.onboarding.start')}
          onPress={() => dispatch(completeOnboarding())}
        />
      </ActionBar>
    </Screen>
  );
}
