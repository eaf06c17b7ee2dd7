import type { ReactElement } from 'react';
import { Circle, Path, Rect, type PathProps } from 'react-native-svg';

import type { Point } from './geometry';
import { usePalette } from '../../../hooks/usePalette';

type PaintProps = { fill?: string; strokeWidth?: number };
type ShapeProps = PaintProps & { d: string };
type BoxProps = PaintProps & Point & { width: number; height: number; radius?: number };
type DiscProps = PaintProps & Point & { radius: number };
type Paint = Pick<PathProps, 'fill' | 'stroke' | 'strokeWidth' | 'strokeLinejoin'>;

function usePaint({ fill, strokeWidth = 1.5 }: PaintProps): Paint {
  const palette = usePalette();
  return {
    fill: fill ?? palette.accents.gray.tint,
    stroke: palette.secondaryText,
    strokeWidth,
    strokeLinejoin: 'round',
  };
}

/** A closed path with the fill and outline that all equipment shares. */
export function Shape({ d, ...paintProps }: ShapeProps): ReactElement {
  const paint = usePaint(paintProps);
  return <Path d={d} {...paint} />;
}

/** A rounded rectangle painted like `Shape`. */
export function Box({ x, y, width, height, radius = 3, ...paintProps }: BoxProps): ReactElement {
  const paint = usePaint(paintProps);
  return <Rect x={x} y={y} width={width} height={height} rx={radius} {...paint} />;
}

/** A circle painted like `Shape`. */
export function Disc({ x, y, radius, ...paintProps }: DiscProps): ReactElement {
  const paint = usePaint(paintProps);
  return <Circle cx={x} cy={y} r={radius} {...paint} />;
}
