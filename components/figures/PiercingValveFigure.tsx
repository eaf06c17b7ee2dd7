import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { Arrow } from './parts/Arrow';
import { Canvas } from './parts/Canvas';
import { Label } from './parts/Label';
import { Leader } from './parts/Leader';
import { Panel } from './parts/Panel';
import { Box, Shape } from './parts/Shape';
import { Stroke } from './parts/Stroke';
import { usePalette } from '../../hooks/usePalette';

export function PiercingValveFigure(): ReactElement {
  const { accents, outline, text } = usePalette();

  return (
    <Canvas height={252}>
      <Shape d="M104 134V112H132V52H176V76H212V100H176V112H204V134Z" />
      <Shape d="M104 166H204V180q0 8 -8 8H112q-8 0 -8 -8Z" />
      <Stroke d="M194 73v3M200 73v3M206 73v3M194 100v3M200 100v3M206 100v3" />
      {[116, 192].map(x => (
        <G key={x}>
          <Box x={x - 3} y={110} width={6} height={72} radius={1} fill={outline} strokeWidth={1} />
          <Box x={x - 7} y={107} width={14} height={6} radius={2} fill={outline} />
        </G>
      ))}

      <Rect x={4} y={136} width={312} height={28} fill={accents.blue.tint} />
      <Path d="M144 138V82H213V94H164V138Z" fill={accents.blue.tint} />
      <Stroke d="M144 132V82H212M212 94H164V132" width={1} />
      <Stroke d="M4 136H143l3 4M162 140l3 -4H316M4 164H316" color={accents.orange.fill} width={4} />
      <Path d="M133 126h11v8h-11ZM164 126h11v8h-11Z" fill={text} />
      <Shape d="M150 30V126L154 146L158 126V30Z" fill={accents.gray.fill} />
      <Stroke d="M147 60l14 -2M147 66l14 -2M147 72l14 -2" />
      <Rect x={130} y={20} width={48} height={13} rx={6} fill={accents.blue.fill} />
      <Arrow points="40,150 92,150" accent="blue" />
      <Arrow points="268,150 216,150" accent="blue" />
      <Arrow points="170,88 228,88" accent="blue" />

      <Label
        x={196}
        y={23}
        anchor="start"
        title="Stem"
        text={'Turn in to pierce,\nback out to open'}
      />
      <Label x={238} y={86} anchor="start" title="Service port" text="To the gauge" />
      <Label x={78} y={60} anchor="end" title="Needle" />
      <Leader points="83,56 108,56 154,102" />
      <Label x={78} y={94} anchor="end" title="Seal" />
      <Leader points="83,90 118,90 138,128" />
      <Label x={78} y={182} anchor="end" title="Clamp" />
      <Leader points="83,178 107,178" />
      <Label x={268} y={188} title={'Copper or\naluminum tube'} />
      <Leader points="268,176 268,164" />

      <Panel x={0} y={220} width={320} height={32} accent="orange" />
      <Label
        x={160}
        y={240}
        title="It leaks in time. Remove it when the job is done."
        accent="orange"
      />
    </Canvas>
  );
}
