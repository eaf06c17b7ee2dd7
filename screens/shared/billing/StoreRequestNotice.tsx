import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoreRequest } from './useStoreRequest';
import { Notice } from '../../../components/Notice';

export function StoreRequestNotice({
  request,
}: {
  request: StoreRequest | null;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!request) return null;

  const { kind, result } = request;
  switch (result.status) {
    case 'waiting':
    case 'purchased':
      return null;
    case 'restored':
      return <Notice isAlert accent="green" icon={CircleCheckIcon} title={t('paywall.restored')} />;
    case 'overdue':
    case 'alreadyRunning':
      return <Notice isAlert accent="blue" message={t(`paywall.overdue.${kind}`)} />;
    case 'pending':
      return (
        <Notice
          isAlert
          accent="blue"
          title={t('paywall.pending.title')}
          message={t('paywall.pending.message')}
        />
      );
    case 'cancelled':
      return <Notice isAlert accent="blue" message={t(`paywall.cancelled.${kind}`)} />;
    case 'noneFound':
      return (
        <Notice
          isAlert
          accent="orange"
          title={t('paywall.noneFound')}
          message={t('paywall.noneFoundHint')}
        />
      );
    case 'failed':
      return (
        <Notice
          isAlert
          accent="red"
          title={t(kind === 'restore' ? 'paywall.noneFound' : 'paywall.purchaseFailed')}
          message={t(`paywall.failure.${result.reason}`)}
        />
      );
  }
}
