import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Arrow } from './parts/Arrow';
import { Canvas } from './parts/Canvas';
import { Label } from './parts/Label';
import { Panel } from './parts/Panel';
import { Stroke } from './parts/Stroke';

/** Each reading is keyed by absolute pressure, so that equal pressures align across the scales. */
const SCALES = [
  {
    x: 96,
    title: 'Gauge',
    unit: 'psig, in. Hg',
    readings: [
      { psia: 24.7, text: '10 psig' },
      { psia: 14.7, text: '0 psig' },
      { psia: 9.8, text: '10 in. Hg' },
      { psia: 4.9, text: '20 in. Hg' },
      { psia: 0, text: '29.9 in. Hg' },
    ],
  },
  {
    x: 186,
    title: 'Absolute',
    unit: 'psia',
    readings: [24.7, 14.7, 9.8, 4.9, 0].map(psia => ({ psia, text: String(psia) })),
  },
  {
    x: 252,
    title: 'Absolute',
    unit: 'microns',
    readings: [
      { psia: 14.7, text: '760,000' },
      { psia: 9.8, text: '506,000' },
      { psia: 4.9, text: '252,000' },
      { psia: 0, text: '0' },
    ],
  },
];

function getPressureY(psia: number): number {
  return 214 - psia * 6.4;
}

export function PressureVacuumScalesFigure(): ReactElement {
  return (
    <Canvas height={256}>
      <Panel x={0} y={38} width={320} height={66} accent="orange" />
      <Panel x={0} y={107} width={320} height={26} accent="gray" />
      <Panel x={0} y={136} width={320} height={96} accent="blue" />
      <Label x={44} y={60} title="Pressure" accent="orange" />
      <Arrow points="44,96 44,72" accent="orange" />
      <Label x={44} y={124} title="Atmosphere" />
      <Label x={44} y={155} title="Vacuum" accent="blue" />
      <Arrow points="44,164 44,186" accent="blue" />
      <Label x={44} y={206} text={'Perfect\nvacuum'} />

      {SCALES.map(({ x, title, unit, readings }) => {
        const topY = getPressureY(Math.max(...readings.map(({ psia }) => psia)));
        return (
          <G key={unit}>
            <Label x={x - 2} y={14} anchor="start" title={title} text={unit} />
            <Stroke d={`M${x} ${topY}V${getPressureY(0)}`} width={2} />
            {readings.map(({ psia, text }) => (
              <G key={psia}>
                <Stroke d={`M${x} ${getPressureY(psia)}h6`} width={2} />
                <Label x={x + 11} y={getPressureY(psia) + 4} anchor="start" title={text} />
              </G>
            ))}
          </G>
        );
      })}
      <Label x={160} y={250} text="At sea level. 1,000 microns = 1 mm Hg." />
    </Canvas>
  );
}
