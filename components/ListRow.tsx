import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { type PressableProps, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { Touchable } from './Touchable';
import type { AreaStyle } from '../consts/areas';
import { MIN_TOUCH_SIZE, spacing } from '../consts/layout';
import type { Tone } from '../consts/tones';

type Props = Pick<PressableProps, 'role' | 'aria-checked' | 'disabled'> & {
  title: string;
  subtitle?: string;
  tone?: Tone;
  leading?: AreaStyle;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Shown under the text. */
  children?: ReactNode;
};

export function ListRow({
  title,
  subtitle,
  tone,
  leading,
  trailing,
  onPress,
  children,
  ...pressableProps
}: Props): ReactElement {
  const content = (
    <>
      {leading && <IconDisc {...leading} size={38} />}
      <View style={styles.text}>
        <AppText tone={tone}>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" tone="secondary">
            {subtitle}
          </AppText>
        )}
        {children && <View style={styles.detail}>{children}</View>}
      </View>
      {trailing ?? (onPress && <Icon icon={ChevronRightIcon} tone="secondary" size={18} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row} {...pressableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  detail: { marginTop: 6 },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
