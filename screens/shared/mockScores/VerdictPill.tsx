import CheckIcon from 'lucide-react-native/icons/check';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '../../../components/StatusPill';

export function VerdictPill({ passed }: { passed: boolean }): ReactElement {
  const { t } = useTranslation();
  return passed ? (
    <StatusPill accent="green" icon={CheckIcon} text={t('mock.pass')} />
  ) : (
    <StatusPill accent="red" icon={XIcon} text={t('mock.fail')} />
  );
}
