import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { buildSequence, type Point } from './geometry';
import { Disc } from './Shape';
import type { AccentName } from '../../../consts/palette';
import { usePalette } from '../../../hooks/usePalette';

/** One blade of a fan whose radius is `BLADE_PATH_RADIUS`. */
const BLADE_PATH = 'M0 0C-8 -6 -7 -16 1 -16C9 -16 7 -7 0 0Z';
const BLADE_PATH_RADIUS = 20;

type FanProps = Point & { radius: number; accent?: AccentName };

export function Fan({ x, y, radius, accent = 'gray' }: FanProps): ReactElement {
  const { accents, card } = usePalette();

  return (
    <G transform={`translate(${x} ${y})`}>
      <Disc x={0} y={0} radius={radius} fill={card} />
      {buildSequence(20, 90, 4).map(angle => (
        <Path
          key={angle}
          d={BLADE_PATH}
          transform={`rotate(${angle}) scale(${radius / BLADE_PATH_RADIUS})`}
          fill={accents[accent].fill}
        />
      ))}
      <Disc x={0} y={0} radius={radius / 7} fill={card} />
    </G>
  );
}
