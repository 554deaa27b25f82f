import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createStructuredSelector } from 'reselect';

import type { AppData } from '../../models/appData';
import type { RootState } from '../types';

export type StorageStatus = 'loading' | 'ready' | 'unreadable' | 'damaged' | 'newerFormat';

type StorageState = {
  /** Changes are written only while the status is `ready`. */
  status: StorageStatus;
  damagedNames: string[];
  hasRecoveryValues: boolean;
  hasSaveError: boolean;
};

const initialState: StorageState = {
  status: 'loading',
  damagedNames: [],
  hasRecoveryValues: false,
  hasSaveError: false,
};

const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storageStateChanged(state, action: PayloadAction<Partial<StorageState>>) {
      Object.assign(state, action.payload);
    },
    saveFailed(state) {
      state.hasSaveError = true;
    },
  },
});

export const storageReducer = storageSlice.reducer;
export const { storageStateChanged, saveFailed } = storageSlice.actions;

export const selectStorageState = (state: RootState): StorageState => state.storage;
export const selectIsStorageReady = (state: RootState): boolean => state.storage.status === 'ready';

export const selectAppData: (state: RootState) => AppData =
  createStructuredSelector.withTypes<RootState>()({
    categories: (state) => state.categories,
    checklist: (state) => state.checklist,
    waitItems: (state) => state.waitItems,
    urgeSession: (state) => state.urgeSession,
    challenges: (state) => state.challenges,
    settings: (state) => state.settings,
    widgetInbox: (state) => state.widgetInbox,
    recordsByYear: (state) => state.recordsByYear,
  });
