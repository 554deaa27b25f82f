import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  cancelSession,
  syncSessionToClock,
  createUrgeSession,
  pauseSession,
  resumeSession,
  type UrgeSession,
} from '../../models/urgeSession';
import { appDataLoaded } from '../actions';
import { deviceSampled } from '../device/deviceSlice';
import type { AppThunk, RootState } from '../types';

const urgeSessionSlice = createSlice({
  name: 'urgeSession',
  initialState: null as UrgeSession | null,
  reducers: {
    urgeSessionChanged: (_state, action: PayloadAction<UrgeSession>) => action.payload,
  },
  extraReducers: (builder) =>
    builder
      .addCase(appDataLoaded, (_state, action) => action.payload.urgeSession)
      .addCase(
        deviceSampled,
        (state, action) => state && syncSessionToClock(state, action.payload.now),
      ),
});

export const urgeSessionReducer = urgeSessionSlice.reducer;
const { urgeSessionChanged } = urgeSessionSlice.actions;

export const selectUrgeSession = (state: RootState): UrgeSession | null => state.urgeSession;

function updateSession(update: (session: UrgeSession, now: number) => UrgeSession): AppThunk {
  return (dispatch, getState, { clock }) => {
    const session = selectUrgeSession(getState());
    if (session) dispatch(urgeSessionChanged(update(session, clock.getNow())));
  };
}

export function startUrgeTimer(): AppThunk {
  return (dispatch, _getState, { clock, system }) => {
    dispatch(urgeSessionChanged(createUrgeSession(system.generateId(), clock.getNow())));
  };
}

export const pauseUrgeTimer = (): AppThunk => updateSession(pauseSession);
export const resumeUrgeTimer = (): AppThunk => updateSession(resumeSession);
export const cancelUrgeTimer = (): AppThunk => updateSession(cancelSession);
