import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type Entitlement, isProActive, NO_ENTITLEMENT } from '../../models/entitlement';
import { selectNow } from '../device/deviceSlice';
import type { RootState } from '../types';

const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: NO_ENTITLEMENT,
  reducers: {
    entitlementChanged: (_state, action: PayloadAction<Entitlement>) => action.payload,
  },
});

export const entitlementReducer = entitlementSlice.reducer;
export const { entitlementChanged } = entitlementSlice.actions;

export const selectEntitlement = (state: RootState): Entitlement => state.entitlement;
export const selectIsPro = (state: RootState): boolean =>
  isProActive(state.entitlement, selectNow(state));
