import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { recordsReplaced } from './recordsReplaced';
import { applyEvent } from '../../domain/progress/applyEvent';
import { createProgress } from '../../domain/progress/createProgress';
import type { ProgressEvent } from '../../domain/types/events';

export const progressSlice = createSlice({
  name: 'progress',
  initialState: createProgress,
  reducers: {
    eventAppended: (progress, action: PayloadAction<ProgressEvent>) => {
      applyEvent(progress, action.payload);
    },
  },
  extraReducers: builder => {
    builder.addCase(recordsReplaced, (_, { payload }) => payload.progress);
  },
});

export const { eventAppended } = progressSlice.actions;
