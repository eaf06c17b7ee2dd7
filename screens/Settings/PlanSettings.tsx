import BadgeCheckIcon from 'lucide-react-native/icons/badge-check';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { TitledSection } from '../../components/TitledSection';
import { LOCKED_STYLE } from '../../consts/areas';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectActiveTier } from '../../store/selectors/access';
import { ManageSubscriptionButton } from '../shared/billing/ManageSubscriptionButton';
import { StoreRequestNotice } from '../shared/billing/StoreRequestNotice';
import { useStoreRequest } from '../shared/billing/useStoreRequest';

export function PlanSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const activeTier = useAppSelector(selectActiveTier);
  const cachedTier = useAppSelector(state => state.entitlement.tier);
  const { request, waitingKind, requestRestore } = useStoreRequest();
  const isFree = activeTier === 'free';

  return (
    <TitledSection title={t('paywall.plan')}>
      <RowGroup>
        <ListRow
          leading={isFree ? LOCKED_STYLE : { icon: BadgeCheckIcon, accent: 'green' }}
          title={t(`paywall.tier.${activeTier}`)}
          subtitle={t(
            `paywall.tierHint.${isFree && cachedTier === 'monthly' ? 'lapsed' : activeTier}`,
          )}
          onPress={() => navigation.navigate('Paywall')}
        />
        <ListRow
          leading={{ icon: RotateCcwIcon, accent: 'blue' }}
          title={t('paywall.restorePurchases')}
          subtitle={waitingKind ? t('paywall.restoring') : undefined}
          disabled={waitingKind !== null}
          onPress={requestRestore}
        />
      </RowGroup>
      <StoreRequestNotice request={request} />
      {cachedTier === 'monthly' && <ManageSubscriptionButton />}
    </TitledSection>
  );
}
