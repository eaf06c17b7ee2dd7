import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../consts/layout';
import type { AccentName } from '../../consts/palette';
import { CONSTRAINED_MAX_FONT_SCALE } from '../../consts/typography';
import { useGutters } from '../../hooks/useGutters';
import { useLayout } from '../../hooks/useLayout';
import { usePalette } from '../../hooks/usePalette';
import { AppText } from '../AppText';
import { RoundButton } from '../RoundButton';
import { Row } from '../Stack';

type Props = {
  title: string;
  accent: AccentName;
  /** With neither `onBack` nor `onClose` the header is a tab root's, with a large left title. */
  onBack?: () => void;
  onClose?: () => void;
  actions?: ReactNode;
  /** Tabs or progress: under the title, or beside it in a short window. */
  children?: ReactNode;
};

export function ScreenHeader({
  title,
  accent,
  onBack,
  onClose,
  actions,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const gutters = useGutters();
  const { top } = useSafeAreaInsets();
  const { isShortWindow } = useLayout();
  const isTabRoot = !onBack && !onClose;
  const isInline = isShortWindow && Boolean(children);
  const frameStyle = {
    backgroundColor: palette.card,
    borderBottomColor: palette.accents[accent].fill,
    paddingTop: top,
  };

  return (
    <View style={[styles.header, gutters, frameStyle]}>
      <Row style={styles.titleRow}>
        {!isTabRoot && (
          <View style={!isInline && styles.side}>
            <View style={styles.exit}>
              {onBack && (
                <RoundButton
                  plain
                  icon={ChevronLeftIcon}
                  label={t('common.back')}
                  onPress={onBack}
                />
              )}
              {onClose && (
                <RoundButton plain icon={XIcon} label={t('common.close')} onPress={onClose} />
              )}
            </View>
          </View>
        )}
        <AppText
          role="heading"
          variant={isTabRoot ? 'largeTitle' : 'reading'}
          centered={!isTabRoot}
          maxFontSizeMultiplier={CONSTRAINED_MAX_FONT_SCALE}
          style={!isTabRoot && !isInline && (actions ? styles.titleBesideActions : styles.title)}
        >
          {title}
        </AppText>
        {isInline && <View style={styles.inlineContent}>{children}</View>}
        <Row
          style={[
            !isInline && (isTabRoot ? styles.rootSide : styles.side),
            Boolean(actions) && styles.actions,
          ]}
        >
          {actions}
        </Row>
      </Row>
      {!isInline && children && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexShrink: 0, justifyContent: 'flex-end' },
  content: { paddingBottom: spacing.md },
  exit: { marginLeft: -10 },
  header: { borderBottomWidth: 2 },
  inlineContent: { flex: 1, marginHorizontal: spacing.md, minWidth: '35%' },
  rootSide: { flexGrow: 1 },
  // Equal sides center the title. They shrink before the title wraps.
  side: { flexBasis: 88, flexGrow: 1, flexShrink: 1, minWidth: 30 },
  // The widths leave room for the buttons in a window 320 wide.
  title: { flexShrink: 0, maxWidth: '73%' },
  titleBesideActions: { flexShrink: 0, maxWidth: '53%' },
  titleRow: { minHeight: 56 },
});
