import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { buildSequence, type Point } from './geometry';
import { Box } from './Shape';
import { Stroke } from './Stroke';
import type { AccentName } from '../../../consts/palette';
import { usePalette } from '../../../hooks/usePalette';

const FIN_PATH = buildSequence(-12, 6, 5)
  .map(y => `M-42 ${y}H42`)
  .join('');
const RETURN_BENDS = 'V-7a6 6 0 0 1 12 0V7a6 6 0 0 0 12 0';
const TUBE_PATH = `M-48 0H-36q6 0 6 -6${RETURN_BENDS.repeat(2)}V-7a6 6 0 0 1 12 0V-6q0 6 6 6H48`;

type CoilProps = Point & { accent: AccentName };

/** A finned coil of 92 by 40 centered on (`x`, `y`), with connections at `x` ± 48. */
export function Coil({ x, y, accent }: CoilProps): ReactElement {
  const { accents, card, outline } = usePalette();

  return (
    <G transform={`translate(${x} ${y})`}>
      <Box x={-46} y={-20} width={92} height={40} radius={6} fill={card} />
      <Stroke d={FIN_PATH} color={outline} width={1} />
      <Stroke d={TUBE_PATH} color={accents[accent].fill} width={4} />
    </G>
  );
}
