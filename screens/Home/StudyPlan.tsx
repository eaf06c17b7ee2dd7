import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { TitledSection } from '../../components/TitledSection';
import type { StudySchedule } from '../../domain/studySchedule';
import { useAppSelector } from '../../store/hooks';
import { selectIsPaid } from '../../store/selectors/access';
import { selectHomePlan } from '../../store/selectors/homePlan';
import { selectIsTimeToBook } from '../../store/selectors/readiness';
import { selectStudySchedule } from '../../store/selectors/studyPlan';
import { usePlanItemDescription } from '../shared/studyPlan/usePlanItemDescription';

function ScheduleNote({ schedule }: { schedule: StudySchedule }): ReactElement | null {
  const { t } = useTranslation();
  const isPaid = useAppSelector(selectIsPaid);
  const isTimeToBook = useAppSelector(selectIsTimeToBook);
  switch (schedule.status) {
    case 'noDate':
      return null;
    case 'onTrack':
      if (isTimeToBook) return null;
      return (
        <AppText variant="caption" tone="secondary">
          {t(isPaid ? 'coach.schedule.onTrack' : 'coach.schedule.onTrackFree', {
            minutes: schedule.minutesPerDay,
          })}
        </AppText>
      );
    case 'tooClose':
      return (
        <Notice
          accent="orange"
          title={t('coach.schedule.tooCloseTitle')}
          message={t('coach.schedule.tooClose', { hours: Math.round(schedule.minutesPerDay / 60) })}
        />
      );
    case 'examToday':
      return <Notice accent="green" message={t('coach.schedule.examToday')} />;
    case 'datePassed':
      return <Notice accent="orange" message={t('coach.schedule.datePassed')} />;
  }
}

export function StudyPlan(): ReactElement {
  const { t } = useTranslation();
  const describePlanItem = usePlanItemDescription();
  const schedule = useAppSelector(selectStudySchedule);
  const { listedItems } = useAppSelector(selectHomePlan);
  return (
    <TitledSection title={t('coach.plan.title')}>
      <ScheduleNote schedule={schedule} />
      <RowGroup>
        {listedItems.map(item => (
          <ListRow key={item.kind} {...describePlanItem(item)} />
        ))}
        {listedItems.length === 0 && (
          <ListRow
            leading={{ icon: CheckIcon, accent: 'green' }}
            title={t('coach.plan.empty')}
            subtitle={t('coach.plan.emptyHint')}
          />
        )}
      </RowGroup>
    </TitledSection>
  );
}
