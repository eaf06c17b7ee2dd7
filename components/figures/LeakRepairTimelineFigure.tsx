import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import { Canvas } from './parts/Canvas';
import { Hose } from './parts/Hose';
import { Label } from './parts/Label';
import { Panel } from './parts/Panel';
import { ValueLabel } from './parts/ValueLabel';
import { usePalette } from '../../hooks/usePalette';

/** 40 CFR 82.157(c)(2) and 84.106(c)(2). */
const LEAK_RATE_LIMITS = [
  { percent: 10, equipment: 'Comfort cooling\nand other' },
  { percent: 20, equipment: 'Commercial\nrefrigeration' },
  { percent: 30, equipment: 'Industrial\nprocess' },
];

export function LeakRepairTimelineFigure(): ReactElement {
  const { accents, card } = usePalette();
  const milestones = [
    { x: 10, color: accents.red.fill },
    { x: 178, color: accents.blue.fill },
    { x: 310, color: accents.green.fill },
  ];

  return (
    <Canvas height={260}>
      <Label x={160} y={13} title="Yearly leak limits for covered appliances" />
      {LEAK_RATE_LIMITS.map(({ percent, equipment }, index) => (
        <G key={percent} transform={`translate(${index * 108} 22)`}>
          <Panel x={0} y={0} width={104} height={60} accent="red" />
          <ValueLabel x={52} y={21} value={`${percent}%`} accent="red" />
          <Label x={52} y={37} text={equipment} />
        </G>
      ))}

      <ValueLabel x={94} y={112} value="30 days*" accent="blue" />
      <ValueLabel x={244} y={112} value="10 days" accent="green" />
      <Hose points="10,128 178,128" accent="blue" arrowIndexes={[0]} />
      <Hose points="178,128 310,128" accent="green" arrowIndexes={[0]} />
      {milestones.map(({ x, color }) => (
        <Circle key={x} cx={x} cy={128} r={6.5} fill={card} stroke={color} strokeWidth={4} />
      ))}
      <Label
        x={3}
        y={152}
        anchor="start"
        title="Over the limit"
        text={'when refrigerant\nis added'}
      />
      <Label x={178} y={152} title="Repair" text={'and initial\nverification test'} />
      <Label x={318} y={152} anchor="end" title="Follow-up" text={'verification\ntest'} />

      <Panel x={0} y={194} width={320} height={42} accent="orange" />
      <Label
        x={160}
        y={212}
        title="Still over the limit? Retrofit or retire."
        text="Plan within 30 days. Finish within 1 year of the plan."
        accent="orange"
      />
      <Label x={160} y={254} text="*120 days if an industrial process must shut down" />
    </Canvas>
  );
}
