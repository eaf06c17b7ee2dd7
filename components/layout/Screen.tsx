import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContentWidthContext } from '../../hooks/useGutters';
import { usePalette } from '../../hooks/usePalette';

type Props = {
  /** Keeps the screen to one centered column on wide windows. */
  isColumn?: boolean;
  children: ReactNode;
};

export function Screen({ isColumn, children }: Props): ReactElement {
  const { page } = usePalette();
  return (
    <ContentWidthContext value={isColumn ? 'column' : 'panes'}>
      <View style={[styles.screen, { backgroundColor: page }]}>{children}</View>
    </ContentWidthContext>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
