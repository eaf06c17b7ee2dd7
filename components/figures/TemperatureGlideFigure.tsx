import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { Arrow } from './parts/Arrow';
import { Canvas } from './parts/Canvas';
import { Label } from './parts/Label';
import { Panel } from './parts/Panel';
import { Stroke } from './parts/Stroke';
import { ValueLabel } from './parts/ValueLabel';
import { usePalette } from '../../hooks/usePalette';

export function TemperatureGlideFigure(): ReactElement {
  const { accents, card } = usePalette();
  const curveColor = accents.purple.text;

  return (
    <Canvas height={240}>
      <Label x={4} y={14} anchor="start" text="Temperature" />
      <Label x={316} y={14} anchor="end" title="R-407C at a steady 65 psig" />
      <Panel x={18} y={26} width={58} height={186} accent="blue" />
      <Panel x={79} y={26} width={154} height={186} accent="purple" />
      <Panel x={236} y={26} width={80} height={186} accent="orange" />
      <Label x={47} y={44} title="Liquid" accent="blue" />
      <Label x={156} y={44} title="Liquid and vapor" accent="purple" />
      <Label x={290} y={44} title="Vapor" accent="orange" />
      <Arrow points="11,218 11,26" />
      <Arrow points="11,218 312,218" />
      <Label x={164} y={235} text="Heat added" />

      <Stroke d="M78 152H262M234 98H262" isDashed />
      <Stroke d="M42 202L78 152L234 98L266 54" color={curveColor} width={3.5} />
      <Circle cx={78} cy={152} r={5} fill={card} stroke={curveColor} strokeWidth={3} />
      <Circle cx={234} cy={98} r={5} fill={card} stroke={curveColor} strokeWidth={3} />
      <Label x={86} y={173} anchor="start" title="Bubble point, 30 °F" text="Use for subcooling" />
      <Label x={224} y={73} anchor="end" title="Dew point, 41 °F" text="Use for superheat" />

      <Arrow points="254,125 254,105" />
      <Arrow points="254,125 254,145" />
      <Label x={286} y={119} title="Glide" />
      <ValueLabel x={286} y={138} value="11 °F" />
    </Canvas>
  );
}
