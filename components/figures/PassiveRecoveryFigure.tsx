import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Canvas } from './parts/Canvas';
import { Compressor } from './parts/Compressor';
import { buildSequence } from './parts/geometry';
import { Hose } from './parts/Hose';
import { Label } from './parts/Label';
import { Leader } from './parts/Leader';
import { Box, Disc, Shape } from './parts/Shape';
import { Stroke } from './parts/Stroke';
import { usePalette } from '../../hooks/usePalette';

const CONDENSER_BENDS = 'H96a7 7 0 0 1 0 14H36a7 7 0 0 0 0 14';
const CONDENSER_PATH = `M26 196H22q-6 0 -6 -6V44q0 -6 6 -6${CONDENSER_BENDS.repeat(3)}H92q6 0 6 6V152`;
const CONDENSER_WIRE_PATH = buildSequence(38, 8, 8)
  .map(x => `M${x} 32V128`)
  .join('');

export function PassiveRecoveryFigure(): ReactElement {
  const { accents, card, outline } = usePalette();

  return (
    <Canvas height={260}>
      <Label x={4} y={13} anchor="start" title="Refrigerator, from behind" />
      <Box x={4} y={22} width={112} height={204} radius={8} />
      <Stroke d={CONDENSER_WIRE_PATH} color={accents.gray.fill} width={1} />
      <Stroke d={CONDENSER_PATH} color={accents.red.fill} width={3} />
      <Stroke d="M98 170v4q0 5 -5 5H82q-5 0 -5 -5V158" color={accents.red.fill} />
      <Stroke d="M46 146V180M64 204H108" color={accents.blue.fill} width={3} />
      <Box x={38} y={138} width={46} height={22} fill={card} strokeWidth={1} />
      <Stroke
        d="M46 162V147a4 4 0 0 1 8 0v4a3.75 4 0 0 0 7.5 0v-4a3.75 4 0 0 1 7.5 0v4q0 4 4 4t4 4"
        color={accents.blue.fill}
        width={3}
      />
      <Box x={93} y={151} width={10} height={20} radius={5} fill={outline} />
      <Compressor x={46} y={198} />

      <Hose points="104,138 216,138 216,168" accent="red" arrowIndexes={[0]} />
      <Hose points="104,204 216,204 216,174" accent="blue" arrowIndexes={[0]} />
      <Hose points="220,171 268,171 268,112" accent="yellow" arrowIndexes={[1]} />
      <Shape d="M210 158H222V165H230V177H222V184H210Z" fill={outline} />
      {[138, 204].map(y => (
        <G key={y}>
          <Box x={91} y={y - 7} width={14} height={14} fill={accents.yellow.fill} />
          <Disc x={98} y={y} radius={2.5} fill={card} strokeWidth={1} />
        </G>
      ))}
      <Label x={124} y={110} anchor="start" title="High side" text="access valve" accent="red" />
      <Label x={124} y={176} anchor="start" title="Low side" text="access valve" accent="blue" />

      <Box x={262} y={102} width={12} height={14} radius={2} fill={outline} />
      <Shape
        d="M220 22Q268 30 316 22Q310 66 316 110Q268 102 220 110Q226 66 220 22Z"
        fill={accents.teal.tint}
      />
      <Label x={268} y={56} title="Recovery bag" text={'Not under\npressure'} accent="teal" />
      <Label
        x={4}
        y={242}
        anchor="start"
        title="Failed compressor"
        text="Warm and tap it to free refrigerant from the oil"
      />
      <Leader points="32,229 32,205" />
    </Canvas>
  );
}
