import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Gauge } from '../../components/Gauge';
import { Stack } from '../../components/Stack';
import { StatusPill } from '../../components/StatusPill';
import type { SectionAssessment } from '../../domain/bookingAdvice';
import { READY_SCORE } from '../../domain/readiness';
import type { SectionId } from '../../domain/types/content';
import { STATUS_ACCENTS } from '../shared/readiness/statusAccents';

type Props = { sectionId: SectionId; assessment: SectionAssessment };

export function SectionGaugeCard({ sectionId, assessment }: Props): ReactElement {
  const { t } = useTranslation();
  const { readiness, advice } = assessment;
  const section = t(`common.exam.${sectionId}`);
  const status = t(`coach.status.${readiness.status}`);
  const accent = STATUS_ACCENTS[readiness.status];

  return (
    <Card>
      <Stack centered gap="sm">
        <View
          accessible
          role="img"
          aria-label={t('coach.gauge', { section, score: readiness.score, status })}
        >
          <Gauge value={readiness.score} accent={accent} width={160} />
        </View>
        <StatusPill accent={accent} text={status} />
        <AppText centered>
          {advice === 'needsMocks'
            ? t('coach.advice.needsMocks', { count: readiness.missingMockCount })
            : t(`coach.advice.${advice}`, { readyScore: READY_SCORE })}
        </AppText>
      </Stack>
    </Card>
  );
}
