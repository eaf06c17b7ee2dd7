import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { sliceReducers } from './sliceReducers';
import type { Catalog } from '../content/catalog';
import type { Database } from '../database/Database';
import type { Services } from '../services/Services';

type SliceReducers = typeof sliceReducers;

export type RootState = { [Name in keyof SliceReducers]: ReturnType<SliceReducers[Name]> } & {
  catalog: Catalog;
};

export type ThunkContext = { services: Services; database: Database };

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
