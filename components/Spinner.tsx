import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing } from '../consts/layout';
import { usePalette } from '../hooks/usePalette';

export function Spinner({ label }: { label: string }): ReactElement {
  const { primary } = usePalette();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label}
      size="large"
      color={primary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.xxl } });
