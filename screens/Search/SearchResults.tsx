import SearchXIcon from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HitList } from './HitList';
import { findHits, type SearchIndex } from './searchIndex';
import { AppText } from '../../components/AppText';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { PillTabs } from '../../components/PillTabs';
import { Stack } from '../../components/Stack';
import { StateMessage } from '../../components/StateMessage';
import { groupItems } from '../../domain/collections';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const FILTERS = [
  'all',
  'lesson',
  'question',
  'term',
  'keyNumber',
  'ruleChange',
  'refrigerant',
] as const;
type Filter = (typeof FILTERS)[number];

type Props = { index: SearchIndex; query: string };

/** Memoized, so that the search field updates before the results of a deferred `query` do. */
export const SearchResults = memo(function SearchResults({ index, query }: Props): ReactElement {
  const { t } = useTranslation();
  const [selectedFilter, setSelectedFilter] = useState<Filter>('all');
  const allHits = findHits(index, query);
  const hitsByFilter = groupItems(allHits, (hit): Filter => hit.item.kind).set('all', allHits);
  const hits = hitsByFilter.get(selectedFilter) ?? allHits;
  const countKey = hits[0]?.isPartial ? 'partialResultCount' : 'resultCount';
  const countText = t(`reference.search.${countKey}`, { count: hits.length });
  useAnnouncement(countText);

  if (hits.length === 0) {
    return (
      <ScrollBody>
        <StateMessage
          icon={SearchXIcon}
          accent="blue"
          title={t('reference.search.emptyTitle')}
          message={t('reference.search.emptyMessage')}
        />
      </ScrollBody>
    );
  }

  const filters = FILTERS.filter(filter => hitsByFilter.has(filter));
  const header = (
    <Stack>
      <PillTabs
        choices={filters.map(value => ({ value, label: t(`reference.search.filter.${value}`) }))}
        value={hitsByFilter.has(selectedFilter) ? selectedFilter : 'all'}
        accent="blue"
        onChange={setSelectedFilter}
      />
      <AppText variant="caption" tone="secondary">
        {countText}
      </AppText>
    </Stack>
  );
  // The key resets the scroll position for each query.
  return <HitList key={query} hits={hits} header={header} />;
});
