import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Dial } from './Dial';
import type { Point } from './geometry';
import { Label } from './Label';
import { Box, Disc } from './Shape';
import { Stroke } from './Stroke';
import { usePalette } from '../../../hooks/usePalette';

type RecoveryMachineProps = Point & { inletSide: 'left' | 'right' };

/** A recovery machine with its ports at (`x` ± 46, `y`). It spans `y` - 54 to `y` + 20. */
export function RecoveryMachine({ x, y, inletSide }: RecoveryMachineProps): ReactElement {
  const { accents, card, outline } = usePalette();
  const inletX = inletSide === 'left' ? -22 : 22;

  return (
    <G transform={`translate(${x} ${y})`}>
      <Stroke d="M-20 -43v-4q0 -6 6 -6h28q6 0 6 6v4M-30 18h10M20 18h10" width={4} />
      <Box x={-47} y={-5} width={94} height={10} radius={2} fill={outline} />
      <Box x={-40} y={-43} width={80} height={59} radius={9} fill={accents.green.tint} />
      <Dial x={inletX} y={-24} radius={12} accent="blue" needleAngle={220} />
      <Dial x={-inletX} y={-24} radius={12} accent="red" needleAngle={310} />
      <Disc x={0} y={-6} radius={6} fill={card} />
      <Stroke d="M0 -6v-5" />
      <Label x={inletX} y={5} title="In" />
      <Label x={-inletX} y={5} title="Out" />
    </G>
  );
}
