import SearchIcon from 'lucide-react-native/icons/search';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { selectSearchIndex } from './selectSearchIndex';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Row } from '../../components/Stack';
import { StateMessage } from '../../components/StateMessage';
import { PillLink } from '../../components/StatusPill';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  // The first render skips the index, so that building it does not delay the screen's transition.
  const isMounted = useDeferredValue(true, false);
  const index = useAppSelector(state => (isMounted ? selectSearchIndex(state) : null));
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
      {!index || deferredQuery === '' ? (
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
      ) : (
        <SearchResults index={index} query={deferredQuery} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ examples: { justifyContent: 'center' } });
