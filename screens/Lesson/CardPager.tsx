import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DRAG_ACTIVATION_DISTANCE = 12;
/** On release, `velocityX` is extrapolated over this duration to select the target page. */
const FLING_SECONDS = 0.25;
const SETTLE_TIMING = { duration: 220 };

type Props = { pages: ReactElement[]; index: number; onIndexChange: (index: number) => void };

/** A pager driven by a pan gesture. `position` is in pages, so it is independent of the width. */
export function CardPager({ pages, index, onIndexChange }: Props): ReactElement {
  const pageWidth = useSharedValue(1);
  const position = useSharedValue(index);
  const pageCount = pages.length;

  useEffect(() => {
    position.set(withTiming(index, SETTLE_TIMING));
  }, [index, position]);

  const panGesture = usePanGesture({
    activeOffsetX: [-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE],
    failOffsetY: [-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      position.set(clamp(index - translationX / pageWidth.get(), 0, pageCount - 1));
    },
    onDeactivate: ({ translationX, velocityX }) => {
      'worklet';
      const pageDelta = Math.round((translationX + velocityX * FLING_SECONDS) / pageWidth.get());
      const nextIndex = clamp(index - clamp(pageDelta, -1, 1), 0, pageCount - 1);
      position.set(withTiming(nextIndex, SETTLE_TIMING));
      if (nextIndex !== index) scheduleOnRN(onIndexChange, nextIndex);
    },
  });

  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(-100 * position.get()) / pageCount}%` }],
  }));

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View
        style={styles.viewport}
        onLayout={({ nativeEvent }) => pageWidth.set(nativeEvent.layout.width)}
      >
        <Animated.View style={[styles.track, { width: `${pageCount * 100}%` }, trackStyle]}>
          {pages.map((page, pageIndex) => (
            <View key={pageIndex} aria-hidden={pageIndex !== index} style={styles.page}>
              {Math.abs(pageIndex - index) <= 1 && page}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  track: { flex: 1, flexDirection: 'row' },
  viewport: { flex: 1, overflow: 'hidden' },
});
