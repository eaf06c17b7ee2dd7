import type { ReactElement } from 'react';
import { G, Path, Text } from 'react-native-svg';

import { Canvas } from './parts/Canvas';
import type { Point } from './parts/geometry';
import { Label } from './parts/Label';
import { Leader } from './parts/Leader';
import { Box, Shape } from './parts/Shape';
import { Stroke } from './parts/Stroke';
import { ValueLabel } from './parts/ValueLabel';
import { lightPalette } from '../../consts/palette';
import { fonts } from '../../consts/typography';
import { usePalette } from '../../hooks/usePalette';

const FLAME_PATH =
  'M0 -46C2 -39 10 -36 10 -28C10 -23 6 -20 3 -20C6 -25 1 -28 0 -31C-2 -27 -6 -25 -3 -20C-7 -20 -10 -24 -10 -28C-10 -32 -8 -34 -7 -37L-4 -34C-4 -39 -1 -41 0 -46Z';

const HAZARD_LABEL_LINES = [
  { text: 'FLAMMABLE', y: 4 },
  { text: 'GAS', y: 18 },
  { text: '2', y: 46 },
];

type HazardLabelProps = Point & { isThumbnail?: boolean };

/** The FLAMMABLE GAS label of 49 CFR 172.417. It is white on red in both themes. */
function HazardLabel({ x, y, isThumbnail = false }: HazardLabelProps): ReactElement {
  const { accents, card } = lightPalette;

  return (
    <G transform={`translate(${x} ${y}) scale(${isThumbnail ? 0.34 : 1})`}>
      <Path d="M0 -64L64 0L0 64L-64 0Z" fill={accents.red.text} />
      <Stroke d="M0 -58L58 0L0 58L-58 0ZM-10 -16H10" color={card} />
      <Path d={FLAME_PATH} fill={card} />
      {isThumbnail ? (
        <Stroke d="M-30 2H30M-10 18H10" color={card} width={6} />
      ) : (
        HAZARD_LABEL_LINES.map(line => (
          <Text
            key={line.text}
            y={line.y}
            textAnchor="middle"
            fontFamily={fonts.semiBold}
            fontSize={12}
            fill={card}
          >
            {line.text}
          </Text>
        ))
      )}
    </G>
  );
}

export function A2lCylinderFigure(): ReactElement {
  const { accents, card, outline } = usePalette();

  return (
    <Canvas height={260}>
      <Stroke d="M62 34V22" width={3} />
      <Stroke d="M51 20H73" width={6} />
      <Shape d="M56 66V30H68V34H90V46H68V66Z" fill={outline} />
      <Stroke d="M78 34l-2 12M82 34l-2 12M86 34l-2 12" width={1} />
      <Box x={84} y={54} width={12} height={16} fill={outline} />
      <Box x={26} y={216} width={72} height={16} fill={outline} />
      <Shape
        d="M8 102Q8 62 48 62H76Q116 62 116 102V194Q116 224 80 224H44Q8 224 8 194Z"
        fill={accents.teal.tint}
      />
      <Shape d="M12 80H112Q116 89 116 102H8Q8 89 12 80Z" fill={accents.red.fill} />
      <Box x={26} y={120} width={72} height={84} radius={6} fill={card} strokeWidth={1} />
      <ValueLabel x={62} y={143} value="R-32" />
      <HazardLabel x={62} y={174} isThumbnail />
      <Label x={62} y={252} text="Transport upright" />

      <Label
        x={150}
        y={16}
        anchor="start"
        title="Left-hand thread"
        text="Prevents mix-ups with A1"
      />
      <Leader points="145,12 118,12 90,40" />
      <Label
        x={150}
        y={55}
        anchor="start"
        title="Spring-loaded relief valve"
        text="Some have a rupture disc"
      />
      <Leader points="145,51 110,51 92,59" />
      <Label x={150} y={95} anchor="start" title="Red band: flammable" accent="red" />
      <Leader points="145,91 104,91" />
      <Stroke d="M88 174H154" width={1} isDashed />
      <HazardLabel x={224} y={174} />
      <Label x={224} y={252} title="DOT Division 2.1 label" />
    </Canvas>
  );
}
