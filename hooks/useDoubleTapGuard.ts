import { useId, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** The maximum time and distance between the two touch starts of a double tap. */
export const DOUBLE_TAP_TIMEOUT_MS = 350;
export const DOUBLE_TAP_DISTANCE = 24;

type Tap = { controlId: string; timestamp: number; pageX: number; pageY: number };
type PressHandlers = { onPressIn: (event: GestureResponderEvent) => void; onPress: () => void };

let lastAcceptedTap: Tap | null = null;

/** Records `tap` and returns true, unless it continues a double tap from another control. */
function acceptTap(tap: Tap): boolean {
  const previous = lastAcceptedTap;
  const isRejected =
    previous !== null &&
    previous.controlId !== tap.controlId &&
    Math.abs(tap.timestamp - previous.timestamp) < DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(tap.pageX - previous.pageX, tap.pageY - previous.pageY) < DOUBLE_TAP_DISTANCE;
  if (!isRejected) lastAcceptedTap = tap;
  return !isRejected;
}

/**
 * Returns Pressable handlers that ignore the second tap of a double tap when the first tap has put
 * this control under the finger. Repeated taps on one control, such as a calculator key, all count.
 * A button whose `title` changes counts as another control.
 */
export function useDoubleTapGuard(onPress: (() => void) | undefined, title = ''): PressHandlers {
  const controlId = useId() + title;
  const tapRef = useRef<Tap>(null);
  return {
    onPressIn: ({ nativeEvent: { timestamp, pageX, pageY } }) => {
      tapRef.current = { controlId, timestamp, pageX, pageY };
    },
    onPress: () => {
      // An accessibility action calls onPress without onPressIn.
      const isAccepted = tapRef.current === null || acceptTap(tapRef.current);
      tapRef.current = null;
      if (isAccepted) onPress?.();
    },
  };
}
