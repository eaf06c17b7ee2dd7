import {
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { createPersistenceMiddleware } from './persistenceMiddleware';
import { sliceReducers } from './sliceReducers';
import { loadCatalog } from '../content/catalog';
import type { ContentPack } from '../content/ContentPack';
import { MIGRATIONS } from '../database/migrations';
import { openDatabase } from '../database/openDatabase';
import { DEFAULT_SETTINGS } from '../domain/types/settings';
import type { Services } from '../services/Services';
import { createDeviceState } from './slices/deviceSlice';
import { writeFailureChanged } from './slices/noticesSlice';
import type { RootState, ThunkContext } from './types';

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Loads the stored records and the content, and returns the store. Rejects as `openDatabase` does. */
export async function openStore(services: Services, contentPack: ContentPack): Promise<AppStore> {
  const { storage, digestText, logError } = services;
  const { database, settings, entitlement, progress, hasQuarantinedRecords } = await openDatabase({
    storage,
    digestText,
    logError,
    migrations: MIGRATIONS,
  });
  const catalog = loadCatalog(contentPack, logError);

  const store = configureStore({
    // The catalog never changes. It is part of the state so that selectors can join it to progress.
    reducer: { ...sliceReducers, catalog: () => catalog },
    preloadedState: {
      settings: {
        isOnboarded: settings !== null,
        values: settings ?? { ...DEFAULT_SETTINGS, locale: services.getDeviceLocale() },
      },
      progress,
      entitlement,
      device: createDeviceState(services.clock.getTimeMs()),
      notices: {
        hasWriteFailed: database.writeQueue.hasFailed,
        hasQuarantinedRecords,
        milestones: [],
      },
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, database } },
        // Both checks would walk the whole catalog on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createPersistenceMiddleware(database)),
  });

  database.writeQueue.onFailureChange = hasFailed => store.dispatch(writeFailureChanged(hasFailed));
  return store;
}
