import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isPageLocked } from './pages';
import { ListRow } from '../../components/ListRow';
import { LockMark } from '../../components/LockMark';
import { RowGroup } from '../../components/RowGroup';
import { TitledSection } from '../../components/TitledSection';
import { radii, spacing } from '../../consts/layout';
import { REFERENCE_PAGE_STYLES, type ReferencePageId } from '../../consts/referencePages';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePalette } from '../../hooks/usePalette';
import { useAppSelector } from '../../store/hooks';
import { selectAccessContext } from '../../store/selectors/access';

const GROUPS = [
  { name: 'tools', pageIds: ['chart', 'calculator'] },
  { name: 'facts', pageIds: ['keyNumbers', 'ruleChanges', 'refrigerants'] },
  { name: 'guides', pageIds: ['glossary', 'examDay'] },
] as const;

type Props = { selectedId?: ReferencePageId; onSelect: (pageId: ReferencePageId) => void };

export function PageList({ selectedId, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { tint } = usePalette().accents.blue;
  const access = useAppSelector(selectAccessContext);

  function renderRow(pageId: ReferencePageId): ReactElement {
    const title = t(`reference.page.${pageId}.title`);
    const isLocked = isPageLocked(pageId, access);
    const isSelected = pageId === selectedId;
    return (
      <View key={pageId} style={[styles.row, isSelected && { backgroundColor: tint }]}>
        <ListRow
          title={title}
          subtitle={t(`reference.page.${pageId}.summary`)}
          tone={isSelected ? 'blue' : 'default'}
          leading={REFERENCE_PAGE_STYLES[pageId]}
          trailing={isLocked ? <LockMark /> : undefined}
          onPress={() => (isLocked ? navigation.navigate('Paywall') : onSelect(pageId))}
        />
      </View>
    );
  }

  return (
    <>
      {GROUPS.map(({ name, pageIds }) => (
        <TitledSection key={name} title={t(`reference.group.${name}`)}>
          <RowGroup>{pageIds.map(renderRow)}</RowGroup>
        </TitledSection>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radii.dialog, marginHorizontal: -spacing.md, paddingHorizontal: spacing.md },
});
