import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Reminder, ReminderPermission, ReminderService } from './ReminderService';
import { parseTimeOfDay } from '../../domain/timeOfDay';

/** Scheduling under an identifier that is in use replaces that notification. */
const REMINDER_ID = 'daily-reminder';

async function createChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(REMINDER_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function updateReminder(reminder: Reminder | null): Promise<void> {
  if (!reminder) return Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
  const time = parseTimeOfDay(reminder.time);
  await createChannel(reminder.channelName);
  await Notifications.scheduleNotificationAsync({
    identifier: REMINDER_ID,
    content: { title: reminder.title, body: reminder.body },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      channelId: REMINDER_ID,
      hour: time.getHours(),
      minute: time.getMinutes(),
    },
  });
}

let lastUpdate = Promise.resolve();

export const deviceReminders: ReminderService = {
  async getPermission(): Promise<ReminderPermission> {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    // Android 13 and later report the status `denied` before the first request too.
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission(channelName): Promise<ReminderPermission> {
    // Android shows the permission prompt only once a channel exists.
    await createChannel(channelName);
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },

  setReminder(reminder): Promise<void> {
    // Updates run in order, so that a slow schedule call cannot outlive a later cancellation.
    const runUpdate = (): Promise<void> => updateReminder(reminder);
    lastUpdate = lastUpdate.then(runUpdate, runUpdate);
    return lastUpdate;
  },

  openSystemSettings: () => Linking.openSettings(),
};
