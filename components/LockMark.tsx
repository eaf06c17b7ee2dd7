import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { LOCKED_STYLE } from '../consts/areas';

/** The lock at the end of a row. It adds "Locked" to the row's accessible name. */
export function LockMark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('common.locked')}>
      <Icon icon={LOCKED_STYLE.icon} tone="secondary" size={18} />
    </View>
  );
}
