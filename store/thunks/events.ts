import { toLocalDate } from '../../domain/localDate';
import type { ProgressEvent, StudyDay } from '../../domain/types/events';
import { selectProfile, selectTodayLog } from '../selectors/activity';
import { selectSettings, selectToday } from '../selectors/base';
import { clockRead } from '../slices/deviceSlice';
import { milestoneReached } from '../slices/noticesSlice';
import { eventAppended } from '../slices/progressSlice';
import type { AppThunk } from '../types';

/** Returns the time, local date and daily goal that a new event carries. */
export function readEventContext(): AppThunk<StudyDay & { at: string }> {
  return (dispatch, getState, { services }) => {
    const timeMs = services.clock.getTimeMs();
    const date = toLocalDate(timeMs);
    if (date !== selectToday(getState())) dispatch(clockRead(timeMs));
    const { dailyGoal } = selectSettings(getState());
    return { at: new Date(timeMs).toISOString(), date, dailyGoal };
  };
}

/** Appends `event` to the log, and enqueues a milestone for each goal or level reached. */
export function appendEvent(event: ProgressEvent): AppThunk {
  return (dispatch, getState) => {
    const previousState = getState();
    dispatch(eventAppended(event));
    const state = getState();

    if (selectTodayLog(state)?.goalMet && !selectTodayLog(previousState)?.goalMet) {
      dispatch(milestoneReached({ kind: 'goalMet' }));
    }
    const { level } = selectProfile(state);
    if (level > selectProfile(previousState).level) {
      dispatch(milestoneReached({ kind: 'levelReached', level }));
    }
  };
}
