import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { LockMark } from '../../components/LockMark';
import { RowGroup } from '../../components/RowGroup';
import { SelectionMark } from '../../components/SelectionMark';
import { isUnitLocked, type UnitCoverage } from '../../domain/coverage';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUnitTitle } from '../../hooks/useUnitTitle';

type Props = {
  units: UnitCoverage[];
  selectedUnitIds: string[];
  onChange: (unitIds: string[]) => void;
};

export function TopicList({ units, selectedUnitIds, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getUnitTitle = useUnitTitle();
  const isAllSelected = selectedUnitIds.length === 0;

  function renderUnit(coverage: UnitCoverage): ReactElement {
    const { unit, seenCount, questionCount, openQuestionCount } = coverage;
    const title = getUnitTitle(unit.id);
    if (isUnitLocked(coverage)) {
      return (
        <ListRow
          key={unit.id}
          title={title}
          subtitle={t('practice.lockedCount', { count: questionCount })}
          trailing={<LockMark />}
          onPress={() => navigation.navigate('Paywall')}
        />
      );
    }
    const isSelected = selectedUnitIds.includes(unit.id);
    const otherUnitIds = selectedUnitIds.filter(unitId => unitId !== unit.id);
    return (
      <ListRow
        key={unit.id}
        role="checkbox"
        aria-checked={isSelected}
        title={title}
        subtitle={
          openQuestionCount < questionCount
            ? t('practice.freeCount', { openCount: openQuestionCount, total: questionCount })
            : t('practice.seenCount', { seenCount, total: questionCount })
        }
        trailing={<SelectionMark shape="checkbox" accent="blue" selected={isSelected} />}
        onPress={() => onChange(isSelected ? otherUnitIds : [...otherUnitIds, unit.id])}
      />
    );
  }

  return (
    <RowGroup>
      {units.some(unit => unit.openQuestionCount > 0) && (
        <ListRow
          role="checkbox"
          aria-checked={isAllSelected}
          title={t('practice.allTopics')}
          subtitle={t('practice.allTopicsHint')}
          trailing={<SelectionMark shape="checkbox" accent="blue" selected={isAllSelected} />}
          onPress={() => onChange([])}
        />
      )}
      {units.map(renderUnit)}
    </RowGroup>
  );
}
