import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { DayRecord } from '../../models/dayRecord';
import { canFreezeDate, type DayRuleContext, findRecentGap } from '../../models/dayRules';
import { getDayStatus } from '../../models/dayStatus';
import type { History } from '../../models/insights';
import { getFreeWindowStartDate, isDateLocked } from '../../models/limits';
import { findUnansweredYesterday, getQuestionDate } from '../../models/questionDate';
import {
  countRecords,
  findFirstRecordDate,
  findRecord,
  listRecordsInRange,
  type RecordsByYear,
} from '../../models/recordsByYear';
import { findStreaks, joinStreaks, summarizeStreaks } from '../../models/streak';
import { type DateKey, getEarlierDate, getLaterDate } from '../../utils/dateKey';
import { selectIsPro } from '../billing/entitlementSlice';
import { selectTimeOfDay, selectTimeZone, selectToday } from '../device/deviceSlice';
import { selectOnboardingDate } from '../settings/settingsSlice';
import type { RootState } from '../types';
import { selectWaitItems } from '../urges/waitItemsSlice';

export const selectRecordsByYear = (state: RootState): RecordsByYear => state.recordsByYear;

export const selectRecordCount = createSelector([selectRecordsByYear], countRecords);

export const selectDayRecord = (state: RootState, date: DateKey): DayRecord | undefined =>
  findRecord(state.recordsByYear, date);

export const selectTodayRecord = (state: RootState): DayRecord | undefined =>
  selectDayRecord(state, selectToday(state));

export const selectDayRuleContext = createSelector(
  [selectRecordsByYear, selectToday, selectIsPro],
  (recordsByYear, today, isPro): DayRuleContext => ({ recordsByYear, today, isPro }),
);

export const selectCanFreezeDate = createSelector(
  [(_state: RootState, date: DateKey) => date, selectDayRuleContext],
  canFreezeDate,
);

export const selectIsDateLocked = (state: RootState, date: DateKey): boolean =>
  isDateLocked(date, selectToday(state), selectIsPro(state));

// Memoised per year, so an answer rescans only the year that it changed.
const findYearStreaks = weakMapMemoize(findStreaks);

export const selectStreakSummary = createSelector(
  [selectRecordsByYear, selectToday],
  (recordsByYear, today) => {
    const streaksByYear = Object.values(recordsByYear).map((records) =>
      findYearStreaks(records, today),
    );
    const isTodayAnswered = findRecord(recordsByYear, today) !== undefined;
    return summarizeStreaks(joinStreaks(streaksByYear), today, isTodayAnswered);
  },
);

const selectIsAnswered = createSelector(
  [selectRecordsByYear],
  (recordsByYear) => (date: DateKey) => findRecord(recordsByYear, date) !== undefined,
);

export const selectQuestionDate = createSelector(
  [selectToday, selectTimeOfDay, selectOnboardingDate, selectIsAnswered],
  (date, time, onboardingDate, isAnswered) =>
    getQuestionDate({ date, time }, onboardingDate, isAnswered),
);

export const selectUnansweredYesterday = createSelector(
  [selectToday, selectOnboardingDate, selectIsAnswered],
  findUnansweredYesterday,
);

/** The first date of the user's history: the onboarding date or an earlier record. */
export const selectHistoryStartDate = createSelector(
  [selectRecordsByYear, selectOnboardingDate],
  (recordsByYear, onboardingDate) =>
    getEarlierDate(findFirstRecordDate(recordsByYear) ?? onboardingDate, onboardingDate),
);

export const selectRecentGap = createSelector(
  [selectRecordsByYear, selectToday, selectOnboardingDate],
  (recordsByYear, today, onboardingDate) =>
    findRecentGap(
      recordsByYear,
      today,
      getLaterDate(onboardingDate, getFreeWindowStartDate(today)),
    ),
);

export const selectHistory = createSelector(
  [selectRecordsByYear, selectWaitItems, selectToday, selectTimeZone],
  (recordsByYear, waitItems, today, timeZone): History => ({
    recordsByYear,
    waitItems,
    today,
    timeZone,
  }),
);

export const selectGetDayStatus = createSelector(
  [selectHistoryStartDate, selectDayRuleContext],
  (historyStartDate, context) => (date: DateKey) => getDayStatus(date, historyStartDate, context),
);

/** The records from `startDate` to `endDate` that are neither locked nor in the future. */
export const selectVisibleRecords = createSelector(
  [
    selectDayRuleContext,
    (_state: RootState, startDate: DateKey) => startDate,
    (_state: RootState, _startDate: DateKey, endDate: DateKey) => endDate,
  ],
  ({ recordsByYear, today, isPro }, startDate, endDate) =>
    listRecordsInRange(recordsByYear, startDate, endDate).filter(
      ({ date }) => date <= today && !isDateLocked(date, today, isPro),
    ),
);
