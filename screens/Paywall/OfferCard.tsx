import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SelectionMark } from '../../components/SelectionMark';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { radii, spacing } from '../../consts/layout';
import { usePalette } from '../../hooks/usePalette';
import type { Offer } from '../../services/billing/BillingService';

type Props = { offer: Offer; isSelected: boolean; onSelect: () => void };

export function OfferCard({ offer: { plan, price }, isSelected, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { accents, card, outline } = usePalette();
  const colors = isSelected
    ? { backgroundColor: accents.green.tint, borderColor: accents.green.fill }
    : { backgroundColor: card, borderColor: outline };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.offer, colors]}
    >
      <SelectionMark shape="radio" selected={isSelected} />
      <View style={styles.text}>
        <Row spread wrap>
          <AppText variant="heading">{t(`paywall.tier.${plan}`)}</AppText>
          <AppText variant="stem">{t(`paywall.price.${plan}`, { price })}</AppText>
        </Row>
        <AppText variant="caption" tone="secondary">
          {t(`paywall.planHint.${plan}`)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  offer: {
    alignItems: 'center',
    borderRadius: radii.card,
    borderWidth: 1.5,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
