import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../hooks/useServices';
import { LinkButton } from '../LinkButton';

export function ManageSubscriptionButton(): ReactElement | null {
  const { t } = useTranslation();
  const url = useServices().billing.getManageSubscriptionUrl();
  return url === null ? null : <LinkButton title={t('paywall.manageSubscription')} url={url} />;
}
