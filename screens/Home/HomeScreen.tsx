import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContinueCard } from './ContinueCard';
import { DailyMeters } from './DailyMeters';
import { ExamDateLink } from './ExamDateLink';
import { HomeHeader } from './HomeHeader';
import { StudyPlan } from './StudyPlan';
import { StudyTiles } from './StudyTiles';
import { Panes } from '../../components/layout/Panes';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import { RoundButton } from '../../components/RoundButton';
import { TitledSection } from '../../components/TitledSection';
import { useLayout } from '../../hooks/useLayout';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors/base';
import { selectIsTimeToBook } from '../../store/selectors/readiness';
import { settingsChanged } from '../../store/slices/settingsSlice';
import { BookingCard } from '../shared/readiness/BookingCard';
import { ReadinessCard } from '../shared/readiness/ReadinessCard';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isLargeWindow, hasLargeText } = useLayout();
  const { disclaimerSeen } = useAppSelector(selectSettings);
  const isTimeToBook = useAppSelector(selectIsTimeToBook);
  // On a phone the tiles come first, so that they fit the screen without scrolling.
  const isPlanFirst = isLargeWindow;

  const status = (
    <>
      {!disclaimerSeen && (
        <Notice
          accent="blue"
          message={t('legal.disclaimer')}
          trailing={
            <RoundButton
              plain
              icon={XIcon}
              label={t('common.dismiss')}
              onPress={() => dispatch(settingsChanged({ disclaimerSeen: true }))}
            />
          }
        />
      )}
      {isTimeToBook && <BookingCard />}
      <ContinueCard />
      {hasLargeText && <DailyMeters />}
      <TitledSection title={t('home.readiness')} trailing={<ExamDateLink />}>
        <ReadinessCard />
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
