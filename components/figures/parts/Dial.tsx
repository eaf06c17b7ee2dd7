import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import { buildRadialPath, buildSequence, type Point } from './geometry';
import { Stroke } from './Stroke';
import type { AccentName } from '../../../consts/palette';
import { usePalette } from '../../../hooks/usePalette';

type DialProps = Point & { radius: number; accent: AccentName; needleAngle: number };

/** A pressure gauge. `needleAngle` is in degrees clockwise from the x axis. */
export function Dial({ x, y, radius, accent, needleAngle }: DialProps): ReactElement {
  const { accents, card, text } = usePalette();
  const tickPath = buildRadialPath(
    { x, y },
    buildSequence(150, 24, 11),
    radius * 0.62,
    radius * 0.76,
  );
  const needlePath = buildRadialPath({ x, y }, [needleAngle], 0, radius * 0.52);

  return (
    <G>
      <Circle cx={x} cy={y} r={radius} fill={accents[accent].fill} />
      <Circle cx={x} cy={y} r={radius * 0.9 - 1.5} fill={card} />
      <Stroke d={tickPath} width={radius / 26} />
      <Stroke d={needlePath} color={text} width={1 + radius / 26} />
      <Circle cx={x} cy={y} r={radius / 8} fill={text} />
    </G>
  );
}
