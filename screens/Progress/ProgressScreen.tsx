import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadinessTrend } from './ReadinessTrend';
import { RecentMocks } from './RecentMocks';
import { StreakCalendar } from './StreakCalendar';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Panes } from '../../components/layout/Panes';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { LevelBar } from '../../components/LevelBar';
import { RowGroup } from '../../components/RowGroup';
import { SectionTabs } from '../../components/SectionTabs';
import { StatRow } from '../../components/StatRow';
import { TitledSection } from '../../components/TitledSection';
import { XP_PER_CORRECT_ANSWER, XP_PER_LESSON, XP_PER_PASSED_MOCK } from '../../domain/xp';
import { useLayout } from '../../hooks/useLayout';
import { useSectionSelection } from '../../hooks/useSectionSelection';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentStreak, selectProfile } from '../../store/selectors/activity';
import { selectUnitCoverage } from '../../store/selectors/readiness';
import { UnitAccuracyRow } from '../shared/readiness/UnitAccuracyRow';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const { isTwoPane } = useLayout();
  const sectionSelection = useSectionSelection();
  const sectionId = sectionSelection.value;
  const units = useAppSelector(selectUnitCoverage).filter(
    ({ unit }) => unit.sectionId === sectionId,
  );
  const { level, xp, bestStreak } = useAppSelector(selectProfile);
  const streak = useAppSelector(selectCurrentStreak);
  const studiedDayCount = useAppSelector(state => state.progress.dayLogs.length);
  // Held here because the calendar remounts when a layout change moves it to another pane.
  const [monthOffset, setMonthOffset] = useState(0);

  const unitAccuracy = (
    <TitledSection title={t('progress.unitAccuracy', { section: t(`common.exam.${sectionId}`) })}>
      <RowGroup>
        {units.map(coverage => (
          <UnitAccuracyRow key={coverage.unit.id} coverage={coverage} />
        ))}
      </RowGroup>
    </TitledSection>
  );
  const results = (
    <>
      <ReadinessTrend sectionId={sectionId} />
      <RecentMocks sectionId={sectionId} />
      {isTwoPane && unitAccuracy}
    </>
  );
  const activity = (
    <>
      <TitledSection title={t('progress.streakAndLevel')}>
        <StatRow
          stats={[
            { label: t('progress.streak'), value: String(streak), tone: 'orange' },
            { label: t('progress.bestStreak'), value: String(bestStreak) },
            { label: t('progress.daysStudied'), value: String(studiedDayCount) },
          ]}
        />
        <StreakCalendar monthOffset={monthOffset} onMonthOffsetChange={setMonthOffset} />
        <Card>
          <LevelBar level={level} xp={xp} />
          <AppText variant="caption" tone="secondary">
            {t('progress.xpRules', {
              answerXp: XP_PER_CORRECT_ANSWER,
              lessonXp: XP_PER_LESSON,
              mockXp: XP_PER_PASSED_MOCK,
            })}
          </AppText>
        </Card>
      </TitledSection>
      {!isTwoPane && unitAccuracy}
    </>
  );

  return (
    <Screen>
      <ScreenHeader title={t('common.area.progress')} accent="green">
        <SectionTabs {...sectionSelection} accent="green" />
      </ScreenHeader>
      <Panes left={results} right={activity} />
    </Screen>
  );
}
