import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isPageLocked, PAGES } from './pages';
import type { PageProps } from './pageState';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { PillButton } from '../../components/PillButton';
import { StateMessage } from '../../components/StateMessage';
import { LOCKED_STYLE } from '../../consts/areas';
import type { ReferencePageId } from '../../consts/referencePages';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectAccessContext } from '../../store/selectors/access';

type Props = PageProps & { pageId: ReferencePageId };

/** The content of `pageId`, or its locked state when the plan lapses while the page is open. */
export function PageBody({ pageId, ...pageProps }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const access = useAppSelector(selectAccessContext);
  const { Body } = PAGES[pageId];
  if (!isPageLocked(pageId, access)) return <Body {...pageProps} />;

  return (
    <ScrollBody centered pane={pageProps.pane}>
      <StateMessage
        {...LOCKED_STYLE}
        title={t('common.locked')}
        message={t('reference.lockedMessage')}
      />
      <PillButton title={t('common.unlockAll')} onPress={() => navigation.navigate('Paywall')} />
    </ScrollBody>
  );
}
