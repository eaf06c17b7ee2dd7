import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnitList } from './UnitList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SectionTabs } from '../../components/SectionTabs';
import { useLayout } from '../../hooks/useLayout';
import { useSectionSelection } from '../../hooks/useSectionSelection';
import { useAppSelector } from '../../store/hooks';
import { selectVisibleUnits } from '../../store/selectors/base';
import { SearchButton } from '../shared/SearchButton';

type Props = { initialUnitId: string | undefined };

export function UnitBrowser({ initialUnitId }: Props): ReactElement {
  const { t } = useTranslation();
  const { isTwoPane } = useLayout();
  const visibleUnits = useAppSelector(selectVisibleUnits);
  const initialUnit = visibleUnits.find(unit => unit.id === initialUnitId);
  const sectionSelection = useSectionSelection(initialUnit?.sectionId);
  const [selectedUnitId, setSelectedUnitId] = useState(initialUnitId);

  const units = visibleUnits.filter(unit => unit.sectionId === sectionSelection.value);

  return (
    <Screen>
      <ScreenHeader title={t('common.area.learn')} accent="teal" actions={<SearchButton />}>
        <SectionTabs {...sectionSelection} accent="teal" />
      </ScreenHeader>
      <UnitList
        key={`${sectionSelection.value}-${isTwoPane}`}
        units={units}
        selectedUnitId={selectedUnitId}
        onSelect={setSelectedUnitId}
      />
    </Screen>
  );
}
