import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStateChange } from './useAppStateChange';
import { useServices } from './useServices';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/selectors/base';
import { readReminderPermission } from '../store/thunks/reminder';

/** Synchronizes the scheduled reminder with `reminderTime`, the language and the permission. */
export function useReminderSync(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { reminders, logError } = useServices();
  const time = useAppSelector(state => selectSettings(state).reminderTime);
  const isGranted = useAppSelector(state => state.device.reminderPermission === 'granted');
  const title = t('settings.reminder.notificationTitle');
  const body = t('settings.reminder.notificationBody');
  const channelName = t('settings.reminder.title');

  useEffect(() => {
    void dispatch(readReminderPermission());
  }, [dispatch]);

  useAppStateChange(isActive => {
    if (isActive) void dispatch(readReminderPermission());
  });

  useEffect(() => {
    if (time !== null && !isGranted) return;
    reminders
      .setReminder(time === null ? null : { time, title, body, channelName })
      .catch((error: unknown) => logError(`Setting the reminder to ${time} failed`, error));
  }, [time, isGranted, title, body, channelName, reminders, logError]);
}
