import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EstimateRange } from './EstimateRange';
import { ScoreBreakdown } from './ScoreBreakdown';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Gauge } from '../../components/Gauge';
import { Panes } from '../../components/layout/Panes';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { RowGroup } from '../../components/RowGroup';
import { SectionTabs } from '../../components/SectionTabs';
import { Stack } from '../../components/Stack';
import { StatusPill } from '../../components/StatusPill';
import { TitledSection } from '../../components/TitledSection';
import { rankWeakUnits } from '../../domain/coverage';
import { READY_SCORE } from '../../domain/readiness';
import { getNextStep } from '../../domain/studyPlan';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectTarget, selectVisibleSectionIds } from '../../store/selectors/base';
import { selectAssessedSections, selectTargetEstimate } from '../../store/selectors/readiness';
import { selectStudyPlanInput } from '../../store/selectors/studyPlan';
import { BookingCard } from '../shared/readiness/BookingCard';
import { STATUS_ACCENTS } from '../shared/readiness/statusAccents';
import { UnitAccuracyRow } from '../shared/readiness/UnitAccuracyRow';
import { ActionCard } from '../shared/studyPlan/ActionCard';
import { usePlanItemDescription } from '../shared/studyPlan/usePlanItemDescription';

const WEAK_UNIT_COUNT = 3;

export function ReadinessScreen({
  route,
  navigation,
}: ScreenProps<'Readiness'>): ReactElement | null {
  const { sectionId } = route.params;
  const { t } = useTranslation();
  const describePlanItem = usePlanItemDescription();
  const sectionIds = useAppSelector(selectVisibleSectionIds);
  const target = useAppSelector(selectTarget);
  const targetEstimate = useAppSelector(selectTargetEstimate);
  const planInput = useAppSelector(selectStudyPlanInput);
  const assessment = useAppSelector(selectAssessedSections).find(
    section => section.sectionId === sectionId,
  );
  const standing = planInput.sections.find(section => section.sectionId === sectionId);
  if (!assessment || !standing) return null;

  const { readiness, estimate, advice } = assessment;
  const section = t(`common.exam.${sectionId}`);
  const status = t(`coach.status.${readiness.status}`);
  const accent = STATUS_ACCENTS[readiness.status];
  const nextStep = getNextStep(sectionId, planInput);
  const weakUnits = rankWeakUnits(standing.units).slice(0, WEAK_UNIT_COUNT);

  const verdict = (
    <>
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
      <TitledSection title={t('coach.nextStep')}>
        {nextStep ? <ActionCard {...describePlanItem(nextStep)} /> : <BookingCard />}
      </TitledSection>
      <TitledSection title={t('coach.estimate.title')}>
        <RowGroup>
          <EstimateRange
            label={section}
            estimate={estimate}
            missingText={t('coach.estimate.sectionMissing')}
          />
          <EstimateRange
            label={t('coach.estimate.wholeTarget', { target: t(`common.exam.${target}`) })}
            estimate={targetEstimate}
            missingText={t('coach.estimate.targetMissing')}
          />
        </RowGroup>
        <AppText variant="caption" tone="secondary">
          {t('coach.estimate.note')}
        </AppText>
      </TitledSection>
    </>
  );
  const details = (
    <>
      <ScoreBreakdown readiness={readiness} units={standing.units} />
      {weakUnits.length > 0 && (
        <TitledSection title={t('coach.weakestUnits')}>
          <RowGroup>
            {weakUnits.map(coverage => (
              <UnitAccuracyRow key={coverage.unit.id} coverage={coverage} />
            ))}
          </RowGroup>
        </TitledSection>
      )}
    </>
  );

  return (
    <Screen>
      <ScreenHeader title={t('coach.title')} accent="green" onBack={navigation.goBack}>
        <SectionTabs
          sectionIds={sectionIds}
          value={sectionId}
          accent="green"
          onChange={value => navigation.setParams({ sectionId: value })}
        />
      </ScreenHeader>
      <Panes left={verdict} right={details} />
    </Screen>
  );
}
