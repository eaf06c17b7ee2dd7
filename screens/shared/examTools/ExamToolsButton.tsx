import ThermometerIcon from 'lucide-react-native/icons/thermometer';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Calculator } from './Calculator';
import { SaturationChart } from './SaturationChart';
import { INITIAL_TOOL_STATE, type ToolState } from './toolState';
import { Dialog } from '../../../components/overlays/Dialog';
import { PillTabs } from '../../../components/PillTabs';
import { RoundButton } from '../../../components/RoundButton';
import { Stack } from '../../../components/Stack';

const TOOL_IDS = ['chart', 'calculator'] as const;

/** Opens the chart and the calculator in a sheet. Both keep their input while this is mounted. */
export function ExamToolsButton(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [toolId, setToolId] = useState<keyof ToolState>('chart');
  const [chart, setChart] = useState(INITIAL_TOOL_STATE.chart);
  const [calculator, setCalculator] = useState(INITIAL_TOOL_STATE.calculator);
  const title = t('reference.tools');

  return (
    <>
      <RoundButton icon={ThermometerIcon} label={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog isSheet title={title} onClose={() => setIsOpen(false)}>
          <PillTabs
            choices={TOOL_IDS.map(value => ({ value, label: t(`reference.page.${value}.title`) }))}
            value={toolId}
            accent="blue"
            onChange={setToolId}
          />
          {toolId === 'chart' ? (
            <SaturationChart input={chart} onChange={setChart} Container={Stack} />
          ) : (
            <Calculator state={calculator} onChange={setCalculator} />
          )}
        </Dialog>
      )}
    </>
  );
}
