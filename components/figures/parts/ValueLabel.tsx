import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';

import type { Point } from './geometry';
import type { AccentName } from '../../../consts/palette';
import { fonts } from '../../../consts/typography';
import { usePalette } from '../../../hooks/usePalette';

type ValueLabelProps = Point & { value: string; accent?: AccentName };

/** A key value in the display font, centered on `x` with its baseline at `y`. */
export function ValueLabel({ x, y, value, accent }: ValueLabelProps): ReactElement {
  const palette = usePalette();
  const color = accent ? palette.accents[accent].text : palette.text;

  return (
    <Text x={x} y={y} textAnchor="middle" fontFamily={fonts.display} fontSize={16} fill={color}>
      {value}
    </Text>
  );
}
