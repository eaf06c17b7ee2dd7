import type { ReactElement } from 'react';
import { Circle, Rect } from 'react-native-svg';

import { Arrow } from './parts/Arrow';
import { Canvas } from './parts/Canvas';
import { Coil } from './parts/Coil';
import { CondensingUnit } from './parts/CondensingUnit';
import { Fan } from './parts/Fan';
import { Label } from './parts/Label';
import { Particles } from './parts/Particles';
import { Box, Shape } from './parts/Shape';
import { StepLabel } from './parts/StepLabel';
import { Stroke } from './parts/Stroke';
import { usePalette } from '../../hooks/usePalette';

export function A2lMitigationFigure(): ReactElement {
  const { accents, card } = usePalette();

  return (
    <Canvas height={256}>
      <Shape d="M26 62V40H98V62Z" />
      <Box x={4} y={58} width={116} height={174} radius={8} />
      {[42, 62, 82].map(x => (
        <Arrow key={x} points={`${x},50 ${x},12`} accent="green" />
      ))}
      <Particles points="24,16 52,28 73,18 100,24" accent="orange" />
      <Fan x={62} y={94} radius={27} accent="green" />
      <Coil x={62} y={152} accent="blue" />
      <Particles
        points="56,177 50,184 61,185 43,193 55,194 68,193 34,204 47,204 60,203 72,204 24,217 38,215 52,216 66,215"
        accent="orange"
      />
      <Box x={82} y={198} width={28} height={22} radius={5} fill={accents.orange.fill} />
      <Stroke d="M90 204v10M96 204v10M102 204v10" color={card} width={2} />
      <Label x={62} y={250} title="Indoor unit" />

      <Arrow points="112,209 160,209 160,168" accent="orange" isDashed />
      <StepLabel
        x={132}
        y={232}
        step={1}
        accent="orange"
        title="Sensor detects the leak"
        text="Acts by 25% of the LFL"
      />
      <Box x={132} y={124} width={56} height={38} radius={6} fill={accents.teal.tint} />
      <Label x={160} y={140} title={'Control\nboard'} accent="teal" />
      <Arrow points="160,122 160,94 97,94" accent="green" isDashed />
      <StepLabel
        x={132}
        y={24}
        step={2}
        accent="green"
        title="Indoor fan runs"
        text="Moving air dilutes the leak"
      />

      <Arrow points="190,143 229,143" accent="red" isDashed />
      <CondensingUnit x={238} y={114} />
      <Circle cx={267} cy={144} r={12} fill={accents.red.fill} stroke={card} strokeWidth={2} />
      <Rect x={262.5} y={139.5} width={9} height={9} rx={1.5} fill={card} />
      <StepLabel x={188} y={86} step={3} accent="red" title="Compressor" text="may be stopped" />
      <Label x={276} y={195} title="Outdoor unit" />
    </Canvas>
  );
}
