import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { TitledSection } from '../../components/TitledSection';
import type { StudySchedule } from '../../domain/studySchedule';
import { useAppSelector } from '../../store/hooks';
import { selectStudyPlan, selectStudySchedule } from '../../store/selectors/studyPlan';
import { usePlanItemDescription } from '../shared/studyPlan/usePlanItemDescription';

function ScheduleNote({ schedule }: { schedule: StudySchedule }): ReactElement | null {
  const { t } = useTranslation();
  switch (schedule.status) {
    case 'noDate':
      return null;
    case 'onTrack':
      return (
        <AppText variant="caption" tone="secondary">
          {t('coach.schedule.onTrack', { minutes: schedule.minutesPerDay })}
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
  const items = useAppSelector(selectStudyPlan);
  return (
    <TitledSection title={t('coach.plan.title')}>
      <ScheduleNote schedule={schedule} />
      <RowGroup>
        {items.map(item => (
          <ListRow key={item.kind} {...describePlanItem(item)} />
        ))}
      </RowGroup>
    </TitledSection>
  );
}
