import { Overlay } from '@rneui/themed';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../consts/layout';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../AppText';
import { RoundButton } from '../RoundButton';
import { Row } from '../Stack';

type Props = {
  title: string;
  /** On a phone, docks the dialog to the bottom edge, within reach of the thumb. */
  isSheet?: boolean;
  onClose: () => void;
  /** Buttons, which stay visible while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A modal dialog, open while it is mounted. The scrim and Android's back button close it. */
export function Dialog({ title, isSheet, onClose, footer, children }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const { height } = useWindowDimensions();
  const { isSpacious } = useLayout();
  const frameStyle =
    isSheet && !isSpacious
      ? {
          ...styles.sheet,
          maxHeight: height - insets.top - spacing.md,
          paddingBottom: insets.bottom,
        }
      : {
          ...styles.dialog,
          marginTop: insets.top + spacing.sm,
          marginBottom: insets.bottom + spacing.sm,
        };

  return (
    <Overlay
      isVisible
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onBackdropPress={onClose}
      overlayStyle={frameStyle}
    >
      <Row spread style={styles.header}>
        <AppText role="heading" variant="stem">
          {title}
        </AppText>
        <RoundButton icon={XIcon} label={t('common.close')} onPress={onClose} />
      </Row>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.content}>{footer}</View>}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  dialog: { width: '92%' },
  header: { paddingBottom: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  scrollView: { flexGrow: 0 },
  sheet: {
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    marginTop: 'auto',
    width: '100%',
  },
});
