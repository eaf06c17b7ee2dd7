import { type ReactElement, useRef, useState } from 'react';
import type { ScrollViewInstance } from 'react-native';

import { UnitCard } from './UnitCard';
import { UnitProgress } from './UnitProgress';
import { Card } from '../../components/Card';
import { PaneRow } from '../../components/layout/Panes';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ScrollTarget } from '../../components/layout/ScrollTarget';
import { Stack } from '../../components/Stack';
import type { Unit } from '../../domain/types/content';
import { useLayout } from '../../hooks/useLayout';
import { usePalette } from '../../hooks/usePalette';

type Props = {
  units: readonly Unit[];
  selectedUnitId: string | undefined;
  onSelect: (unitId: string) => void;
};

/** Scrolls to `selectedUnitId` on mount. With two panes, only that unit's lessons are shown. */
export function UnitList({ units, selectedUnitId, onSelect }: Props): ReactElement {
  const { teal } = usePalette().accents;
  const { isTwoPane } = useLayout();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const [initialUnitId] = useState(selectedUnitId);
  const selectedUnit = units.find(unit => unit.id === selectedUnitId) ?? units[0];
  const selectedStyle = { borderColor: teal.text, backgroundColor: teal.tint };

  const unitCards = units.map(unit => (
    <ScrollTarget key={unit.id} scrollViewRef={scrollViewRef} isActive={unit.id === initialUnitId}>
      {isTwoPane ? (
        <Card onPress={() => onSelect(unit.id)} style={unit === selectedUnit && selectedStyle}>
          <UnitProgress unit={unit} />
        </Card>
      ) : (
        <UnitCard unit={unit} />
      )}
    </ScrollTarget>
  ));
  return (
    <PaneRow
      left={
        <ScrollBody ref={scrollViewRef} pane={isTwoPane ? 'left' : undefined}>
          <Stack gap={isTwoPane ? 'sm' : 'md'}>{unitCards}</Stack>
        </ScrollBody>
      }
      right={
        isTwoPane &&
        selectedUnit && (
          <ScrollBody pane="right">
            <UnitCard unit={selectedUnit} />
          </ScrollBody>
        )
      }
    />
  );
}
