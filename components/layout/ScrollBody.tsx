import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet } from 'react-native';

import { spacing } from '../../consts/layout';
import { useBodyPadding } from '../../hooks/useBodyPadding';

type Props = {
  ref?: Ref<ScrollViewInstance>;
  /** Centers short content vertically. */
  centered?: boolean;
  /** Set when the body is one half of a PaneRow. */
  pane?: 'left' | 'right';
  /** Takes a body that is off screen out of the keyboard's focus order. */
  isHidden?: boolean;
  children: ReactNode;
};

export function ScrollBody({ ref, centered, pane, isHidden, children }: Props): ReactElement {
  const padding = useBodyPadding(pane);
  return (
    <ScrollView
      ref={ref}
      tabIndex={isHidden ? -1 : 0}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.content, padding, centered && styles.centered]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
  content: { gap: spacing.lg },
  scrollView: { flex: 1 },
});
