export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

export type Reminder = {
  /** HH:mm in local time. */
  time: string;
  title: string;
  body: string;
  /** The name that Android's notification settings show. */
  channelName: string;
};

export type ReminderService = {
  getPermission(): Promise<ReminderPermission>;
  requestPermission(channelName: string): Promise<ReminderPermission>;
  /** Schedules the daily reminder in place of any earlier one; null cancels it. */
  setReminder(reminder: Reminder | null): Promise<void>;
  openSystemSettings(): Promise<void>;
};
