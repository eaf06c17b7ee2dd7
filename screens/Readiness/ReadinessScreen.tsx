import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PassEstimates } from './PassEstimates';
import { ScoreBreakdown } from './ScoreBreakdown';
import { SectionGaugeCard } from './SectionGaugeCard';
import { Panes } from '../../components/layout/Panes';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { RowGroup } from '../../components/RowGroup';
import { SectionTabs } from '../../components/SectionTabs';
import { TitledSection } from '../../components/TitledSection';
import { rankWeakUnits } from '../../domain/coverage';
import { getNextStep } from '../../domain/studyPlan';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectVisibleSectionIds } from '../../store/selectors/base';
import { selectAssessedSections } from '../../store/selectors/readiness';
import { selectStudyPlanInput } from '../../store/selectors/studyPlan';
import { BookingCard } from '../shared/readiness/BookingCard';
import { UnitAccuracyRow } from '../shared/readiness/UnitAccuracyRow';
import { ActionCard } from '../shared/studyPlan/ActionCard';
import { usePlanItemDescription } from '../shared/studyPlan/usePlanItemDescription';

const MAX_WEAK_UNIT_COUNT = 3;

export function ReadinessScreen({
  route,
  navigation,
}: ScreenProps<'Readiness'>): ReactElement | null {
  const { sectionId } = route.params;
  const { t } = useTranslation();
  const describePlanItem = usePlanItemDescription();
  const sectionIds = useAppSelector(selectVisibleSectionIds);
  const planInput = useAppSelector(selectStudyPlanInput);
  const assessment = useAppSelector(selectAssessedSections).find(
    section => section.sectionId === sectionId,
  );
  const sectionInput = planInput.sections.find(section => section.sectionId === sectionId);
  if (!assessment || !sectionInput) return null;

  const nextStep = getNextStep(sectionId, planInput);
  const weakUnits = rankWeakUnits(sectionInput.units).slice(0, MAX_WEAK_UNIT_COUNT);

  const summary = (
    <>
      <SectionGaugeCard sectionId={sectionId} assessment={assessment} />
      <TitledSection title={t('coach.nextStep')}>
        {nextStep ? <ActionCard {...describePlanItem(nextStep)} /> : <BookingCard />}
      </TitledSection>
      <PassEstimates sectionId={sectionId} estimate={assessment.estimate} />
    </>
  );
  const details = (
    <>
      <ScoreBreakdown
        sectionId={sectionId}
        readiness={assessment.readiness}
        units={sectionInput.units}
      />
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
      <Panes left={summary} right={details} />
    </Screen>
  );
}
