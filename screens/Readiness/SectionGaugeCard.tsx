import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Gauge } from '../../components/Gauge';
import { Notice } from '../../components/Notice';
import { Stack } from '../../components/Stack';
import { StatusPill } from '../../components/StatusPill';
import { LOCKED_STYLE } from '../../consts/areas';
import { FREE_QUESTION_COUNT } from '../../domain/access';
import type { SectionAssessment } from '../../domain/bookingAdvice';
import { READY_SCORE } from '../../domain/readiness';
import type { SectionId } from '../../domain/types/content';
import { useAppSelector } from '../../store/hooks';
import { selectIsPaid } from '../../store/selectors/access';
import { selectHasUpcomingExam } from '../../store/selectors/base';
import { STATUS_ACCENTS } from '../shared/readiness/statusAccents';

type Props = { sectionId: SectionId; assessment: SectionAssessment };

export function SectionGaugeCard({ sectionId, assessment }: Props): ReactElement {
  const { t } = useTranslation();
  const isPaid = useAppSelector(selectIsPaid);
  const hasUpcomingExam = useAppSelector(selectHasUpcomingExam);
  const { readiness, advice } = assessment;
  const section = t(`common.exam.${sectionId}`);
  const status = t(`coach.status.${readiness.status}`);
  const accent = STATUS_ACCENTS[readiness.status];
  const isMockAdvised = advice === 'needsMocks' || advice === 'latestMockFailed';
  const lockedText = isMockAdvised
    ? t('coach.locked.mocks')
    : t('coach.locked.practice', { total: FREE_QUESTION_COUNT });

  function getAdviceText(): string {
    if (advice === 'book') return t('coach.advice.book');
    if (advice === 'needsMocks') {
      return t('coach.advice.needsMocks', { count: readiness.missingMockCount });
    }
    const keyPrefix = hasUpcomingExam ? 'coach.adviceWithDate' : 'coach.advice';
    return t(`${keyPrefix}.${advice}`, { readyScore: READY_SCORE });
  }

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
        <AppText centered>{getAdviceText()}</AppText>
      </Stack>
      {!isPaid && advice !== 'book' && <Notice {...LOCKED_STYLE} message={lockedText} />}
    </Card>
  );
}
