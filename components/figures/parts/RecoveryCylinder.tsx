import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import type { Point } from './geometry';
import { Box, Shape } from './Shape';
import { Stroke } from './Stroke';
import { usePalette } from '../../../hooks/usePalette';

type RecoveryCylinderProps = Point & { scale?: number };

/**
 * A cutaway recovery cylinder on a weighing scale. At `scale` 1 it is 60 wide, with the liquid port
 * at (`x` - 20, `y`), the vapor port at (`x` + 20, `y`) and its base at `y` + 108.
 */
export function RecoveryCylinder({ x, y, scale = 1 }: RecoveryCylinderProps): ReactElement {
  const { accents, card, outline } = usePalette();
  const strokeWidth = 1.5 / scale;

  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Stroke d="M-10 -3v-5M10 -3v-5" width={2} />
      <Stroke d="M-15 -9h10M5 -9h10" width={3} />
      <Shape
        d="M-7 12V-3H-21V3H-13V12ZM7 12V-3H21V3H13V12Z"
        fill={outline}
        strokeWidth={strokeWidth}
      />
      <Shape d="M-22 86V96H22V86Z" fill={outline} strokeWidth={strokeWidth} />
      <Shape
        d="M-30 32V76Q-30 92 -8 92H8Q30 92 30 76V32Z"
        fill={accents.gray.fill}
        strokeWidth={strokeWidth}
      />
      <Shape
        d="M-30 32V26Q-30 9 -8 9H8Q30 9 30 26V32Z"
        fill={accents.yellow.fill}
        strokeWidth={strokeWidth}
      />
      <Rect x={-17} y={15} width={34} height={72} rx={6} fill={card} />
      <Path d="M-17 29.4V81q0 6 6 6H11q6 0 6 -6V29.4Z" fill={accents.blue.text} fillOpacity={0.3} />
      <Stroke d="M-17 29.4H17" color={accents.blue.text} width={strokeWidth} />
      <Box x={-17} y={15} width={34} height={72} radius={6} fill="none" strokeWidth={strokeWidth} />
      <Shape d="M-11.5 9V82H-8.5V9Z" fill={outline} strokeWidth={1 / scale} />
      <Box x={-35} y={96} width={70} height={12} strokeWidth={strokeWidth} />
      <Rect x={-10} y={99.5} width={20} height={5} rx={1.5} fill={accents.green.fill} />
    </G>
  );
}
