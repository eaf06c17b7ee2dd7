import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanStatus } from './PlanStatus';
import { ActionBar } from '../../components/layout/ActionBar';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { ManageSubscriptionButton } from '../shared/billing/ManageSubscriptionButton';

/** The body and action bar of the Paywall for a learner who owns Lifetime. */
export function LifetimePlan(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { billing } = useServices();
  // The cached entitlement holds only the highest tier, so the store is queried for Monthly.
  const [hasMonthlyPlan, setHasMonthlyPlan] = useState(false);

  useEffect(() => {
    void billing.getEntitlement().then(result => {
      setHasMonthlyPlan(result.status === 'answered' && result.answer.monthly === 'owned');
    });
  }, [billing]);

  return (
    <>
      <ScrollBody centered>
        <PlanStatus plan="lifetime" />
        {hasMonthlyPlan && (
          <>
            <Notice accent="blue" message={t('paywall.cancelMonthlyNote')} />
            <ManageSubscriptionButton />
          </>
        )}
      </ScrollBody>
      <ActionBar>
        <PillButton title={t('common.done')} onPress={navigation.goBack} />
      </ActionBar>
    </>
  );
}
