import type { ReactElement } from 'react';

import { Canvas } from './parts/Canvas';
import { CondensingUnit } from './parts/CondensingUnit';
import { Hose } from './parts/Hose';
import { Label } from './parts/Label';
import { RecoveryCylinder } from './parts/RecoveryCylinder';
import { RecoveryMachine } from './parts/RecoveryMachine';
import { Box } from './parts/Shape';
import { StepLabel } from './parts/StepLabel';
import { usePalette } from '../../hooks/usePalette';

export function VaporRecoveryFigure(): ReactElement {
  const { outline } = usePalette();

  return (
    <Canvas height={250}>
      <Hose
        points="82,202 106,202 106,144 106,84 120,84"
        accent="blue"
        arrowIndexes={[1]}
        isVapor
      />
      <Hose points="212,84 244,84 244,112 260,112" accent="red" arrowIndexes={[0]} />
      <Box x={78} y={197} width={11} height={10} radius={2} fill={outline} />
      <CondensingUnit x={4} y={156} />
      <Box x={98} y={112} width={16} height={34} radius={8} fill={outline} />
      <RecoveryMachine x={166} y={84} inletSide="left" />
      <RecoveryCylinder x={280} y={112} />

      <Label x={42} y={238} title="Appliance" />
      <Label x={121} y={133} anchor="start" text="Filter-drier" />
      <StepLabel
        x={1}
        y={52}
        step={1}
        accent="blue"
        title="Vapor leaves"
        text={'through the\nlow-side port'}
      />
      <StepLabel x={62} y={16} step={2} accent="green" title="Recovery machine condenses it" />
      <StepLabel x={218} y={52} step={3} accent="red" title="Liquid enters" text="the cylinder" />
      <Label x={318} y={238} anchor="end" title="Cylinder on a scale" />
    </Canvas>
  );
}
