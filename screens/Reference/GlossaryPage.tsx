import SearchXIcon from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PageProps } from './pageState';
import { ReferenceList } from './ReferenceList';
import { Card } from '../../components/Card';
import { SearchField } from '../../components/SearchField';
import { StateMessage } from '../../components/StateMessage';
import { spacing } from '../../consts/layout';
import { filterTerms } from '../../domain/reference/glossary';
import { useBodyPadding } from '../../hooks/useBodyPadding';
import { useLayout } from '../../hooks/useLayout';
import { useAppSelector } from '../../store/hooks';
import { selectCatalog } from '../../store/selectors/base';
import { TermDefinition } from '../shared/glossary/TermDefinition';

export function GlossaryPage(pageProps: PageProps): ReactElement {
  const query = pageProps.state.glossaryQuery;
  const { t } = useTranslation();
  const padding = useBodyPadding(pageProps.pane);
  const isFieldPinned = !useLayout().isShortWindow;
  const { reference } = useAppSelector(selectCatalog);
  const terms = useMemo(() => filterTerms(reference.loadGlossary(), query), [reference, query]);
  const field = (
    <SearchField
      label={t('reference.glossary.filter')}
      value={query}
      onChange={glossaryQuery => pageProps.onChange({ glossaryQuery })}
    />
  );

  return (
    <>
      {isFieldPinned && <View style={[padding, styles.pinnedField]}>{field}</View>}
      <ReferenceList
        // The key resets the scroll position for each query. A field in the header would lose focus.
        key={isFieldPinned ? query : undefined}
        {...pageProps}
        listId={`glossary:${query}`}
        header={isFieldPinned ? undefined : field}
        items={terms}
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
    </>
  );
}

const styles = StyleSheet.create({ pinnedField: { paddingBottom: spacing.sm } });
