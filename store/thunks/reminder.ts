import type { ReminderPermission } from '../../services/reminders/ReminderService';
import { selectSettings } from '../selectors/base';
import { reminderPermissionRead } from '../slices/deviceSlice';
import { settingsChanged } from '../slices/settingsSlice';
import type { AppThunk } from '../types';

const DEFAULT_REMINDER_TIME = '19:00';

export function readReminderPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _, { services }) => {
    try {
      dispatch(reminderPermissionRead(await services.reminders.getPermission()));
    } catch (error) {
      services.logError('Reading the notification permission failed', error);
    }
  };
}

/** Requests the permission and, when it is granted, gives a null `reminderTime` its default. */
export function enableReminder(channelName: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const permission = await services.reminders
      .requestPermission(channelName)
      .catch((error: unknown): ReminderPermission => {
        services.logError('Requesting the notification permission failed', error);
        return 'denied';
      });
    dispatch(reminderPermissionRead(permission));
    if (permission === 'granted' && selectSettings(getState()).reminderTime === null) {
      dispatch(settingsChanged({ reminderTime: DEFAULT_REMINDER_TIME }));
    }
  };
}
