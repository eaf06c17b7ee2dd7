import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PageProps } from './pageState';
import { ReferenceList } from './ReferenceList';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SectionTabs } from '../../components/SectionTabs';
import { TitledSection } from '../../components/TitledSection';
import { spacing } from '../../consts/layout';
import { groupItems } from '../../domain/collections';
import type { KeyNumber } from '../../domain/reference/types';
import type { Locale } from '../../domain/types/settings';
import { useAppSelector } from '../../store/hooks';
import { selectCatalog, selectLocale, selectVisibleSectionIds } from '../../store/selectors/base';
import { KeyNumberValue } from '../shared/reference/KeyNumberValue';

type KeyNumberRow = { keyNumber: KeyNumber; heading?: string };

/** Returns `keyNumbers` by group, with a `heading` on the first row of each group. */
function listRows(keyNumbers: KeyNumber[], locale: Locale): KeyNumberRow[] {
  return [...groupItems(keyNumbers, ({ group }) => group[locale])].flatMap(([heading, members]) =>
    members.map((keyNumber, index) => (index === 0 ? { keyNumber, heading } : { keyNumber })),
  );
}

export function KeyNumbersPage(pageProps: PageProps): ReactElement {
  const { state, onChange } = pageProps;
  const locale = useAppSelector(selectLocale);
  const sectionIds = useAppSelector(selectVisibleSectionIds);
  const selectedId = sectionIds.includes(state.sectionId) ? state.sectionId : 'core';
  const { reference } = useAppSelector(selectCatalog);
  const keyNumbers = reference.loadKeyNumbers().filter(({ sectionId }) => sectionId === selectedId);

  return (
    <ReferenceList
      {...pageProps}
      listId={`keyNumbers:${selectedId}`}
      header={
        <View style={styles.tabs}>
          <SectionTabs
            sectionIds={sectionIds}
            value={selectedId}
            accent="blue"
            onChange={sectionId => onChange({ sectionId })}
          />
        </View>
      }
      items={listRows(keyNumbers, locale)}
      getKey={({ keyNumber }) => keyNumber.id}
      renderItem={({ keyNumber, heading }) => {
        const card = (
          <Card style={styles.card}>
            <AppText>{keyNumber.label[locale]}</AppText>
            <KeyNumberValue keyNumber={keyNumber} />
          </Card>
        );
        return heading ? <TitledSection title={heading}>{card}</TitledSection> : card;
      }}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingBottom: spacing.sm, paddingTop: spacing.md },
  tabs: { paddingBottom: spacing.sm },
});
