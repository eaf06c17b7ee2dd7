import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewEntryCard } from './ReviewEntryCard';
import type { ReviewEntry } from './useSubmittedMock';
import { ListBody } from '../../components/layout/ListBody';
import { PillButton } from '../../components/PillButton';

type Props = {
  entries: readonly ReviewEntry[];
  empty: ReactElement;
  initialIndex: number;
  onFirstVisibleIndexChange: (index: number) => void;
};

/**
 * Lists `entries` from `initialIndex`, under a button that restores the earlier ones. Scrolling to
 * the index is unsuitable: FlashList's `initialScrollIndex` overshoots with items this tall.
 */
export function ReviewCardList({
  entries,
  empty,
  initialIndex,
  onFirstVisibleIndexChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [startIndex, setStartIndex] = useState(initialIndex);

  function showEarlierEntries(): void {
    setStartIndex(0);
    onFirstVisibleIndexChange(0);
  }

  const earlierButton = (
    <PillButton
      variant="secondary"
      title={t('mock.review.showEarlier')}
      onPress={showEarlierEntries}
    />
  );
  return (
    <ListBody
      key={startIndex}
      items={entries.slice(startIndex)}
      header={startIndex > 0 ? earlierButton : undefined}
      empty={empty}
      getKey={entry => String(entry.number)}
      renderItem={entry => <ReviewEntryCard entry={entry} />}
      onFirstVisibleIndexChange={index => onFirstVisibleIndexChange(startIndex + index)}
    />
  );
}
