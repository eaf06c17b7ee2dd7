import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PillLink } from '../../components/PillLink';
import { useAppSelector } from '../../store/hooks';
import { selectStudySchedule } from '../../store/selectors/studyPlan';
import { ExamDateSheet } from '../shared/settings/ExamDateSheet';

/** Shows the days left, and opens the sheet that sets the exam date. */
export function ExamDateLink(): ReactElement {
  const { t } = useTranslation();
  const schedule = useAppSelector(selectStudySchedule);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const text =
    'daysLeft' in schedule
      ? t('coach.examDate.daysLeft', { count: schedule.daysLeft })
      : t(`coach.examDate.${schedule.status}`);
  const hasWarning = schedule.status === 'tooClose' || schedule.status === 'datePassed';
  return (
    <>
      <PillLink
        icon={CalendarDaysIcon}
        accent={hasWarning ? 'orange' : 'green'}
        text={text}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ExamDateSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
