import { useFocusEffect } from '@react-navigation/native';
import BadgeCheckIcon from 'lucide-react-native/icons/badge-check';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanChooser } from './PlanChooser';
import { ActionBar } from '../../components/layout/ActionBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { PillButton } from '../../components/PillButton';
import { StateMessage } from '../../components/StateMessage';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectActiveTier } from '../../store/selectors/access';
import { ManageSubscriptionButton } from '../shared/billing/ManageSubscriptionButton';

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
      <ScreenHeader title={t('common.unlockAll')} accent="green" onClose={navigation.goBack} />
      {displayedTier === 'lifetime' ? (
        <>
          <ScrollBody centered>
            <StateMessage
              icon={BadgeCheckIcon}
              accent="green"
              title={t('paywall.ownsLifetime')}
              message={t('paywall.cancelMonthlyNote')}
            />
            <ManageSubscriptionButton />
          </ScrollBody>
          <ActionBar>
            <PillButton title={t('common.done')} onPress={navigation.goBack} />
          </ActionBar>
        </>
      ) : (
        <PlanChooser activeTier={displayedTier} />
      )}
    </Screen>
  );
}
