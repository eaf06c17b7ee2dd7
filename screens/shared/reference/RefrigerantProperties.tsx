import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Stack } from '../../../components/Stack';
import { type Stat, StatRow } from '../../../components/StatRow';
import type { Refrigerant } from '../../../domain/reference/types';
import { useAppSelector } from '../../../store/hooks';
import { selectLocale } from '../../../store/selectors/base';

type PropertyName = 'safetyClass' | 'odp' | 'gwp' | 'pressureClass' | 'oil' | 'status';

export function RefrigerantProperties({ refrigerant }: { refrigerant: Refrigerant }): ReactElement {
  const { safetyClass, odp, gwp, pressureClass, oil, status } = refrigerant;
  const { t } = useTranslation();
  const locale = useAppSelector(selectLocale);

  function describeProperty(name: PropertyName, value: string | undefined): Stat[] {
    return value === undefined ? [] : [{ label: t(`reference.refrigerants.${name}`), value }];
  }

  const stats = [
    ...describeProperty('safetyClass', safetyClass),
    ...describeProperty('odp', odp?.toString()),
    ...describeProperty('gwp', gwp?.toLocaleString('en-US')),
  ];
  const details = [
    ...describeProperty(
      'pressureClass',
      pressureClass && t(`reference.refrigerants.pressure.${pressureClass}`),
    ),
    ...describeProperty('oil', oil?.[locale]),
    ...describeProperty('status', status?.[locale]),
  ];

  return (
    <>
      {stats.length > 0 && <StatRow stats={stats} />}
      <Stack gap="xs">
        {details.map(({ label, value }) => (
          <AppText key={label}>
            <AppText variant="bodyStrong">{t('reference.refrigerants.label', { label })}</AppText>
            {value}
          </AppText>
        ))}
      </Stack>
    </>
  );
}
