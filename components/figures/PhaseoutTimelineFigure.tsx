import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Canvas } from './parts/Canvas';
import { Label } from './parts/Label';
import { Stroke } from './parts/Stroke';
import { ValueLabel } from './parts/ValueLabel';
import type { AccentName } from '../../consts/palette';
import { usePalette } from '../../hooks/usePalette';

type Milestone = { year: number; accent: AccentName; title: string; text?: string };

const MILESTONES: Milestone[] = [
  { year: 1987, accent: 'teal', title: 'Montreal\nProtocol' },
  { year: 1996, accent: 'red', title: 'CFCs', text: 'end' },
  { year: 2010, accent: 'orange', title: 'R-22', text: 'restricted' },
  { year: 2020, accent: 'orange', title: 'R-22', text: 'ends' },
  { year: 2030, accent: 'orange', title: 'All HCFCs', text: 'end' },
];

/** 40 CFR 84.7(a). */
const PHASEDOWN_STEPS = [
  { year: 2022, percent: 90 },
  { year: 2024, percent: 60 },
  { year: 2029, percent: 30 },
  { year: 2034, percent: 20 },
  { year: 2036, percent: 15 },
];

const BAR_BASELINE_Y = 238;
const BAR_HEIGHT_PER_PERCENT = 0.8;

function getColumnX(columnIndex: number): number {
  return 32 + columnIndex * 64;
}

export function PhaseoutTimelineFigure(): ReactElement {
  const { accents, card, outline } = usePalette();

  return (
    <Canvas height={260}>
      <Label x={4} y={14} anchor="start" title="Phaseout of production and import" />
      <Stroke d="M6 56H314" color={outline} width={3} />
      {MILESTONES.map(({ year, accent, title, text }, index) => (
        <G key={year}>
          <ValueLabel x={getColumnX(index)} y={41} value={String(year)} accent={accent} />
          <Circle
            cx={getColumnX(index)}
            cy={56}
            r={7.5}
            fill={accents[accent].fill}
            stroke={card}
            strokeWidth={3}
          />
          <Label x={getColumnX(index)} y={80} title={title} text={text} />
        </G>
      ))}

      <Label x={4} y={132} anchor="start" title="HFC phasedown: share of the baseline allowed" />
      {PHASEDOWN_STEPS.map(({ year, percent }, index) => {
        const x = getColumnX(index);
        const topY = BAR_BASELINE_Y - percent * BAR_HEIGHT_PER_PERCENT;
        return (
          <G key={year}>
            <Path
              d={`M${x - 23} ${BAR_BASELINE_Y}V${topY + 6}q0 -6 6 -6h34q6 0 6 6V${BAR_BASELINE_Y}Z`}
              fill={accents.blue.fill}
            />
            <ValueLabel x={x} y={topY - 6} value={`${percent}%`} accent="blue" />
            <Label x={x} y={255} title={String(year)} />
          </G>
        );
      })}
      <Stroke d={`M4 ${BAR_BASELINE_Y}H316`} />
    </Canvas>
  );
}
