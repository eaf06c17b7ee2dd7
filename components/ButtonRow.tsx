import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Stack } from './Stack';
import { useLayout } from '../hooks/useLayout';

/** Buttons of equal width, stacked when the text is large. The primary one comes last. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const { hasLargeText, isShortWindow } = useLayout();
  if (hasLargeText && !isShortWindow) return <Stack gap="sm">{children}</Stack>;
  return (
    <Row gap="md">
      {Children.map(children, button => button && <View style={styles.cell}>{button}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 } });
