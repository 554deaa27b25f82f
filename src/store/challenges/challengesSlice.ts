import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Challenge } from '../../models/challenge';
import type { ChallengeFields } from '../../models/challengeForm';
import {
  calculateChallengeProgress,
  type ChallengePhase,
  getChallengeEndDate,
  getChallengePhase,
} from '../../models/challengeProgress';
import { canAddChallenge } from '../../models/limits';
import { countDaysBetween, shiftDate } from '../../utils/dateKey';
import type { Result } from '../../utils/result';
import { upsertById } from '../../utils/upsertById';
import { appDataLoaded } from '../actions';
import { selectIsPro } from '../billing/entitlementSlice';
import { selectHistory } from '../days/daySelectors';
import { selectToday } from '../device/deviceSlice';
import type { AppThunk, RootState } from '../types';

const RESULT_DISPLAY_DAY_COUNT = 3;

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

/** The active challenge that started last, or else one that ended in the last few days. */
export const selectCurrentChallengeProgress = createSelector(
  [selectChallenges, selectHistory],
  (challenges, history) => {
    const filterByPhase = (phase: ChallengePhase): Challenge[] =>
      challenges.filter((challenge) => getChallengePhase(challenge, history.today) === phase);
    const minEndDate = shiftDate(history.today, -RESULT_DISPLAY_DAY_COUNT);
    const current =
      filterByPhase('active')[0] ??
      filterByPhase('done').find((challenge) => getChallengeEndDate(challenge) >= minEndDate);
    return current && calculateChallengeProgress(current, history);
  },
);

export const selectCanAddChallenge = (state: RootState): boolean =>
  canAddChallenge(selectIsPro(state));

/** Adds a challenge when `challenge` is undefined. Changing the dates of one counts as adding. */
export function saveChallenge(
  challenge: Challenge | undefined,
  fields: ChallengeFields,
): AppThunk<Result<'challenges'>> {
  return (dispatch, getState, { system }) => {
    const isNewPeriod =
      challenge?.startDate !== fields.startDate || challenge.lengthDays !== fields.lengthDays;
    if (isNewPeriod && !selectCanAddChallenge(getState()))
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
