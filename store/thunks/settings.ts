import { selectSettings } from '../selectors/base';
import { onboardingCompleted, settingsChanged } from '../slices/settingsSlice';
import type { AppThunk } from '../types';
import { appendEvent, readEventContext } from './events';

/** Changes the goal and re-evaluates today. `openDatabase` relies on the event coming first. */
export function changeDailyGoal(dailyGoal: number): AppThunk {
  return dispatch => {
    const { date } = dispatch(readEventContext());
    dispatch(appendEvent({ type: 'dailyGoalChanged', date, dailyGoal }));
    dispatch(settingsChanged({ dailyGoal }));
  };
}

export function completeOnboarding(): AppThunk {
  return (dispatch, getState) => {
    // Onboarding also follows corrupt settings, and then the log may hold an earlier goal.
    dispatch(changeDailyGoal(selectSettings(getState()).dailyGoal));
    dispatch(onboardingCompleted());
  };
}
