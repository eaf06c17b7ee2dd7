import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Arrowhead } from './Arrowhead';
import { buildRoundedPath, parseSegments } from './geometry';
import { Stroke } from './Stroke';
import type { AccentName } from '../../../consts/palette';
import { usePalette } from '../../../hooks/usePalette';

const CORNER_RADIUS = 9;

type HoseProps = {
  /** The route, in the direction of flow. */
  points: string;
  accent: AccentName;
  /** Indexes of the segments that have a flow arrow at their midpoint. */
  arrowIndexes?: number[];
  /** Draws the line hollow. Liquid lines are solid. */
  isVapor?: boolean;
};

/** A refrigerant hose or pipe. */
export function Hose({ points, accent, arrowIndexes = [], isVapor }: HoseProps): ReactElement {
  const { accents, card } = usePalette();
  const color = accents[accent].fill;
  const segments = parseSegments(points);
  const pathData = buildRoundedPath(segments, CORNER_RADIUS);
  const arrowSegments = segments.filter((_, index) => arrowIndexes.includes(index));

  return (
    <G>
      <Stroke d={pathData} color={color} width={isVapor ? 6 : 5} />
      {isVapor && <Stroke d={pathData} color={card} width={2} />}
      {arrowSegments.map(({ start, end, angle }, index) => (
        <Arrowhead
          key={index}
          x={(start.x + end.x) / 2}
          y={(start.y + end.y) / 2}
          angle={angle}
          color={color}
          scale={1.8}
        />
      ))}
    </G>
  );
}
