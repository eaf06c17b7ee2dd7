import BadgeCheckIcon from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '../../components/StateMessage';
import type { Plan } from '../../domain/types/storeAnswer';

export function PlanStatus({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon={BadgeCheckIcon}
      accent="green"
      title={t(plan === 'lifetime' ? 'paywall.ownsLifetime' : 'paywall.ownsMonthly')}
      message={t(`paywall.tierHint.${plan}`)}
    />
  );
}
