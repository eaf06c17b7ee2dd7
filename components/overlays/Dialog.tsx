import XIcon from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ScrollViewInstance, StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalLayer } from './ModalLayer';
import { DIALOG_MAX_WIDTH, radii, spacing } from '../../consts/layout';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useLayout } from '../../hooks/useLayout';
import { usePalette } from '../../hooks/usePalette';
import { AppText } from '../AppText';
import type { ScrollViewRef } from '../layout/ScrollTarget';
import { RoundButton } from '../RoundButton';
import { Row } from '../Stack';

const FIELD_LABEL_HEIGHT = 24;

type Props = {
  title: string;
  /** On a phone, docks the dialog to the bottom edge, within reach of the thumb. */
  isSheet?: boolean;
  onClose: () => void;
  /** Buttons, which stay visible while the content scrolls. */
  footer?: ReactNode;
  /** Receives the content's scroll view, for a ScrollTarget in `children`. */
  contentRef?: ScrollViewRef;
  children: ReactNode;
};

function scrollToFocusedField(scrollView: ScrollViewInstance | null): void {
  const contentView = scrollView?.getInnerViewRef();
  if (!scrollView || !contentView) return;
  TextInput.State.currentlyFocusedInput()?.measureLayout(contentView, (_, fieldTop) =>
    scrollView.scrollTo({ y: fieldTop - FIELD_LABEL_HEIGHT, animated: false }),
  );
}

function DialogPanel({
  title,
  isSheet,
  onClose,
  footer,
  contentRef,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { card } = usePalette();
  const insets = useSafeAreaInsets();
  const { isShortWindow, isLargeWindow } = useLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const defaultRef = useRef<ScrollViewInstance>(null);
  const scrollViewRef = contentRef ?? defaultRef;

  useEffect(() => {
    if (isKeyboardVisible) scrollToFocusedField(scrollViewRef.current);
  }, [isKeyboardVisible, isShortWindow, scrollViewRef]);

  const isDocked = isSheet && !isLargeWindow;
  // Above a landscape keyboard, only the field and the footer fit.
  const hasHeader = !(isShortWindow && isKeyboardVisible);
  const bottomInset = isKeyboardVisible ? 0 : insets.bottom;
  const panelStyle = isDocked
    ? { ...styles.sheet, marginTop: insets.top + spacing.md, paddingBottom: bottomInset }
    : {
        ...styles.dialog,
        marginTop: insets.top + spacing.sm,
        marginBottom: bottomInset + spacing.sm,
      };

  return (
    <View style={[styles.container, isDocked && styles.dockedContainer]}>
      <View
        // A flattened view is not the native parent of its children, so it gets no escape gesture.
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.panel, { backgroundColor: card }, panelStyle]}
      >
        {hasHeader && (
          <Row spread style={styles.header}>
            <AppText role="heading" variant="stem">
              {title}
            </AppText>
            <RoundButton icon={XIcon} label={t('common.close')} onPress={onClose} />
          </Row>
        )}
        <ScrollView
          ref={scrollViewRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.content}>{footer}</View>}
      </View>
    </View>
  );
}

/** A modal dialog, open while it is mounted. The scrim and Android's back button close it. */
export function Dialog(props: Props): ReactElement {
  return (
    <ModalLayer label={props.title} onClose={props.onClose}>
      <DialogPanel {...props} />
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
  content: {
    gap: spacing.md,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  dialog: { width: '92%' },
  dockedContainer: { justifyContent: 'flex-end' },
  header: { paddingBottom: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  panel: { borderRadius: radii.dialog, flexShrink: 1, maxWidth: DIALOG_MAX_WIDTH },
  scrollView: { flexGrow: 0 },
  sheet: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, width: '100%' },
});
