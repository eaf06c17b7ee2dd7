import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LifetimePlan } from './LifetimePlan';
import { PlanChooser } from './PlanChooser';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectActiveTier } from '../../store/selectors/access';

export function PaywallScreen({ route, navigation }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const activeTier = useAppSelector(selectActiveTier);
  // A plan can lapse while this screen is open.
  const [hasBeenFree, setHasBeenFree] = useState(false);
  if (activeTier === 'free' && !hasBeenFree) setHasBeenFree(true);
  const lesson = route.params?.lesson;
  const hasUnlocked = hasBeenFree && activeTier !== 'free';

  useFocusEffect(
    useCallback(() => {
      if (!hasUnlocked) return;
      if (lesson) navigation.replace('Lesson', lesson);
      else navigation.goBack();
    }, [hasUnlocked, lesson, navigation]),
  );

  // A subscriber who buys Lifetime stays here, to be told that Monthly needs cancelling.
  const displayedTier = hasUnlocked ? 'free' : activeTier;
  return (
    <Screen isColumn>
      <ScreenHeader
        title={t(displayedTier === 'free' ? 'common.unlockAll' : 'paywall.plan')}
        accent="green"
        onClose={navigation.goBack}
      />
      {displayedTier === 'lifetime' ? <LifetimePlan /> : <PlanChooser activeTier={displayedTier} />}
    </Screen>
  );
}
