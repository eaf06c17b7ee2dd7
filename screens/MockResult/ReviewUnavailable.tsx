import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubmittedMock } from './useSubmittedMock';
import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { Spinner } from '../../components/Spinner';

/** The loading or error state of `mock`. Renders nothing once it is loaded. */
export function ReviewUnavailable({ mock }: { mock: SubmittedMock }): ReactElement | null {
  const { t } = useTranslation();
  switch (mock.status) {
    case 'loaded':
      return null;
    case 'loading':
      return <Spinner label={t('common.loading')} />;
    case 'corrupt':
      return (
        <Notice
          accent="orange"
          title={t('mock.review.unreadable')}
          message={t('mock.review.corrupt')}
        />
      );
    case 'failed':
      return (
        <Notice
          accent="orange"
          title={t('mock.review.unreadable')}
          trailing={
            <PillButton variant="secondary" title={t('common.retry')} onPress={mock.retry} />
          }
        />
      );
  }
}
