import { Divider } from '@rneui/themed';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { spacing } from '../consts/layout';

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider width={1} />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ group: { gap: 0, paddingVertical: spacing.xs } });
