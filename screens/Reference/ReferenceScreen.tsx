import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { PageBody } from './PageBody';
import { PageList } from './PageList';
import type { PageState, PageStateProps } from './pageState';
import { PaneRow } from '../../components/layout/Panes';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useLayout } from '../../hooks/useLayout';
import type { ReferenceScreenProps } from '../../navigation/types';
import { SearchButton } from '../shared/SearchButton';

type Props = ReferenceScreenProps<'ReferenceList'> & PageStateProps;

export function ReferenceScreen({ route, navigation, state, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { isTwoPane } = useLayout();
  const selectedId = route.params?.pageId;
  const displayedId = selectedId ?? 'chart';

  // A single column has no right pane, so the selected page moves to a screen of its own.
  useFocusEffect(
    useCallback(() => {
      if (isTwoPane || !selectedId) return;
      navigation.setParams({ pageId: undefined });
      navigation.navigate('ReferencePage', { pageId: selectedId });
    }, [isTwoPane, navigation, selectedId]),
  );

  function handleChange(changes: Partial<PageState>): void {
    if (!selectedId) navigation.setParams({ pageId: displayedId });
    onChange(changes);
  }

  return (
    <Screen>
      <ScreenHeader title={t('common.area.reference')} accent="blue" actions={<SearchButton />} />
      <PaneRow
        left={
          <ScrollBody pane={isTwoPane ? 'left' : undefined}>
            <PageList
              selectedId={isTwoPane ? displayedId : undefined}
              onSelect={pageId =>
                isTwoPane
                  ? navigation.setParams({ pageId })
                  : navigation.navigate('ReferencePage', { pageId })
              }
            />
          </ScrollBody>
        }
        right={
          isTwoPane && (
            <PageBody pageId={displayedId} pane="right" state={state} onChange={handleChange} />
          )
        }
      />
    </Screen>
  );
}
