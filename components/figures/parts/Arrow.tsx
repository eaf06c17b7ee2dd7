import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Arrowhead } from './Arrowhead';
import { buildRoundedPath, parseSegments } from './geometry';
import { Stroke } from './Stroke';
import type { AccentName } from '../../../consts/palette';
import { usePalette } from '../../../hooks/usePalette';

type ArrowProps = {
  points: string;
  accent?: AccentName;
  cornerRadius?: number;
  isDashed?: boolean;
};

/** A thin line through `points` with an arrowhead on the last one. */
export function Arrow({
  points,
  accent = 'gray',
  cornerRadius = 8,
  isDashed,
}: ArrowProps): ReactElement {
  const color = usePalette().accents[accent].text;
  const segments = parseSegments(points);
  const lastSegment = segments[segments.length - 1];

  return (
    <G>
      <Stroke d={buildRoundedPath(segments, cornerRadius)} color={color} isDashed={isDashed} />
      {lastSegment && <Arrowhead {...lastSegment.end} angle={lastSegment.angle} color={color} />}
    </G>
  );
}
