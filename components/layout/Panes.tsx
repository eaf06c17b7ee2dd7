import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollBody } from './ScrollBody';
import { useLayout } from '../../hooks/useLayout';

export function PaneRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

/** Two panes that scroll separately on a wide window, and `left` above `right` otherwise. */
export function Panes({ left, right }: { left: ReactNode; right: ReactNode }): ReactElement {
  const { isTwoPane } = useLayout();
  return (
    <PaneRow>
      <ScrollBody pane={isTwoPane ? 'left' : undefined}>
        {left}
        {!isTwoPane && right}
      </ScrollBody>
      {isTwoPane && <ScrollBody pane="right">{right}</ScrollBody>}
    </PaneRow>
  );
}

const styles = StyleSheet.create({ row: { flex: 1, flexDirection: 'row' } });
