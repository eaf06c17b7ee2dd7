import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { Arrow } from './parts/Arrow';
import { Canvas } from './parts/Canvas';
import { Fan } from './parts/Fan';
import { buildArcPath, parsePoints, type Point } from './parts/geometry';
import { Hose } from './parts/Hose';
import { Label } from './parts/Label';
import { Leader } from './parts/Leader';
import { Particles } from './parts/Particles';
import { Box, Disc, Shape } from './parts/Shape';
import { StepLabel } from './parts/StepLabel';
import type { AccentName } from '../../consts/palette';
import { usePalette } from '../../hooks/usePalette';

const TUBE_CENTERS = parsePoints('-24,2 -12,2 0,2 12,2 24,2 -18,13 -6,13 6,13 18,13');

type ShellProps = Point & { accent: AccentName; isFlooded?: boolean };

/** The end view of a shell-and-tube heat exchanger of radius 38. */
function Shell({ x, y, accent, isFlooded }: ShellProps): ReactElement {
  const { accents, card } = usePalette();
  const surfaceAngle = isFlooded ? -10 : 34;
  const liquidArc = buildArcPath({ x: 0, y: 0 }, 37, surfaceAngle, 180 - surfaceAngle);

  return (
    <G transform={`translate(${x} ${y})`}>
      <Disc x={0} y={0} radius={38} fill={accents[accent].tint} />
      <Path d={`${liquidArc}Z`} fill={accents[accent].fill} fillOpacity={0.5} />
      {TUBE_CENTERS.map((center, index) => (
        <Disc key={index} {...center} radius={4} fill={card} strokeWidth={1} />
      ))}
    </G>
  );
}

export function ChillerPurgeUnitFigure(): ReactElement {
  const { accents, card, outline } = usePalette();

  return (
    <Canvas height={260}>
      <Hose points="96,176 96,134 144,134" accent="blue" arrowIndexes={[1]} isVapor />
      <Hose points="176,134 224,134 224,176" accent="red" arrowIndexes={[0]} isVapor />
      <Hose points="222,226 172,226" accent="red" arrowIndexes={[0]} />
      <Hose points="148,226 98,226" accent="blue" arrowIndexes={[0]} />
      <Shape d="M148 217V235L172 217V235Z" fill={outline} />
      <Fan x={160} y={134} radius={20} />
      <Label x={160} y={170} text="Compressor" />

      <Hose points="248,162 248,54 192,54" accent="purple" arrowIndexes={[0]} isVapor />
      <Hose points="130,78 72,78 72,162" accent="blue" arrowIndexes={[1]} />
      <Shell x={72} y={200} accent="blue" isFlooded />
      <Shell x={248} y={200} accent="red" />
      <Particles points="248,169 238,172 258,172 229,180 243,179 253,180 266,179" accent="purple" />
      <Label x={72} y={254} title="Evaporator" />
      <Label x={248} y={254} title="Condenser" />
      <Arrow points="20,158 38,173" accent="purple" />
      <Label x={26} y={136} text={'Air\nleaks in'} />

      <Box x={155} y={28} width={10} height={12} radius={2} fill={outline} />
      <Rect x={122} y={38} width={76} height={48} rx={9} fill={card} />
      <Path
        d="M122 72v5a9 9 0 0 0 9 9h58a9 9 0 0 0 9 -9v-5Z"
        fill={accents.blue.fill}
        fillOpacity={0.5}
      />
      <Box x={122} y={38} width={76} height={48} radius={9} fill="none" />
      <Particles points="142,47 154,45 166,47 178,46" accent="purple" />
      <Label x={160} y={65} title="Purge unit" />
      <Arrow points="160,26 160,12 128,12" accent="purple" />

      <StepLabel
        x={204}
        y={28}
        step={1}
        accent="purple"
        title="Air and vapor"
        text="are drawn off"
      />
      <Label x={289} y={114} text={'Air\ngathers\non top'} />
      <Leader points="289,148 289,156 266,179" />
      <StepLabel x={22} y={16} step={2} accent="purple" title="Air is vented" />
      <StepLabel x={22} y={52} step={3} accent="blue" title="Refrigerant" text="is returned" />
    </Canvas>
  );
}
