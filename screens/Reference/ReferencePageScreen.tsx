import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { PageBody } from './PageBody';
import type { PageStateProps } from './pageState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useLayout } from '../../hooks/useLayout';
import type { ReferenceScreenProps } from '../../navigation/types';

type Props = ReferenceScreenProps<'ReferencePage'> & PageStateProps;

/** A page in a single column. With two panes it moves to the right pane of ReferenceScreen. */
export function ReferencePageScreen({ route, navigation, state, onChange }: Props): ReactElement {
  const { pageId } = route.params;
  const { t } = useTranslation();
  const { isTwoPane } = useLayout();

  useFocusEffect(
    useCallback(() => {
      if (isTwoPane) navigation.popTo('ReferenceList', { pageId });
    }, [isTwoPane, navigation, pageId]),
  );

  return (
    <Screen>
      <ScreenHeader
        title={t(`reference.page.${pageId}.title`)}
        accent="blue"
        onBack={navigation.goBack}
      />
      <PageBody pageId={pageId} state={state} onChange={onChange} />
    </Screen>
  );
}
