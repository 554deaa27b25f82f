import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { canUseDialFinish } from '../../models/limits';
import {
  DEFAULT_SETTINGS,
  type DialFinish,
  FREE_DIAL_FINISH,
  type Settings,
} from '../../models/settings';
import { type DateKey, getEarlierDate } from '../../utils/dateKey';
import type { Result } from '../../utils/result';
import { appDataLoaded } from '../actions';
import { selectIsPro } from '../billing/entitlementSlice';
import { selectToday } from '../device/deviceSlice';
import type { AppThunk, RootState } from '../types';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(appDataLoaded, (_state, action) => action.payload.settings),
});

export const settingsReducer = settingsSlice.reducer;
export const { settingsChanged } = settingsSlice.actions;

export const selectSettings = (state: RootState): Settings => state.settings;
export const selectCurrency = (state: RootState): string => state.settings.currency;
export const selectIsOnboarded = (state: RootState): boolean => state.settings.onboarded;

/** At most today, in case the clock was ahead during onboarding. */
export function selectOnboardingDate(state: RootState): DateKey {
  const today = selectToday(state);
  return getEarlierDate(state.settings.onboardingDate ?? today, today);
}

/** The finish to draw. The stored choice is retained while Pro has lapsed. */
export function selectDialFinish(state: RootState): DialFinish {
  const { dialFinish } = state.settings;
  return canUseDialFinish(dialFinish, selectIsPro(state)) ? dialFinish : FREE_DIAL_FINISH;
}

export function completeOnboarding(): AppThunk {
  return (dispatch, getState) => {
    dispatch(settingsChanged({ onboarded: true, onboardingDate: selectToday(getState()) }));
  };
}

export function setDialFinish(dialFinish: DialFinish): AppThunk<Result<'dialFinishes'>> {
  return (dispatch, getState) => {
    if (!canUseDialFinish(dialFinish, selectIsPro(getState()))) {
      return { ok: false, reason: 'dialFinishes' };
    }
    dispatch(settingsChanged({ dialFinish }));
    return { ok: true };
  };
}
