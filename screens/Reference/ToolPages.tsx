import type { ReactElement } from 'react';

import type { PageProps } from './pageState';
import { Card } from '../../components/Card';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Calculator } from '../shared/examTools/Calculator';
import { SaturationChart } from '../shared/examTools/SaturationChart';

export function ChartPage({ state, onChange, pane }: PageProps): ReactElement {
  return (
    <ScrollBody pane={pane}>
      <SaturationChart
        input={state.chart}
        onChange={chart => onChange({ chart })}
        Container={Card}
      />
    </ScrollBody>
  );
}

export function CalculatorPage({ state, onChange, pane }: PageProps): ReactElement {
  return (
    <ScrollBody pane={pane}>
      <Card>
        <Calculator state={state.calculator} onChange={calculator => onChange({ calculator })} />
      </Card>
    </ScrollBody>
  );
}
