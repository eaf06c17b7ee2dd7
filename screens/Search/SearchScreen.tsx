import SearchIcon from 'lucide-react-native/icons/search';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SearchResults } from './SearchResults';
import { useSearchIndex } from './useSearchIndex';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { PillLink } from '../../components/PillLink';
import { SearchField } from '../../components/SearchField';
import { Spinner } from '../../components/Spinner';
import { Row } from '../../components/Stack';
import { StateMessage } from '../../components/StateMessage';
import type { ScreenProps } from '../../navigation/types';

const MIN_QUERY_LENGTH = 2;

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const index = useSearchIndex();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const examples = Object.values(t('reference.search.examples', { returnObjects: true }));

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
      {deferredQuery.length < MIN_QUERY_LENGTH ? (
        <ScrollBody>
          <StateMessage
            icon={SearchIcon}
            accent="blue"
            title={t('reference.search.introTitle')}
            message={t('reference.search.introMessage')}
          >
            <Row wrap style={styles.examples}>
              {examples.map(text => (
                <PillLink key={text} text={text} accent="blue" onPress={() => setQuery(text)} />
              ))}
            </Row>
          </StateMessage>
        </ScrollBody>
      ) : index ? (
        <SearchResults index={index} query={deferredQuery} />
      ) : (
        <Spinner label={t('common.loading')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ examples: { justifyContent: 'center' } });
