import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContinueCard } from './ContinueCard';
import { DailyMeters } from './DailyMeters';
import { DisclaimerBanner } from './DisclaimerBanner';
import { ExamDateLink } from './ExamDateLink';
import { HomeHeader } from './HomeHeader';
import { StudyPlan } from './StudyPlan';
import { StudyTiles } from './StudyTiles';
import { Panes } from '../../components/layout/Panes';
import { Screen } from '../../components/layout/Screen';
import { TitledSection } from '../../components/TitledSection';
import { useLayout } from '../../hooks/useLayout';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors/base';
import { selectIsTimeToBook } from '../../store/selectors/readiness';
import { BookingCard } from '../shared/readiness/BookingCard';
import { ReadinessCard } from '../shared/readiness/ReadinessCard';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { isLargeWindow, hasLargeText } = useLayout();
  const { disclaimerSeen } = useAppSelector(selectSettings);
  const isTimeToBook = useAppSelector(selectIsTimeToBook);
  // On a phone the tiles come first, so that they fit the screen without scrolling.
  const isPlanFirst = isLargeWindow;

  const status = (
    <>
      {!disclaimerSeen && <DisclaimerBanner />}
      {isTimeToBook && <BookingCard />}
      <ContinueCard />
      {hasLargeText && <DailyMeters />}
      <TitledSection title={t('home.readiness')} trailing={<ExamDateLink />}>
        <ReadinessCard isCompact={!disclaimerSeen} />
      </TitledSection>
    </>
  );
  const activities = (
    <>
      {isPlanFirst && <StudyPlan />}
      <TitledSection title={t('home.study')}>
        <StudyTiles />
      </TitledSection>
      {!isPlanFirst && <StudyPlan />}
    </>
  );

  return (
    <Screen>
      <HomeHeader />
      <Panes left={status} right={activities} />
    </Screen>
  );
}
