import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';

type Props = Omit<PressableProps, 'style' | 'onPress' | 'onPressIn'> & {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
};

/** A button-role surface that dims while it is pressed. */
export function Touchable({ style, onPress, ...pressableProps }: Props): ReactElement {
  const pressHandlers = useDoubleTapGuard(onPress);
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressHandlers}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
