import type { Middleware } from '@reduxjs/toolkit';

import type { Database } from '../database/Database';
import { eventAppended } from './slices/progressSlice';
import { recordsReplaced } from './slices/recordsReplaced';
import type { RootState } from './types';

/** Writes each change of a stored record to `database`, in the order of the actions. */
export function createPersistenceMiddleware(database: Database): Middleware<object, RootState> {
  return store => next => action => {
    const previousState = store.getState();
    const result = next(action);
    if (recordsReplaced.match(action)) return result;

    const { progress, settings, entitlement } = store.getState();
    if (eventAppended.match(action)) database.appendEvent(action.payload, progress);
    if (settings !== previousState.settings && settings.isOnboarded) {
      database.saveSettings(settings.values);
    }
    if (entitlement !== previousState.entitlement) database.saveEntitlement(entitlement);
    return result;
  };
}
