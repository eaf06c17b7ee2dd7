import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';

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
      {/* Edge-to-edge Android does not resize the window. On iOS the scroll views inset themselves. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'android'}
        style={[styles.screen, { backgroundColor: page }]}
      >
        {children}
      </KeyboardAvoidingView>
    </ContentWidthContext>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
