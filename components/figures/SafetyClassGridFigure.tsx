import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Arrow } from './parts/Arrow';
import { Canvas } from './parts/Canvas';
import { Label } from './parts/Label';
import { Panel } from './parts/Panel';
import { ValueLabel } from './parts/ValueLabel';
import type { AccentName } from '../../consts/palette';

type FlammabilityRow = {
  suffix: string;
  name: string;
  accent: AccentName;
  examples: { A?: string; B?: string };
};

const FLAMMABILITY_ROWS: FlammabilityRow[] = [
  { suffix: '3', name: 'Highly\nflammable', accent: 'red', examples: { A: 'R-290, R-600a' } },
  { suffix: '2', name: 'Flammable', accent: 'orange', examples: {} },
  {
    suffix: '2L',
    name: 'Mildly\nflammable',
    accent: 'yellow',
    examples: { A: 'R-32, R-454B', B: 'R-717 (ammonia)' },
  },
  {
    suffix: '1',
    name: 'No flame\nspread',
    accent: 'green',
    examples: { A: 'R-22, R-410A', B: 'R-123, R-514A' },
  },
];

const TOXICITY_COLUMNS = [
  { prefix: 'A', name: 'Lower toxicity', x: 146 },
  { prefix: 'B', name: 'Higher toxicity', x: 263 },
] as const;

export function SafetyClassGridFigure(): ReactElement {
  return (
    <Canvas height={254}>
      <Arrow points="6,248 6,48" />
      {TOXICITY_COLUMNS.map(({ prefix, name, x }) => (
        <Label key={prefix} x={x} y={14} title={`Class ${prefix}`} text={name} />
      ))}
      {FLAMMABILITY_ROWS.map(({ suffix, name, accent, examples }, rowIndex) => (
        <G key={suffix} transform={`translate(0 ${40 + rowIndex * 54})`}>
          <Label
            x={19}
            y={name.includes('\n') ? 22 : 29}
            anchor="start"
            title={name}
            accent={accent}
          />
          {TOXICITY_COLUMNS.map(({ prefix, x }) => (
            <G key={prefix}>
              <Panel x={x - 56.5} y={0} width={113} height={50} accent={accent} />
              <ValueLabel
                x={x}
                y={examples[prefix] ? 23 : 31}
                value={prefix + suffix}
                accent={accent}
              />
              <Label x={x} y={39} text={examples[prefix]} />
            </G>
          ))}
        </G>
      ))}
    </Canvas>
  );
}
