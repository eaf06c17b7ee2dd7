import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PageProps, PageState } from './pageState';
import { RefrigerantCard } from './RefrigerantCard';
import { ListBody } from '../../components/layout/ListBody';
import { type Choice, PillTabs } from '../../components/PillTabs';
import { useAppSelector } from '../../store/hooks';
import { selectCatalog } from '../../store/selectors/base';

export function RefrigerantsPage({ state, onChange, pane }: PageProps): ReactElement {
  const { t } = useTranslation();
  const refrigerants = useAppSelector(selectCatalog).reference.loadRefrigerants();
  const families = [...new Set(refrigerants.map(({ family }) => family))];
  const choices: Choice<PageState['family']>[] = [
    { value: 'all', label: t('reference.refrigerants.allFamilies') },
    ...families.map(value => ({ value, label: t(`reference.refrigerants.family.${value}`) })),
  ];

  return (
    <ListBody
      pane={pane}
      header={
        <PillTabs
          choices={choices}
          value={state.family}
          accent="blue"
          onChange={family => onChange({ family })}
        />
      }
      items={refrigerants.filter(({ family }) => state.family === 'all' || family === state.family)}
      getKey={refrigerant => refrigerant.id}
      renderItem={refrigerant => <RefrigerantCard refrigerant={refrigerant} />}
    />
  );
}
