import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import type { Point } from './geometry';
import { Label } from './Label';
import type { AccentName } from '../../../consts/palette';
import { usePalette } from '../../../hooks/usePalette';

type StepLabelProps = Point & { step: number; accent: AccentName; title: string; text?: string };

/** A numbered disc whose left edge is at `x`, followed by a left-aligned `Label`. */
export function StepLabel({ x, y, step, accent, title, text }: StepLabelProps): ReactElement {
  const colors = usePalette().accents[accent];

  return (
    <G>
      <Circle cx={x + 9} cy={y - 4} r={9} fill={colors.tint} stroke={colors.text} />
      <Label x={x + 9} y={y} title={String(step)} accent={accent} />
      <Label x={x + 23} y={y} anchor="start" title={title} text={text} accent={accent} />
    </G>
  );
}
