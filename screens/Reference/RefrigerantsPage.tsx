import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PageProps, PageState } from './pageState';
import { ReferenceList } from './ReferenceList';
import { RefrigerantCard } from './RefrigerantCard';
import { type Choice, PillTabs } from '../../components/PillTabs';
import { useAppSelector } from '../../store/hooks';
import { selectCatalog } from '../../store/selectors/base';

export function RefrigerantsPage(pageProps: PageProps): ReactElement {
  const { state, onChange } = pageProps;
  const { t } = useTranslation();
  const refrigerants = useAppSelector(selectCatalog).reference.loadRefrigerants();
  const families = [...new Set(refrigerants.map(({ family }) => family))];
  const choices: Choice<PageState['family']>[] = [
    { value: 'all', label: t('reference.refrigerants.allFamilies') },
    ...families.map(value => ({ value, label: t(`reference.refrigerants.family.${value}`) })),
  ];

  return (
    <ReferenceList
      {...pageProps}
      listId={`refrigerants:${state.family}`}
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
