import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import { parsePoints } from './geometry';
import type { AccentName } from '../../../consts/palette';
import { usePalette } from '../../../hooks/usePalette';

type ParticlesProps = { points: string; accent: AccentName };

/** One dot at each of `points`, representing a gas. */
export function Particles({ points, accent }: ParticlesProps): ReactElement {
  const { accents } = usePalette();

  return (
    <G>
      {parsePoints(points).map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={2} fill={accents[accent].text} />
      ))}
    </G>
  );
}
