import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { Arrow } from './parts/Arrow';
import { Arrowhead } from './parts/Arrowhead';
import { Canvas } from './parts/Canvas';
import { Label } from './parts/Label';
import { Panel } from './parts/Panel';
import { Stroke } from './parts/Stroke';
import { usePalette } from '../../hooks/usePalette';

export function VacuumDecayFigure(): ReactElement {
  const { accents, text } = usePalette();

  return (
    <Canvas height={240}>
      <Label x={4} y={14} anchor="start" text="Microns" />
      <Panel x={38} y={26} width={68} height={186} accent="gray" />
      <Label x={78} y={44} text={'Pump\nrunning'} />
      <Label x={108} y={14} anchor="start" title="Pump valved off" />
      <Stroke d="M110 22V218M32 172H312" width={1} isDashed />
      <Label x={26} y={176} anchor="end" title="500" />
      <Arrow points="32,218 32,26" />
      <Arrow points="32,218 312,218" />
      <Label x={172} y={235} text="Time" />

      <Stroke d="M110 188L226 36" color={accents.red.fill} width={3.5} />
      <Arrowhead x={226} y={36} angle={-53} color={accents.red.fill} scale={1.5} />
      <Stroke d="M110 188C146 156 168 118 226 118H310" color={accents.blue.text} width={3.5} />
      <Stroke d="M110 188Q126 183 160 183H310" color={accents.green.fill} width={3.5} />
      <Stroke d="M44 36C48 140 66 184 110 188" color={text} width={3} />
      <Circle cx={110} cy={188} r={5} fill={text} />

      <Label x={312} y={52} anchor="end" title="Leaking" text="Keeps climbing" accent="red" />
      <Label
        x={312}
        y={137}
        anchor="end"
        title="Wet"
        text="Climbs, then levels off"
        accent="blue"
      />
      <Label x={312} y={204} anchor="end" title="Tight and dry: holds" accent="green" />
    </Canvas>
  );
}
