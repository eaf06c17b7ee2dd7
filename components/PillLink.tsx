import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StatusPill } from './StatusPill';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE } from '../consts/layout';

export const PILL_LINK_HEIGHT = 36;
const LINK_HIT_SLOP = (MIN_TOUCH_SIZE - PILL_LINK_HEIGHT) / 2;

type Props = ComponentProps<typeof StatusPill> & { label?: string; onPress: () => void };

/** A pressable StatusPill whose touch target is MIN_TOUCH_SIZE high. */
export function PillLink({ label, onPress, ...pillProps }: Props): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} hitSlop={LINK_HIT_SLOP} style={styles.link}>
      <StatusPill {...pillProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, minHeight: PILL_LINK_HEIGHT },
});
