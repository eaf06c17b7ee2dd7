import { deviceSlice } from './slices/deviceSlice';
import { entitlementSlice } from './slices/entitlementSlice';
import { noticesSlice } from './slices/noticesSlice';
import { progressReducer } from './slices/progressSlice';
import { settingsSlice } from './slices/settingsSlice';

export const sliceReducers = {
  settings: settingsSlice.reducer,
  progress: progressReducer,
  entitlement: entitlementSlice.reducer,
  device: deviceSlice.reducer,
  notices: noticesSlice.reducer,
};
