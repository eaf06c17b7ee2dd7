import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import { Arrow } from './parts/Arrow';
import { Arrowhead } from './parts/Arrowhead';
import { Canvas } from './parts/Canvas';
import {
  buildArcPath,
  buildRadialPath,
  buildSequence,
  offsetPoint,
  type Point,
} from './parts/geometry';
import { Label } from './parts/Label';
import { Stroke } from './parts/Stroke';
import { ValueLabel } from './parts/ValueLabel';
import { usePalette } from '../../hooks/usePalette';

const CYCLE_CENTER = { x: 200, y: 126 };
const CYCLE_RADIUS = 62;
const SUN_CENTER = { x: 42, y: 26 };

const ELEMENTS = {
  C: { accent: 'gray', radius: 10 },
  Cl: { accent: 'green', radius: 13 },
  F: { accent: 'purple', radius: 10 },
  O: { accent: 'blue', radius: 10 },
} as const;

type AtomProps = Point & { element: keyof typeof ELEMENTS };

function Atom({ x, y, element }: AtomProps): ReactElement {
  const { accent, radius } = ELEMENTS[element];
  const colors = usePalette().accents[accent];

  return (
    <G>
      <Circle cx={x} cy={y} r={radius} fill={colors.tint} stroke={colors.text} strokeWidth={1.5} />
      <Label x={x} y={y + 4} title={element} accent={accent} />
    </G>
  );
}

export function ChlorineCycleFigure(): ReactElement {
  const { green, yellow } = usePalette().accents;

  return (
    <Canvas height={248}>
      <Circle cx={SUN_CENTER.x} cy={SUN_CENTER.y} r={11} fill={yellow.fill} />
      <Stroke
        d={buildRadialPath(SUN_CENTER, buildSequence(0, 45, 8), 15, 20)}
        color={yellow.fill}
        width={2.5}
      />
      <Arrow points="42,52 47,57 37,64 47,71 42,76 42,86" accent="purple" cornerRadius={3} />
      <Label x={54} y={70} anchor="start" title="UV light" accent="purple" />
      <Atom x={42} y={106} element="F" />
      <Atom x={19} y={126} element="Cl" />
      <Atom x={42} y={149} element="Cl" />
      <Atom x={65} y={126} element="Cl" />
      <Atom x={42} y={126} element="C" />
      <Label x={42} y={180} title="CFC" text={'splits in the\nstratosphere'} />
      <Arrow points="85,126 116,126" accent="green" />

      {[200, 20].map(startAngle => (
        <G key={startAngle}>
          <Stroke
            d={buildArcPath(CYCLE_CENTER, CYCLE_RADIUS, startAngle, startAngle + 138)}
            color={green.fill}
            width={3.5}
          />
          <Arrowhead
            {...offsetPoint(CYCLE_CENTER, startAngle + 138, CYCLE_RADIUS)}
            angle={startAngle + 225}
            color={green.fill}
            scale={1.5}
          />
        </G>
      ))}
      <Atom x={138} y={126} element="Cl" />
      <Label x={114} y={156} title={'Free\nchlorine'} accent="green" />
      <Atom x={262} y={126} element="Cl" />
      <Atom x={285} y={126} element="O" />
      <Label x={290} y={156} title={'Chlorine\nmonoxide'} />
      <Label x={200} y={96} text={'One atom\ndestroys about'} />
      <ValueLabel x={200} y={132} value="100,000" />
      <Label x={200} y={150} text={'ozone\nmolecules'} />

      <Atom x={121} y={42} element="O" />
      <Atom x={155} y={42} element="O" />
      <Atom x={138} y={31} element="O" />
      <Label x={138} y={14} title="Ozone" accent="blue" />
      <Arrow points="170,47 200,68 234,44" accent="blue" cornerRadius={30} />
      <Atom x={253} y={34} element="O" />
      <Atom x={273} y={34} element="O" />
      <Label x={263} y={14} title="Oxygen" />

      <Atom x={248} y={214} element="O" />
      <Label x={254} y={241} title="Oxygen atom" />
      <Arrow points="233,207 200,184 168,206" accent="blue" cornerRadius={30} />
      <Atom x={130} y={214} element="O" />
      <Atom x={150} y={214} element="O" />
      <Label x={140} y={241} title="Oxygen" />
    </Canvas>
  );
}
