import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type LocalDate, toLocalDate } from '../../domain/localDate';
import type { ReminderPermission } from '../../services/reminders/ReminderService';

/** The latest readings from the device. None of them is stored. */
type DeviceState = { timeMs: number; today: LocalDate; reminderPermission: ReminderPermission };

export function createDeviceState(timeMs: number): DeviceState {
  return { timeMs, today: toLocalDate(timeMs), reminderPermission: 'undetermined' };
}

export const deviceSlice = createSlice({
  name: 'device',
  initialState: createDeviceState(0),
  reducers: {
    clockRead: (state, { payload: timeMs }: PayloadAction<number>) => {
      state.timeMs = timeMs;
      state.today = toLocalDate(timeMs);
    },
    reminderPermissionRead: (state, action: PayloadAction<ReminderPermission>) => {
      state.reminderPermission = action.payload;
    },
  },
});

export const { clockRead, reminderPermissionRead } = deviceSlice.actions;
