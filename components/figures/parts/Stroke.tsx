import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { usePalette } from '../../../hooks/usePalette';

type StrokeProps = { d: string; color?: string; width?: number; isDashed?: boolean };

/** An unfilled path with round caps and joins. `color` defaults to the outline color of `Shape`. */
export function Stroke({ d, color, width = 1.5, isDashed = false }: StrokeProps): ReactElement {
  const palette = usePalette();

  return (
    <Path
      d={d}
      fill="none"
      stroke={color ?? palette.secondaryText}
      strokeWidth={width}
      strokeDasharray={isDashed ? [3, 5] : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
