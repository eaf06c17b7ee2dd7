import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import type { Point } from './geometry';
import { Box, Shape } from './Shape';
import { Stroke } from './Stroke';
import { usePalette } from '../../../hooks/usePalette';

/** A hermetic compressor whose shell of 40 by 44 is centered on (`x`, `y`). */
export function Compressor({ x, y }: Point): ReactElement {
  const { outline } = usePalette();

  return (
    <G transform={`translate(${x} ${y})`}>
      <Shape d="M-20 18V-6Q-20 -22 0 -22Q20 -22 20 -6V18Z" fill={outline} />
      <Stroke d="M-22 -5H22" />
      <Box x={-7} y={1} width={14} height={10} radius={2} />
      <Box x={-24} y={17} width={48} height={5} radius={2} />
    </G>
  );
}
