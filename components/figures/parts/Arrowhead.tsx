import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Point } from './geometry';

type ArrowheadProps = Point & { angle: number; color: string; scale?: number };

/** A triangle centered on (`x`, `y`) that points `angle` degrees clockwise from the x axis. */
export function Arrowhead({ x, y, angle, color, scale = 1 }: ArrowheadProps): ReactElement {
  return (
    <Path
      d="M3.5 0L-3 3.5V-3.5Z"
      transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`}
      fill={color}
      stroke={color}
      strokeLinejoin="round"
    />
  );
}
