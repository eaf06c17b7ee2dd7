import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE, radii } from '../consts/layout';
import type { AccentName } from '../consts/palette';
import { usePalette } from '../hooks/usePalette';

type Props = { text: string; accent: AccentName; icon?: LucideIcon };

export function StatusPill({ text, accent, icon }: Props): ReactElement {
  const { tint } = usePalette().accents[accent];
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      {icon && <Icon icon={icon} tone={accent} size={14} />}
      <AppText variant="smallStrong" tone={accent}>
        {text}
      </AppText>
    </View>
  );
}

/** A pressable StatusPill, inside a full-height touch target. */
export function PillLink({
  label,
  onPress,
  ...pillProps
}: Props & { label?: string; onPress: () => void }): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} hitSlop={LINK_HIT_SLOP} style={styles.link}>
      <StatusPill {...pillProps} />
    </Touchable>
  );
}

const LINK_HEIGHT = 36;
const LINK_HIT_SLOP = (MIN_TOUCH_SIZE - LINK_HEIGHT) / 2;

const styles = StyleSheet.create({
  link: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, minHeight: LINK_HEIGHT },
  pill: {
    alignItems: 'center',
    borderRadius: radii.card,
    flexDirection: 'row',
    flexShrink: 1,
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
});
