import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Arrow } from './parts/Arrow';
import { Canvas } from './parts/Canvas';
import { Hose } from './parts/Hose';
import { Label } from './parts/Label';
import { RecoveryCylinder } from './parts/RecoveryCylinder';
import { RecoveryMachine } from './parts/RecoveryMachine';
import { Box, Disc } from './parts/Shape';
import { StepLabel } from './parts/StepLabel';
import { Stroke } from './parts/Stroke';
import { usePalette } from '../../hooks/usePalette';

export function PushPullRecoveryFigure(): ReactElement {
  const { accents, card, outline } = usePalette();

  return (
    <Canvas height={260}>
      <Hose points="288,130 310,130 310,76 206,76" accent="blue" arrowIndexes={[2]} isVapor />
      <Hose points="114,76 36,76 36,126" accent="red" arrowIndexes={[0]} isVapor />
      <Hose points="72,218 216,218 216,130 248,130" accent="blue" arrowIndexes={[0, 1]} />
      <RecoveryMachine x={160} y={76} inletSide="right" />
      <RecoveryCylinder x={268} y={130} />

      <Box x={31} y={118} width={10} height={12} radius={2} fill={outline} />
      <Box x={60} y={213} width={16} height={10} radius={2} fill={outline} />
      <Stroke d="M18 236h8M46 236h8" width={4} />
      <Rect x={6} y={128} width={60} height={106} rx={14} fill={card} />
      <Path
        d="M6 172V220a14 14 0 0 0 14 14H52a14 14 0 0 0 14 -14V172Z"
        fill={accents.blue.text}
        fillOpacity={0.3}
      />
      <Stroke d="M6 172H66" color={accents.blue.text} />
      <Box x={6} y={128} width={60} height={106} radius={14} fill="none" />
      {[22, 36, 50].map(x => (
        <Arrow key={x} points={`${x},142 ${x},163`} accent="red" />
      ))}
      <Disc x={106} y={218} radius={9} fill={outline} />
      <Disc x={106} y={218} radius={5} fill={accents.blue.tint} strokeWidth={1} />

      <Label x={160} y={13} title="Recovery machine" />
      <StepLabel x={216} y={44} step={1} accent="blue" title="Pull vapor" text="from cylinder" />
      <StepLabel x={2} y={44} step={2} accent="red" title="Push vapor" text="into appliance" />
      <StepLabel
        x={84}
        y={156}
        step={3}
        accent="blue"
        title="Liquid flows"
        text={'straight to the\nliquid valve'}
      />
      <Label x={36} y={255} title="Appliance" />
      <Label x={110} y={242} text="Sight glass" />
      <Label x={318} y={255} anchor="end" title="Cylinder on a scale" />
    </Canvas>
  );
}
