import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { recordsReplaced } from './recordsReplaced';

export type Milestone = { kind: 'goalMet' | 'unlocked' } | { kind: 'levelReached'; level: number };

type NoticesState = {
  hasWriteFailed: boolean;
  hasQuarantinedRecords: boolean;
  /** The queue of MilestoneToast, oldest first. */
  milestones: Milestone[];
};

const initialState: NoticesState = {
  hasWriteFailed: false,
  hasQuarantinedRecords: false,
  milestones: [],
};

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    writeFailureChanged: (state, action: PayloadAction<boolean>) => {
      state.hasWriteFailed = action.payload;
    },
    quarantineNoticeDismissed: state => {
      state.hasQuarantinedRecords = false;
    },
    milestoneReached: (state, action: PayloadAction<Milestone>) => {
      state.milestones.push(action.payload);
    },
    milestoneShown: state => {
      state.milestones.shift();
    },
  },
  extraReducers: builder => {
    builder.addCase(recordsReplaced, ({ hasWriteFailed }) => ({ ...initialState, hasWriteFailed }));
  },
});

export const { writeFailureChanged, quarantineNoticeDismissed, milestoneReached, milestoneShown } =
  noticesSlice.actions;
