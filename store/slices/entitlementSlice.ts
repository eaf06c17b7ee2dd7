import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type Entitlement, FREE_ENTITLEMENT } from '../../domain/types/entitlement';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: FREE_ENTITLEMENT,
  reducers: {
    entitlementChanged: (_, action: PayloadAction<Entitlement>) => action.payload,
  },
});

export const { entitlementChanged } = entitlementSlice.actions;
