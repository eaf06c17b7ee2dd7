import { parseISO } from 'date-fns/parseISO';
import BellIcon from 'lucide-react-native/icons/bell';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import ClockIcon from 'lucide-react-native/icons/clock';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { TitledSection } from '../../components/TitledSection';
import { parseTimeOfDay } from '../../domain/timeOfDay';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors/base';
import { settingsChanged } from '../../store/slices/settingsSlice';
import { enableReminder } from '../../store/thunks/reminder';
import { changeDailyGoal } from '../../store/thunks/settings';
import { DailyGoalPicker } from '../shared/settings/DailyGoalPicker';
import { ExamDateSheet } from '../shared/settings/ExamDateSheet';

export function StudySettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { reminders, TimePicker } = useServices();
  const { examDate, reminderTime } = useAppSelector(selectSettings);
  const permission = useAppSelector(state => state.device.reminderPermission);
  const [openPicker, setOpenPicker] = useState<'date' | 'time' | null>(null);
  const isReminderOn = reminderTime !== null && permission === 'granted';
  const reminderTitle = t('settings.reminder.title');

  function toggleReminder(isOn: boolean): void {
    if (isOn) void dispatch(enableReminder(reminderTitle));
    else dispatch(settingsChanged({ reminderTime: null }));
  }

  function saveReminderTime(time: string): void {
    setOpenPicker(null);
    dispatch(settingsChanged({ reminderTime: time }));
  }

  return (
    <TitledSection title={t('settings.study')}>
      <Card>
        <DailyGoalPicker onChange={dailyGoal => dispatch(changeDailyGoal(dailyGoal))} />
      </Card>
      <RowGroup>
        <ListRow
          leading={{ icon: CalendarDaysIcon, accent: 'green' }}
          title={t('coach.examDate.title')}
          subtitle={
            examDate === null
              ? t('settings.notSet')
              : t('common.longDate', { date: parseISO(examDate) })
          }
          onPress={() => setOpenPicker('date')}
        />
        <SwitchRow
          leading={{ icon: BellIcon, accent: 'orange' }}
          title={reminderTitle}
          subtitle={t(
            permission === 'denied' ? 'settings.reminder.deniedHint' : 'settings.reminder.hint',
          )}
          value={isReminderOn}
          disabled={permission === 'denied'}
          onChange={toggleReminder}
        />
        {permission === 'denied' && (
          <ListRow
            leading={{ icon: ExternalLinkIcon, accent: 'gray' }}
            title={t('settings.reminder.openSystemSettings')}
            onPress={reminders.openSystemSettings}
          />
        )}
        {isReminderOn && (
          <ListRow
            leading={{ icon: ClockIcon, accent: 'orange' }}
            title={t('settings.reminder.time')}
            subtitle={t('common.time', { date: parseTimeOfDay(reminderTime) })}
            onPress={() => setOpenPicker('time')}
          />
        )}
      </RowGroup>
      {openPicker === 'date' && <ExamDateSheet onClose={() => setOpenPicker(null)} />}
      {openPicker === 'time' && isReminderOn && (
        <TimePicker
          title={t('settings.reminder.time')}
          initialTime={reminderTime}
          onConfirm={saveReminderTime}
          onCancel={() => setOpenPicker(null)}
        />
      )}
    </TitledSection>
  );
}
