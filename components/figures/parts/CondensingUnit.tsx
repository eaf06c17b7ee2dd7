import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Fan } from './Fan';
import type { Point } from './geometry';
import { Box } from './Shape';
import { Stroke } from './Stroke';

/** An outdoor unit of 76 by 64 with its top left corner at (`x`, `y`). */
export function CondensingUnit({ x, y }: Point): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Stroke d="M10 62h10M56 62h10" width={4} />
      <Box x={0} y={0} width={76} height={60} radius={6} />
      <Fan x={29} y={30} radius={22} />
      <Stroke d="M58 0V60M63 10h8M63 16h8M63 22h8" />
    </G>
  );
}
