import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { getToneColor, type Tone } from '../consts/tones';
import { textStyles, type TextVariant } from '../consts/typography';
import { usePalette } from '../hooks/usePalette';

type Props = TextProps & { variant?: TextVariant; tone?: Tone; centered?: boolean };

export function AppText({
  variant = 'body',
  tone = 'default',
  centered,
  style,
  ...textProps
}: Props): ReactElement {
  const color = getToneColor(usePalette(), tone);
  return (
    <Text
      style={[styles.text, textStyles[variant], { color }, centered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  text: { flexShrink: 1 },
});
