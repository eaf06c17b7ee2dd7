import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '../consts/layout';
import { usePalette } from '../hooks/usePalette';

export function Spinner({ label }: { label: string }): ReactElement {
  const { primary } = usePalette();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.spinner}>
      <ActivityIndicator aria-hidden size="large" color={primary} />
    </View>
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.xxl } });
