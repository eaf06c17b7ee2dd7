import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { recordsReplaced } from './recordsReplaced';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/types/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  // Onboarding edits `values` directly. They are stored only once `isOnboarded` is true.
  initialState: { isOnboarded: false, values: DEFAULT_SETTINGS },
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => {
      Object.assign(state.values, action.payload);
    },
    onboardingCompleted: state => {
      state.isOnboarded = true;
    },
  },
  extraReducers: builder => {
    builder.addCase(recordsReplaced, (_, { payload }) => ({
      isOnboarded: payload.isOnboarded,
      values: payload.settings,
    }));
  },
});

export const { settingsChanged, onboardingCompleted } = settingsSlice.actions;
