import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LookupField } from './LookupField';
import { LookupResult } from './LookupResult';
import { PressureTable } from './PressureTable';
import { RefrigerantPicker } from './RefrigerantPicker';
import { SaturationPlot } from './SaturationPlot';
import type { ChartInput } from './toolState';
import { Notice } from '../../../components/Notice';
import { getCurves, lookUpSaturation } from '../../../domain/reference/saturation';
import { useAppSelector } from '../../../store/hooks';
import { selectCatalog } from '../../../store/selectors/base';

type Props = {
  input: ChartInput;
  onChange: (input: ChartInput) => void;
  /** Wraps the look-up and the table: a Card on a page, a Stack in a sheet. */
  Container: ComponentType<{ children: ReactNode }>;
};

export function SaturationChart({ input, onChange, Container }: Props): ReactElement {
  const { t } = useTranslation();
  const tables = useAppSelector(selectCatalog).reference.loadSaturationTables();
  const table = tables.find(({ id }) => id === input.refrigerantId);
  if (!table) throw new Error(`refrigerantId ${input.refrigerantId} has no saturation table`);

  const curves = getCurves(table);
  const lookup = lookUpSaturation(curves, input.text, input.unit);
  const matches =
    lookup.status === 'found' ? lookup.matches : curves.map(({ kind }) => ({ kind, point: null }));

  return (
    <>
      <Container>
        <RefrigerantPicker
          refrigerantIds={tables.map(({ id }) => id)}
          value={table.id}
          onChange={refrigerantId => onChange({ ...input, refrigerantId })}
        />
        <LookupField input={input} lookup={lookup} onChange={onChange} />
        <LookupResult matches={matches} inputUnit={input.unit} />
        <SaturationPlot refrigerantId={table.id} curves={curves} matches={matches} />
      </Container>
      <Notice
        accent="yellow"
        title={t('reference.chart.studyAid')}
        message={t('reference.chart.credit')}
      />
      <Container>
        <PressureTable table={table} />
      </Container>
    </>
  );
}
