import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '../../components/LinkButton';
import { useServices } from '../../hooks/useServices';

export function ManageSubscriptionButton(): ReactElement | null {
  const { t } = useTranslation();
  const url = useServices().billing.getManageSubscriptionUrl();
  return url === null ? null : <LinkButton title={t('paywall.manageSubscription')} url={url} />;
}
