import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getToneColor, type Tone } from '../consts/tones';
import { usePalette } from '../hooks/usePalette';

const STROKE_WIDTH = 1.9;

type Props = { icon: LucideIcon; tone?: Tone; size?: number; filled?: boolean };

/** A decorative icon. The control or text beside it carries the meaning. */
export function Icon({ icon: Glyph, tone = 'default', size = 20, filled }: Props): ReactElement {
  const color = getToneColor(usePalette(), tone);
  return (
    <View aria-hidden>
      <Glyph color={color} fill={filled ? color : 'none'} size={size} strokeWidth={STROKE_WIDTH} />
    </View>
  );
}
