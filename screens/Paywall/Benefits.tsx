import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { Row } from '../../components/Stack';
import { AREAS } from '../../consts/areas';
import { useAppSelector } from '../../store/hooks';
import { selectCatalog } from '../../store/selectors/base';

export function Benefits(): ReactElement {
  const { t } = useTranslation();
  const { questions, lessons } = useAppSelector(selectCatalog);
  const benefits = [
    { area: AREAS.practice, text: t('paywall.benefits.questions', { total: questions.length }) },
    { area: AREAS.learn, text: t('paywall.benefits.lessons', { total: lessons.length }) },
    { area: AREAS.mock, text: t('paywall.benefits.mocks') },
    { area: AREAS.reference, text: t('paywall.benefits.reference') },
  ];
  return (
    <Card>
      <AppText role="heading" variant="number">
        {t('paywall.headline')}
      </AppText>
      {benefits.map(({ area, text }) => (
        <Row key={text} gap="md">
          <IconDisc {...area} size={36} />
          <AppText>{text}</AppText>
        </Row>
      ))}
    </Card>
  );
}
