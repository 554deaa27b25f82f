import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { canAddWaitItem } from '../../models/limits';
import {
  applyWaitDecision,
  countLetGoItems,
  countReadyItems,
  createWaitItem,
  isWaitItemOpen,
  listOpenItems,
  sumLetGoPrices,
  type WaitDecision,
  type WaitItem,
  type WaitItemFields,
} from '../../models/waitItem';
import type { Result } from '../../utils/result';
import { upsertById } from '../../utils/upsertById';
import { appDataLoaded } from '../actions';
import { selectIsPro } from '../billing/entitlementSlice';
import { selectNow } from '../device/deviceSlice';
import type { AppThunk, RootState } from '../types';

const waitItemsSlice = createSlice({
  name: 'waitItems',
  initialState: [] as WaitItem[],
  reducers: {
    waitItemSaved: (state, action: PayloadAction<WaitItem>) => upsertById(state, action.payload),
    waitItemDeleted: (state, action: PayloadAction<string>) =>
      state.filter(({ id }) => id !== action.payload),
  },
  extraReducers: (builder) =>
    builder.addCase(appDataLoaded, (_state, action) => action.payload.waitItems),
});

export const waitItemsReducer = waitItemsSlice.reducer;
export const { waitItemSaved, waitItemDeleted } = waitItemsSlice.actions;

export const selectWaitItems = (state: RootState): WaitItem[] => state.waitItems;

export const selectOpenWaitItems = createSelector([selectWaitItems], listOpenItems);

export const selectReadyItemCount = createSelector(
  [selectOpenWaitItems, selectNow],
  countReadyItems,
);

export const selectResolvedWaitItems = createSelector([selectWaitItems], (items) =>
  items
    .filter((item) => !isWaitItemOpen(item))
    .sort((left, right) => (right.resolvedAt ?? 0) - (left.resolvedAt ?? 0)),
);

export const selectLetGoSummary = createSelector([selectWaitItems], (items) => ({
  itemCount: countLetGoItems(items),
  totalAmount: sumLetGoPrices(items),
}));

export const selectCanAddWaitItem = (state: RootState): boolean =>
  canAddWaitItem(selectOpenWaitItems(state).length, selectIsPro(state));

/** Adds an item when `item` is undefined. Editing does not restart the wait. */
export function saveWaitItem(
  item: WaitItem | undefined,
  fields: WaitItemFields,
): AppThunk<Result<'waitItems'>> {
  return (dispatch, getState, { clock, system }) => {
    if (!item && !selectCanAddWaitItem(getState())) return { ok: false, reason: 'waitItems' };
    const savedItem = item
      ? { ...item, ...fields }
      : createWaitItem(system.generateId(), fields, clock.getNow());
    dispatch(waitItemSaved(savedItem));
    return { ok: true };
  };
}

export function decideWaitItem(item: WaitItem, decision: WaitDecision): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(waitItemSaved(applyWaitDecision(item, decision, clock.getNow())));
  };
}
