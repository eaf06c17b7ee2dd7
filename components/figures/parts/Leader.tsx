import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import { parseSegments } from './geometry';
import { Stroke } from './Stroke';
import { usePalette } from '../../../hooks/usePalette';

type LeaderProps = { points: string };

/** A callout line from a label to a dot on the part that it names, the last of `points`. */
export function Leader({ points }: LeaderProps): ReactElement {
  const palette = usePalette();
  const target = parseSegments(points).pop()?.end;

  return (
    <G>
      <Stroke d={`M${points}`} color={palette.text} width={0.75} />
      {target && (
        <Circle cx={target.x} cy={target.y} r={2.5} fill={palette.text} stroke={palette.card} />
      )}
    </G>
  );
}
