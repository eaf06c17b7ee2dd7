import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE, radii } from '../consts/layout';
import type { AccentName } from '../consts/palette';
import { usePalette } from '../hooks/usePalette';

const SIZE = 40;

type Props = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Set while a toggle is on: the button takes this accent and a filled icon. */
  activeAccent?: AccentName;
  /** Omits the background. */
  plain?: boolean;
};

export function RoundButton({ icon, label, onPress, activeAccent, plain }: Props): ReactElement {
  const palette = usePalette();
  const backgroundColor = activeAccent ? palette.accents[activeAccent].tint : palette.muted;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      hitSlop={(MIN_TOUCH_SIZE - SIZE) / 2}
      style={[styles.button, !plain && { backgroundColor }]}
    >
      <Icon
        icon={icon}
        tone={activeAccent}
        filled={activeAccent !== undefined}
        size={plain ? 24 : 20}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.pill,
    height: SIZE,
    justifyContent: 'center',
    width: SIZE,
  },
});
