import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PageProps } from './pageState';
import { AppText } from '../../components/AppText';
import { ListBody } from '../../components/layout/ListBody';
import { RowGroup } from '../../components/RowGroup';
import { SectionTabs } from '../../components/SectionTabs';
import { TitledSection } from '../../components/TitledSection';
import { spacing } from '../../consts/layout';
import { groupItems } from '../../domain/collections';
import { useAppSelector } from '../../store/hooks';
import { selectCatalog, selectLocale, selectVisibleSectionIds } from '../../store/selectors/base';
import { KeyNumberValue } from '../shared/reference/KeyNumberValue';

export function KeyNumbersPage({ state, onChange, pane }: PageProps): ReactElement {
  const locale = useAppSelector(selectLocale);
  const sectionIds = useAppSelector(selectVisibleSectionIds);
  const selectedId = sectionIds.includes(state.sectionId) ? state.sectionId : 'core';
  const { reference } = useAppSelector(selectCatalog);
  const keyNumbers = reference.loadKeyNumbers().filter(({ sectionId }) => sectionId === selectedId);

  return (
    <ListBody
      pane={pane}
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
      items={[...groupItems(keyNumbers, ({ group }) => group[locale])]}
      getKey={([title]) => title}
      renderItem={([title, rows]) => (
        <TitledSection title={title}>
          <RowGroup>
            {rows.map(keyNumber => (
              <View key={keyNumber.id} style={styles.row}>
                <AppText>{keyNumber.label[locale]}</AppText>
                <KeyNumberValue keyNumber={keyNumber} />
              </View>
            ))}
          </RowGroup>
        </TitledSection>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingBottom: spacing.sm, paddingTop: spacing.md },
  tabs: { paddingBottom: spacing.sm },
});
