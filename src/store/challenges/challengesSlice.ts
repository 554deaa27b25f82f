import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Challenge } from '../../models/challenge';
import type { ChallengeFields } from '../../models/challengeForm';
import { calculateChallengeProgress, getChallengePhase } from '../../models/challengeProgress';
import { canAddChallenge } from '../../models/limits';
import { countDaysBetween } from '../../utils/dateKey';
import type { Result } from '../../utils/result';
import { upsertById } from '../../utils/upsertById';
import { appDataLoaded } from '../actions';
import { selectIsPro } from '../billing/entitlementSlice';
import { selectHistory } from '../days/daySelectors';
import { selectToday } from '../device/deviceSlice';
import type { AppThunk, RootState } from '../types';

const challengesSlice = createSlice({
  name: 'challenges',
  initialState: [] as Challenge[],
  reducers: {
    challengeSaved: (state, action: PayloadAction<Challenge>) => upsertById(state, action.payload),
    challengeDeleted: (state, action: PayloadAction<string>) =>
      state.filter(({ id }) => id !== action.payload),
  },
  extraReducers: (builder) =>
    builder.addCase(appDataLoaded, (_state, action) => action.payload.challenges),
});

export const challengesReducer = challengesSlice.reducer;
export const { challengeSaved, challengeDeleted } = challengesSlice.actions;

/** Sorted by start date, latest first. */
export const selectChallenges = createSelector(
  [(state: RootState) => state.challenges],
  (challenges) =>
    [...challenges].sort((left, right) => countDaysBetween(left.startDate, right.startDate)),
);

export const selectChallengeProgress = createSelector(
  [selectChallenges, selectHistory],
  (challenges, history) =>
    challenges.map((challenge) => calculateChallengeProgress(challenge, history)),
);

/** When challenges overlap, this is the one that started last. */
export const selectActiveChallengeProgress = createSelector(
  [selectChallenges, selectHistory],
  (challenges, history) => {
    const active = challenges.find(
      (challenge) => getChallengePhase(challenge, history.today) === 'active',
    );
    return active && calculateChallengeProgress(active, history);
  },
);

export const selectCanAddChallenge = (state: RootState): boolean =>
  canAddChallenge(selectIsPro(state));

/** Adds a challenge when `challenge` is undefined. Editing stays possible after Pro has lapsed. */
export function saveChallenge(
  challenge: Challenge | undefined,
  fields: ChallengeFields,
): AppThunk<Result<'challenges'>> {
  return (dispatch, getState, { system }) => {
    if (!challenge && !selectCanAddChallenge(getState()))
      return { ok: false, reason: 'challenges' };
    dispatch(
      challengeSaved({
        ...(challenge ?? { id: system.generateId(), status: 'active' }),
        ...fields,
      }),
    );
    return { ok: true };
  };
}

export function abandonChallenge(challenge: Challenge): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      challengeSaved({ ...challenge, status: 'abandoned', abandonedDate: selectToday(getState()) }),
    );
  };
}
