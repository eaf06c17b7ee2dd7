import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Circle, G, Path, Svg } from 'react-native-svg';

import { AppText } from './AppText';
import type { AccentName } from '../consts/palette';
import { READY_SCORE } from '../domain/readiness';
import { usePalette } from '../hooks/usePalette';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const VIEW_WIDTH = 100;
const VIEW_HEIGHT = 78;
const CENTER = 50;
const ARC_RADIUS = 39;
const BAND_RADIUS = 48;
const SWEEP_RADIANS = (240 * Math.PI) / 180;
const ARC_LENGTH = ARC_RADIUS * SWEEP_RADIANS;
const TICK_VALUES = [0, 10, 20, 30, 40, 50, 60, 70, 80, 90, 100];
const SWEEP_DURATION_MS = 800;

function getPoint(value: number, radius: number): { x: number; y: number } {
  'worklet';
  const angle = (value / 100 - 0.5) * SWEEP_RADIANS;
  return { x: CENTER + radius * Math.sin(angle), y: CENTER - radius * Math.cos(angle) };
}

function formatPoint(value: number, radius: number): string {
  const { x, y } = getPoint(value, radius);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

const ARC_PATH = `M${formatPoint(0, ARC_RADIUS)} A${ARC_RADIUS} ${ARC_RADIUS} 0 1 1 ${formatPoint(100, ARC_RADIUS)}`;
const BAND_PATH = `M${formatPoint(READY_SCORE, BAND_RADIUS)} A${BAND_RADIUS} ${BAND_RADIUS} 0 0 1 ${formatPoint(100, BAND_RADIUS)}`;
const TICKS_PATH = TICK_VALUES.map(
  value => `M${formatPoint(value, 29)} L${formatPoint(value, 31.5)}`,
).join(' ');

type Props = {
  value: number;
  /** Shown in the dial in place of `value`. */
  text?: string;
  accent: AccentName;
  width: number;
};

/** The service gauge, from 0 to 100. Its parent states the value to screen readers. */
export function Gauge({ value, text, accent, width }: Props): ReactElement {
  const palette = usePalette();
  const { fill } = palette.accents[accent];
  const animatedValue = useSharedValue(0);

  useEffect(() => {
    animatedValue.set(
      withTiming(value, { duration: SWEEP_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [animatedValue, value]);

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - animatedValue.get() / 100),
  }));
  const knobProps = useAnimatedProps(() => {
    const { x, y } = getPoint(animatedValue.get(), ARC_RADIUS);
    return { cx: x, cy: y };
  });

  const scale = width / VIEW_WIDTH;
  const numberStyle = { fontSize: 25 * scale, lineHeight: 36 * scale, top: 34 * scale };
  return (
    <View aria-hidden>
      <Svg width={width} height={VIEW_HEIGHT * scale} viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
        <G fill="none" strokeLinecap="round">
          <Path d={TICKS_PATH} stroke={palette.outline} strokeWidth={1} />
          <Path d={BAND_PATH} stroke={palette.primary} strokeWidth={2.2} />
          <Path d={ARC_PATH} stroke={palette.muted} strokeWidth={8} />
          <AnimatedPath
            d={ARC_PATH}
            stroke={fill}
            strokeWidth={8}
            strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
            animatedProps={arcProps}
          />
        </G>
        <AnimatedCircle
          r={3.4}
          fill={palette.card}
          stroke={fill}
          strokeWidth={2}
          animatedProps={knobProps}
        />
      </Svg>
      <AppText
        variant="number"
        centered
        allowFontScaling={false}
        style={[styles.number, numberStyle]}
      >
        {text ?? value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ number: { left: 0, position: 'absolute', right: 0 } });
