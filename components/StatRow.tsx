import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { spacing } from '../consts/layout';
import type { Tone } from '../consts/tones';
import { useLayout } from '../hooks/useLayout';

export type Stat = { label: string; value: string; tone?: Tone };

/** A card of big numbers, side by side. */
export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  const { hasLargeText } = useLayout();
  return (
    <Card style={!hasLargeText && styles.row}>
      {stats.map(({ label, value, tone }) => (
        <View key={label} accessible style={!hasLargeText && styles.cell}>
          <AppText variant="number" tone={tone} centered>
            {value}
          </AppText>
          <AppText variant="caption" tone="secondary" centered>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  row: { flexDirection: 'row', gap: spacing.xs },
});
