import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Benefits } from './Benefits';
import { OfferCard } from './OfferCard';
import { PlanStatus } from './PlanStatus';
import { PlanTerms } from './PlanTerms';
import { useOffers } from './useOffers';
import { Card } from '../../components/Card';
import { ActionBar } from '../../components/layout/ActionBar';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { Spinner } from '../../components/Spinner';
import { Stack } from '../../components/Stack';
import { TitledSection } from '../../components/TitledSection';
import type { Tier } from '../../domain/types/entitlement';
import type { Plan } from '../../domain/types/storeAnswer';
import { useLayout } from '../../hooks/useLayout';
import { ManageSubscriptionButton } from '../shared/billing/ManageSubscriptionButton';
import { StoreRequestNotice } from '../shared/billing/StoreRequestNotice';
import { useStoreRequest } from '../shared/billing/useStoreRequest';

/** The body and action bar of the Paywall for a learner who can still buy a plan. */
export function PlanChooser({ activeTier }: { activeTier: Tier }): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { result, reloadOffers } = useOffers();
  const { request, waitingKind, requestPurchase, requestRestore } = useStoreRequest();
  const [selectedPlan, setSelectedPlan] = useState<Plan>('monthly');

  const offers =
    result?.status === 'loaded' ? result.offers.filter(({ plan }) => plan !== activeTier) : [];
  const selectedOffer = offers.find(offer => offer.plan === selectedPlan) ?? offers[0];
  const monthlyOffer = offers.find(offer => offer.plan === 'monthly');
  const failureReason = result?.status === 'failed' ? result.reason : 'unavailable';
  const isSubscriber = activeTier === 'monthly';

  const overview = isSubscriber ? (
    <Card>
      <PlanStatus plan="monthly" />
      <ManageSubscriptionButton />
    </Card>
  ) : (
    <Benefits />
  );
  const offerList = (
    <>
      {!result && <Spinner label={t('paywall.loadingPrices')} />}
      {selectedOffer && (
        <View role="radiogroup" aria-label={t('paywall.plan')}>
          <Stack gap="sm">
            {offers.map(offer => (
              <OfferCard
                key={offer.plan}
                offer={offer}
                isSelected={offer === selectedOffer}
                onSelect={() => setSelectedPlan(offer.plan)}
              />
            ))}
          </Stack>
        </View>
      )}
      {result && !selectedOffer && (
        <Notice
          isAlert
          accent="orange"
          title={t('paywall.pricesFailed')}
          message={t(`paywall.failure.${failureReason}`)}
        />
      )}
    </>
  );

  return (
    <>
      <ScrollBody>
        {/* The price must be in view with the button that charges it. */}
        {!isCompact && overview}
        {isSubscriber ? (
          <TitledSection title={t('paywall.switchToLifetime')}>
            {offerList}
            <Notice accent="blue" message={t('paywall.cancelMonthlyNote')} />
          </TitledSection>
        ) : (
          offerList
        )}
        {isCompact && overview}
        <PlanTerms monthlyOffer={monthlyOffer} hasFreeTierNote={!isSubscriber} />
      </ScrollBody>
      <ActionBar notice={<StoreRequestNotice request={request} />}>
        <PillButton
          variant="secondary"
          title={t('paywall.restore')}
          loading={waitingKind === 'restore'}
          disabled={waitingKind === 'purchase'}
          onPress={requestRestore}
        />
        {selectedOffer ? (
          <PillButton
            title={t(`paywall.buy.${selectedOffer.plan}`)}
            loading={waitingKind === 'purchase'}
            disabled={waitingKind === 'restore'}
            onPress={() => requestPurchase(selectedOffer.productId)}
          />
        ) : (
          <PillButton
            title={t(result ? 'common.retry' : 'common.loading')}
            disabled={!result}
            onPress={reloadOffers}
          />
        )}
      </ActionBar>
    </>
  );
}
