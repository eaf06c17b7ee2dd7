import CheckIcon from 'lucide-react-native/icons/check';
import XIcon from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReviewCardList } from './ReviewCardList';
import { ReviewEntryCard } from './ReviewEntryCard';
import { ReviewUnavailable } from './ReviewUnavailable';
import { type ReviewEntry, useSubmittedMock } from './useSubmittedMock';
import { Card } from '../../components/Card';
import { ListBody } from '../../components/layout/ListBody';
import { PaneRow } from '../../components/layout/Panes';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ListRow } from '../../components/ListRow';
import { PillTabs } from '../../components/PillTabs';
import { StateMessage } from '../../components/StateMessage';
import { AREAS } from '../../consts/areas';
import { useLayout } from '../../hooks/useLayout';
import { usePalette } from '../../hooks/usePalette';
import type { ScreenProps } from '../../navigation/types';

const FILTERS = {
  all: () => true,
  missed: (entry: ReviewEntry) => entry.isMissed,
  flagged: (entry: ReviewEntry) => entry.isFlagged,
};

type FilterName = keyof typeof FILTERS;

export function MockReviewScreen({ route, navigation }: ScreenProps<'MockReview'>): ReactElement {
  const { t } = useTranslation();
  const { purple } = usePalette().accents;
  const { isTwoPane } = useLayout();
  const mock = useSubmittedMock(route.params.attemptId);
  const [filterName, setFilterName] = useState<FilterName>('all');
  // The entry in the detail pane or, in one column, the first visible entry.
  const [selectedIndex, setSelectedIndex] = useState(0);

  const allEntries = mock.status === 'loaded' ? mock.entries : [];
  const entries = allEntries.filter(FILTERS[filterName]);
  const selectedEntry = entries[selectedIndex];
  const choices = (['all', 'missed', 'flagged'] as const).map(value => ({
    value,
    label: t(`mock.review.filter.${value}`, { total: allEntries.filter(FILTERS[value]).length }),
  }));

  function changeFilter(nextFilterName: FilterName): void {
    if (nextFilterName !== filterName) setSelectedIndex(0);
    setFilterName(nextFilterName);
  }

  function renderRow(entry: ReviewEntry): ReactElement {
    return (
      <Card style={[styles.row, entry === selectedEntry && { borderColor: purple.text }]}>
        <ListRow
          leading={
            entry.isMissed ? { icon: XIcon, accent: 'red' } : { icon: CheckIcon, accent: 'green' }
          }
          title={t('common.pair', {
            first: t('mock.review.number', { number: entry.number }),
            second: t(`question.verdict.${entry.answer?.verdict ?? 'unanswered'}`),
          })}
          subtitle={entry.answer?.question.stem ?? t('mock.removed.title')}
          onPress={() => setSelectedIndex(entries.indexOf(entry))}
        />
      </Card>
    );
  }

  const emptyState =
    mock.status === 'loaded' ? (
      <StateMessage
        {...AREAS.mock}
        title={t('mock.review.emptyTitle')}
        message={t('mock.review.emptyMessage')}
      />
    ) : (
      <ReviewUnavailable mock={mock} />
    );

  return (
    <Screen>
      <ScreenHeader title={t('mock.review.title')} accent="purple" onBack={navigation.goBack}>
        <PillTabs choices={choices} value={filterName} accent="purple" onChange={changeFilter} />
      </ScreenHeader>
      {isTwoPane && selectedEntry ? (
        <PaneRow
          left={
            <ListBody
              key={filterName}
              pane="left"
              items={entries}
              initialIndex={selectedIndex}
              getKey={entry => String(entry.number)}
              renderItem={renderRow}
            />
          }
          right={
            <ScrollBody key={selectedEntry.number} pane="right">
              <ReviewEntryCard entry={selectedEntry} />
            </ScrollBody>
          }
        />
      ) : (
        <ReviewCardList
          key={filterName}
          entries={entries}
          empty={emptyState}
          initialIndex={selectedIndex}
          onFirstVisibleIndexChange={setSelectedIndex}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 0 } });
