import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { recordsReplaced } from './recordsReplaced';
import { reduceProgress } from '../../domain/progress/applyEvent';
import { createProgress } from '../../domain/progress/createProgress';
import type { ProgressEvent } from '../../domain/types/events';
import type { Progress } from '../../domain/types/progress';

export const eventAppended = createAction<ProgressEvent>('progress/eventAppended');

/** Not a `createSlice` reducer: Immer's drafts and deep freeze double the cost of an answer. */
export function progressReducer(progress = createProgress(), action: UnknownAction): Progress {
  if (eventAppended.match(action)) return reduceProgress(progress, action.payload);
  return recordsReplaced.match(action) ? action.payload.progress : progress;
}
