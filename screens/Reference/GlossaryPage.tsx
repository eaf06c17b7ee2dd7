import SearchXIcon from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PageProps } from './pageState';
import { Card } from '../../components/Card';
import { ListBody } from '../../components/layout/ListBody';
import { SearchField } from '../../components/SearchField';
import { StateMessage } from '../../components/StateMessage';
import { filterTerms } from '../../domain/reference/glossary';
import { useAppSelector } from '../../store/hooks';
import { selectCatalog } from '../../store/selectors/base';
import { TermDefinition } from '../shared/glossary/TermDefinition';

export function GlossaryPage({ state, onChange, pane }: PageProps): ReactElement {
  const { t } = useTranslation();
  const terms = useAppSelector(selectCatalog).reference.loadGlossary();
  return (
    <ListBody
      pane={pane}
      header={
        <SearchField
          label={t('reference.glossary.filter')}
          value={state.glossaryQuery}
          onChange={glossaryQuery => onChange({ glossaryQuery })}
        />
      }
      items={filterTerms(terms, state.glossaryQuery)}
      getKey={term => term.id}
      renderItem={term => (
        <Card>
          <TermDefinition term={term} />
        </Card>
      )}
      empty={
        <StateMessage
          icon={SearchXIcon}
          accent="blue"
          title={t('reference.glossary.emptyTitle')}
          message={t('reference.glossary.emptyMessage')}
        />
      }
    />
  );
}
