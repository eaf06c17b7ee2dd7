import { Button } from '@rneui/themed';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { getToneColor, type Tone } from '../consts/tones';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';
import { usePalette } from '../hooks/usePalette';

type Variant = 'primary' | 'secondary' | 'destructive';

export type ButtonAction = { title: string; onPress: () => void };

type Props = ButtonAction & {
  variant?: Variant;
  icon?: LucideIcon;
  disabled?: boolean;
  loading?: boolean;
};

const TONES: Record<Variant, Tone> = {
  primary: 'onPrimary',
  secondary: 'default',
  destructive: 'inverse',
};

export function PillButton({
  title,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  loading,
}: Props): ReactElement {
  const palette = usePalette();
  const pressHandlers = useDoubleTapGuard(onPress, title);
  const fills = {
    primary: palette.primary,
    secondary: palette.card,
    destructive: palette.accents.red.text,
  };
  const backgroundColor = fills[variant];
  const borderColor = variant === 'secondary' ? palette.outline : backgroundColor;
  const tone = disabled ? 'secondary' : TONES[variant];
  const color = getToneColor(palette, tone);
  return (
    <Button
      aria-label={title}
      title={title}
      icon={icon && <Icon icon={icon} tone={tone} size={18} />}
      {...pressHandlers}
      disabled={disabled}
      loading={loading}
      loadingProps={{ color, 'aria-label': title }}
      buttonStyle={{ backgroundColor, borderColor }}
      titleStyle={{ color }}
    />
  );
}
