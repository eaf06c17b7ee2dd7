import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { radii } from '../consts/layout';
import type { AccentName } from '../consts/palette';
import { usePalette } from '../hooks/usePalette';

type Props = {
  /** From 0 to 1. */
  fraction: number;
  /** Where the fill starts, for a bar that shows a range. */
  startFraction?: number;
  accent: AccentName;
  /** Draws a threshold mark at this fraction. */
  markFraction?: number;
};

/** Decorative: the text beside a bar always states its value. */
export function ProgressBar({
  fraction,
  startFraction = 0,
  accent,
  markFraction,
}: Props): ReactElement {
  const palette = usePalette();
  const fillStyle: ViewStyle = {
    left: `${startFraction * 100}%`,
    width: `${(Math.min(1, fraction) - startFraction) * 100}%`,
    backgroundColor: palette.accents[accent].fill,
  };
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: palette.muted }]}>
      <View style={[styles.bar, fillStyle]} />
      {markFraction !== undefined && (
        <View
          style={[styles.mark, { left: `${markFraction * 100}%`, backgroundColor: palette.text }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.pill, height: 8 },
  mark: { borderRadius: 1, height: 14, position: 'absolute', top: -3, width: 2 },
});
