import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

const CANVAS_WIDTH = 320;

type CanvasProps = { height: number; children: ReactNode };

/** A drawing area of 320 by `height` units, scaled to the width of its parent. */
export function Canvas({ height, children }: CanvasProps): ReactElement {
  return (
    <View aria-hidden style={[styles.canvas, { aspectRatio: CANVAS_WIDTH / height }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_WIDTH} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { width: '100%' },
});
