import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { usePalette } from '../../hooks/usePalette';

type Props = { label: string; onClose: () => void; children: ReactNode };

/**
 * A scrim over the window, with `children` in the area that the keyboard leaves free. RNEUI's
 * Overlay is unsuitable: its Android keyboard behavior, `height`, oscillates after a rotation.
 */
export function ModalLayer({ label, onClose, children }: Props): ReactElement {
  const { scrim } = usePalette();
  const isMotionReduced = useReducedMotion();
  const scrimHandlers = useDoubleTapGuard(onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
          {...scrimHandlers}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          {children}
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, pointerEvents: 'box-none' } });
