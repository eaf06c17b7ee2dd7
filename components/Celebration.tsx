import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { AccentName } from '../consts/palette';
import { usePalette } from '../hooks/usePalette';

const DURATION_MS = 1100;
const PARTICLE_COUNT = 14;
const PARTICLE_DISTANCE = 72;
const PARTICLE_ACCENTS: AccentName[] = [
  'green',
  'yellow',
  'blue',
  'rose',
  'orange',
  'purple',
  'teal',
];

type ParticleProps = { index: number; arcDegrees: number; progress: SharedValue<number> };

function Particle({ index, arcDegrees, progress }: ParticleProps): ReactElement {
  const { fill } =
    usePalette().accents[PARTICLE_ACCENTS[index % PARTICLE_ACCENTS.length] ?? 'green'];
  const distance = PARTICLE_DISTANCE * (index % 2 === 0 ? 1 : 0.75);
  const angleDegrees = arcDegrees * ((index + 0.5) / PARTICLE_COUNT - 0.5);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 4,
    transform: [{ rotate: `${angleDegrees}deg` }, { translateY: -distance * progress.get() }],
  }));
  return (
    <Animated.View
      testID="celebration-particle"
      style={[styles.particle, { backgroundColor: fill }, animatedStyle]}
    />
  );
}

type Props = {
  /** The angle that the particles spread over, centered on the upward direction. */
  arcDegrees?: number;
  children: ReactNode;
};

/** Emits particles from behind `children` on mount. Reduce Motion skips the animation. */
export function Celebration({ arcDegrees = 360, children }: Props): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return (
    <View style={styles.container}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} arcDegrees={arcDegrees} progress={progress} />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  particle: { borderRadius: 3, height: 11, position: 'absolute', width: 5 },
});
