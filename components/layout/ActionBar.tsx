import { type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../consts/layout';
import { useBodyPadding } from '../../hooks/useBodyPadding';
import { ContentWidthContext } from '../../hooks/useGutters';
import { useLayout } from '../../hooks/useLayout';
import { usePalette } from '../../hooks/usePalette';
import { ButtonRow } from '../ButtonRow';
import { Row } from '../Stack';

type Props = {
  /** The outcome of an action, shown above the buttons. */
  notice?: ReactNode;
  /** A round button before the pills. */
  leading?: ReactNode;
  children: ReactNode;
};

/** The bar of buttons at the bottom of a screen, or of its right pane. */
export function ActionBar({ notice, leading, children }: Props): ReactElement {
  const { card, page, border } = usePalette();
  const { isTwoPane, isShortWindow } = useLayout();
  const isInPane = useContext(ContentWidthContext) === 'panes' && isTwoPane;
  const bodyPadding = useBodyPadding(isInPane ? 'right' : undefined);
  const paddingTop = isShortWindow ? spacing.sm : spacing.md;
  const frameStyle = {
    backgroundColor: isInPane ? page : card,
    borderTopColor: isInPane ? page : border,
    gap: paddingTop,
    paddingTop,
    paddingBottom: Math.max(paddingTop, bodyPadding.paddingBottom - spacing.md),
    // The body above pads for the bottom inset too. Overlapping it cancels that second copy.
    marginTop: spacing.lg - bodyPadding.paddingBottom,
  };
  return (
    <View style={[styles.frame, bodyPadding, frameStyle]}>
      {notice}
      <Row gap="md">
        {leading}
        <View style={styles.buttons}>
          <ButtonRow>{children}</ButtonRow>
        </View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flex: 1 }, frame: { borderTopWidth: 1 } });
