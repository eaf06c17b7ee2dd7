import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import type { Point } from './geometry';
import type { AccentName } from '../../../consts/palette';
import { usePalette } from '../../../hooks/usePalette';

type PanelProps = Point & { width: number; height: number; accent: AccentName };

/** A tinted background region. */
export function Panel({ accent, ...bounds }: PanelProps): ReactElement {
  const { accents } = usePalette();
  return <Rect {...bounds} rx={10} fill={accents[accent].tint} />;
}
