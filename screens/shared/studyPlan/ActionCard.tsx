import ArrowRightIcon from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconDisc } from '../../../components/IconDisc';
import type { AreaStyle } from '../../../consts/areas';
import { radii, spacing } from '../../../consts/layout';
import { useLayout } from '../../../hooks/useLayout';
import { usePalette } from '../../../hooks/usePalette';

export type ActionDescription = {
  leading: AreaStyle;
  title: string;
  subtitle: string;
  onPress: () => void;
};

/** A screen's primary action, as a pressable card. */
export function ActionCard({ leading, title, subtitle, onPress }: ActionDescription): ReactElement {
  const { primary } = usePalette();
  const { hasLargeText } = useLayout();
  return (
    <Card onPress={onPress} style={styles.card}>
      {!hasLargeText && <IconDisc {...leading} />}
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" tone="secondary">
          {subtitle}
        </AppText>
      </View>
      <View style={[styles.arrow, { backgroundColor: primary }]}>
        <Icon icon={ArrowRightIcon} tone="onPrimary" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  arrow: { borderRadius: radii.pill, padding: 10 },
  card: { alignItems: 'center', flexDirection: 'row', padding: spacing.md },
  text: { flex: 1 },
});
