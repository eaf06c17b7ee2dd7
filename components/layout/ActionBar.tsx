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

/** The bar of buttons at the bottom of a screen. With two panes it sits under the right one. */
export function ActionBar({ notice, leading, children }: Props): ReactElement {
  const { card } = usePalette();
  const { isTwoPane, isShort } = useLayout();
  const isColumn = useContext(ContentWidthContext) === 'column';
  const bodyPadding = useBodyPadding();
  const paddingTop = isShort ? spacing.sm : spacing.md;
  const paddingBottom = Math.max(paddingTop, bodyPadding.paddingBottom - spacing.md);
  // The body above pads for the bottom inset too. Overlapping it cancels that second copy.
  const marginTop = spacing.lg - bodyPadding.paddingBottom;
  const frameStyle = {
    backgroundColor: card,
    gap: paddingTop,
    marginTop,
    paddingTop,
    paddingBottom,
  };
  return (
    <View style={[bodyPadding, frameStyle]}>
      {notice}
      <Row gap="md" style={isTwoPane && !isColumn && styles.rightPane}>
        {leading}
        <View style={styles.buttons}>
          <ButtonRow>{children}</ButtonRow>
        </View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flex: 1 },
  rightPane: { alignSelf: 'flex-end', paddingLeft: spacing.sm, width: '50%' },
});
