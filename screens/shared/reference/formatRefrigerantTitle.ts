import type { TFunction } from 'i18next';

import type { Refrigerant } from '../../../domain/reference/types';
import type { Locale } from '../../../domain/types/settings';

export function formatRefrigerantTitle(
  t: TFunction,
  { id, commonName }: Refrigerant,
  locale: Locale,
): string {
  return commonName ? t('common.pair', { first: id, second: commonName[locale] }) : id;
}
