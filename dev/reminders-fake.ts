import type {
  Reminder,
  ReminderPermission,
  ReminderService,
} from '../services/reminders/ReminderService';

type RemindersFake = ReminderService & {
  /** What the system reports. A request grants an undetermined permission. */
  permission: ReminderPermission;
  scheduledReminder: Reminder | null;
};

export function createRemindersFake(
  permission: ReminderPermission = 'undetermined',
): RemindersFake {
  const fake: RemindersFake = {
    permission,
    scheduledReminder: null,
    getPermission: async () => fake.permission,
    requestPermission: async () => {
      if (fake.permission === 'undetermined') fake.permission = 'granted';
      return fake.permission;
    },
    setReminder: async reminder => {
      fake.scheduledReminder = reminder;
    },
    openSystemSettings: async () => {
      fake.permission = 'granted';
    },
  };
  return fake;
}
