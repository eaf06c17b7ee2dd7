import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchIntro } from './SearchIntro';
import { SearchResults } from './SearchResults';
import { useSearchIndex } from './useSearchIndex';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { Spinner } from '../../components/Spinner';
import type { ScreenProps } from '../../navigation/types';

const MIN_QUERY_LENGTH = 2;

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const index = useSearchIndex();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());

  function renderBody(): ReactElement {
    if (deferredQuery.length < MIN_QUERY_LENGTH) return <SearchIntro onSelectExample={setQuery} />;
    if (!index) return <Spinner label={t('common.loading')} />;
    return <SearchResults index={index} query={deferredQuery} />;
  }

  return (
    <Screen isColumn>
      <ScreenHeader title={t('reference.search.title')} accent="blue" onBack={navigation.goBack}>
        <SearchField
          autoFocus
          label={t('reference.search.field')}
          value={query}
          onChange={setQuery}
        />
      </ScreenHeader>
      {renderBody()}
    </Screen>
  );
}
