import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnitCard } from './UnitCard';
import { UnitProgress } from './UnitProgress';
import { Card } from '../../components/Card';
import { ListBody } from '../../components/layout/ListBody';
import { Panes } from '../../components/layout/Panes';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SectionTabs } from '../../components/SectionTabs';
import { Stack } from '../../components/Stack';
import { useLayout } from '../../hooks/useLayout';
import { usePalette } from '../../hooks/usePalette';
import { useSectionSelection } from '../../hooks/useSectionSelection';
import { useAppSelector } from '../../store/hooks';
import { selectVisibleUnits } from '../../store/selectors/base';
import { SearchButton } from '../shared/SearchButton';

export function LearnScreen(): ReactElement {
  const { t } = useTranslation();
  const { teal } = usePalette().accents;
  const { isTwoPane } = useLayout();
  const sectionSelection = useSectionSelection();
  const units = useAppSelector(selectVisibleUnits).filter(
    unit => unit.sectionId === sectionSelection.value,
  );
  const [selectedUnitId, setSelectedUnitId] = useState<string>();
  const selectedUnit = units.find(unit => unit.id === selectedUnitId) ?? units[0];

  return (
    <Screen>
      <ScreenHeader title={t('common.area.learn')} accent="teal" actions={<SearchButton />}>
        <SectionTabs {...sectionSelection} accent="teal" />
      </ScreenHeader>
      {isTwoPane ? (
        <Panes
          key={sectionSelection.value}
          left={
            <Stack gap="sm">
              {units.map(unit => (
                <Card
                  key={unit.id}
                  onPress={() => setSelectedUnitId(unit.id)}
                  style={
                    unit === selectedUnit && { borderColor: teal.text, backgroundColor: teal.tint }
                  }
                >
                  <UnitProgress unit={unit} />
                </Card>
              ))}
            </Stack>
          }
          right={selectedUnit && <UnitCard unit={selectedUnit} />}
        />
      ) : (
        <ListBody
          key={sectionSelection.value}
          items={units}
          getKey={unit => unit.id}
          renderItem={unit => <UnitCard unit={unit} />}
        />
      )}
    </Screen>
  );
}
