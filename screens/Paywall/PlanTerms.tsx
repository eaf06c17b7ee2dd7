import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { PillLink } from '../../components/PillLink';
import { Row, Stack } from '../../components/Stack';
import { FREE_QUESTION_COUNT } from '../../domain/access';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Offer } from '../../services/billing/BillingService';

type Props = { monthlyOffer: Offer | undefined; hasFreeTierNote: boolean };

/** The renewal terms of `monthlyOffer`, the free-tier note and the links to the legal documents. */
export function PlanTerms({ monthlyOffer, hasFreeTierNote }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Stack gap="sm">
      {monthlyOffer && (
        <AppText variant="caption" tone="secondary">
          {t('paywall.renewalTerms', { price: monthlyOffer.price })}
        </AppText>
      )}
      {hasFreeTierNote && (
        <AppText variant="caption" tone="secondary">
          {t('paywall.freeNote', { total: FREE_QUESTION_COUNT })}
        </AppText>
      )}
      <Row wrap>
        {(['terms', 'privacy'] as const).map(document => (
          <PillLink
            key={document}
            accent="blue"
            text={t(`legal.${document}.title`)}
            onPress={() => navigation.navigate('Legal', { document })}
          />
        ))}
      </Row>
    </Stack>
  );
}
