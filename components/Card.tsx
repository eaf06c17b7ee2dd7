import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Touchable } from './Touchable';
import { radii, spacing } from '../consts/layout';
import { usePalette } from '../hooks/usePalette';

type Props = {
  /** Makes the whole card one button. */
  onPress?: () => void;
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Card({ onPress, label, style, children }: Props): ReactElement {
  const palette = usePalette();
  const cardStyle = [
    styles.card,
    { backgroundColor: palette.card, borderColor: palette.border },
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={label} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, gap: spacing.md, padding: spacing.lg },
});
