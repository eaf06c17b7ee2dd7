import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '../consts/layout';

type Props = { gap?: keyof typeof spacing; style?: StyleProp<ViewStyle>; children: ReactNode };

/** A column with even gaps. */
export function Stack({
  gap = 'md',
  centered,
  style,
  children,
}: Props & { centered?: boolean }): ReactElement {
  return (
    <View style={[{ gap: spacing[gap] }, centered && styles.centered, style]}>{children}</View>
  );
}

type RowProps = Props & { spread?: boolean; wrap?: boolean };

/** A vertically centered row. `spread` justifies it with `space-between`. */
export function Row({ gap = 'sm', spread, wrap, style, children }: RowProps): ReactElement {
  return (
    <View
      style={[
        styles.row,
        { columnGap: spacing[gap] },
        spread && styles.spread,
        wrap && styles.wrap,
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  row: { alignItems: 'center', flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
