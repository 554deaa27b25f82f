import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '../types';

/** The user-initiated store operation in progress. It outlives the screen that started it. */
export type BillingOperation = 'idle' | 'purchase' | 'restore';

const billingOperationSlice = createSlice({
  name: 'billingOperation',
  initialState: 'idle' as BillingOperation,
  reducers: {
    billingOperationChanged: (_state, action: PayloadAction<BillingOperation>) => action.payload,
  },
});

export const billingOperationReducer = billingOperationSlice.reducer;
export const { billingOperationChanged } = billingOperationSlice.actions;

export const selectBillingOperation = (state: RootState): BillingOperation =>
  state.billingOperation;
