import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Canvas } from './parts/Canvas';
import { Dial } from './parts/Dial';
import { buildArcPath } from './parts/geometry';
import { Hose } from './parts/Hose';
import { Label } from './parts/Label';
import { Leader } from './parts/Leader';
import { Box } from './parts/Shape';
import { Stroke } from './parts/Stroke';
import { usePalette } from '../../hooks/usePalette';

const LOW_GAUGE_CENTER = { x: 104, y: 78 };

export function GaugeManifoldFigure(): ReactElement {
  const { accents, outline, text } = usePalette();

  return (
    <Canvas height={256}>
      <Label x={98} y={14} title="Compound gauge" text="Pressure and vacuum" accent="blue" />
      <Label x={222} y={14} title="High-side gauge" text="Pressure only" accent="red" />

      <Hose points="104,170 104,194 48,194 48,214" accent="blue" />
      <Hose points="160,170 160,214" accent="yellow" />
      <Hose points="216,170 216,194 272,194 272,214" accent="red" />
      {[48, 160, 272].map(x => (
        <Box key={x} x={x - 6} y={208} width={12} height={12} fill={outline} />
      ))}
      <Box x={97} y={112} width={14} height={62} fill={outline} />
      <Box x={153} y={150} width={14} height={24} fill={outline} />
      <Box x={209} y={112} width={14} height={62} fill={outline} />
      <Box x={78} y={128} width={164} height={36} radius={8} />

      <Stroke d="M64 146H120M200 146H256" width={3} />
      <Stroke d="M104 116V172M104 146H118" color={accents.blue.fill} width={6} />
      <Stroke d="M216 116V172M216 146H202" color={accents.red.fill} width={6} />
      <Stroke d="M128 146H192M160 146V172" color={accents.yellow.fill} width={6} />
      <Path d="M118 137l11 4v10l-11 4ZM202 137l-11 4v10l11 4Z" fill={text} />
      <Rect x={52} y={127} width={16} height={38} rx={6} fill={accents.blue.fill} />
      <Rect x={252} y={127} width={16} height={38} rx={6} fill={accents.red.fill} />
      <Label x={45} y={143} anchor="end" title="Valve" text="closed" />
      <Label x={275} y={143} anchor="start" title="Valve" text="closed" />

      <Dial {...LOW_GAUGE_CENTER} radius={41} accent="blue" needleAngle={258} />
      <Stroke
        d={buildArcPath(LOW_GAUGE_CENTER, 28, 146, 174)}
        color={accents.green.fill}
        width={7}
      />
      <Label x={50} y={86} anchor="end" title="Vacuum" text="in. Hg" accent="green" />
      <Leader points="54,88 78,88" />
      <Dial x={216} y={78} radius={41} accent="red" needleAngle={306} />
      <Label x={104} y={102} text="psig" />
      <Label x={216} y={102} text="psig" />

      <Label x={48} y={236} title="Blue hose" text="Low side" accent="blue" />
      <Label x={160} y={236} title="Yellow hose" text="Pump or cylinder" accent="yellow" />
      <Label x={272} y={236} title="Red hose" text="High side" accent="red" />
    </Canvas>
  );
}
