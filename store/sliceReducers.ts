import { deviceSlice } from './slices/deviceSlice';
import { entitlementSlice } from './slices/entitlementSlice';
import { noticesSlice } from './slices/noticesSlice';
import { progressSlice } from './slices/progressSlice';
import { settingsSlice } from './slices/settingsSlice';

export const sliceReducers = {
  settings: settingsSlice.reducer,
  progress: progressSlice.reducer,
  entitlement: entitlementSlice.reducer,
  device: deviceSlice.reducer,
  notices: noticesSlice.reducer,
};
