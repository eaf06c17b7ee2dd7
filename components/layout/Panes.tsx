import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollBody } from './ScrollBody';
import { useLayout } from '../../hooks/useLayout';

type Props = {
  left: ReactNode;
  right: ReactNode;
  /** An ActionBar. With two panes it sits under the right one, and the left keeps its height. */
  footer?: ReactNode;
};

/** Puts up to two scrolling bodies side by side. */
export function PaneRow({ left, right, footer }: Props): ReactElement {
  const hasBothPanes = Boolean(left) && Boolean(right);
  return (
    <>
      <View style={styles.row}>
        {left}
        {right && (
          <View style={styles.pane}>
            {right}
            {hasBothPanes && footer}
          </View>
        )}
      </View>
      {!hasBothPanes && footer}
    </>
  );
}

/** Two panes that scroll separately on a wide window, and `left` above `right` otherwise. */
export function Panes({ left, right, footer }: Props): ReactElement {
  const { isTwoPane } = useLayout();
  return (
    <PaneRow
      left={
        <ScrollBody pane={isTwoPane ? 'left' : undefined}>
          {left}
          {!isTwoPane && right}
        </ScrollBody>
      }
      right={isTwoPane && <ScrollBody pane="right">{right}</ScrollBody>}
      footer={footer}
    />
  );
}

const styles = StyleSheet.create({ pane: { flex: 1 }, row: { flex: 1, flexDirection: 'row' } });
