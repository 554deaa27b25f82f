import { applyDayChange, createPurchaseChange, type DayChange } from '../../models/dayRecord';
import { type DayViolation, findChangeViolation, findDateViolation } from '../../models/dayRules';
import { findRecord } from '../../models/recordsByYear';
import type { DateKey } from '../../utils/dateKey';
import { selectToday } from '../device/deviceSlice';
import type { AppThunk } from '../types';
import { selectDayRecord, selectDayRuleContext } from './daySelectors';
import { dayRecordsDeleted, dayRecordsSaved } from './daysSlice';

export type DayResult = { ok: true; undo(): void } | { ok: false; reason: DayViolation };

/** Returns a function that restores `dates` to their present records. */
function createUndo(dates: DateKey[]): AppThunk<() => void> {
  return (dispatch, getState) => {
    const previousRecords = dates.flatMap((date) => selectDayRecord(getState(), date) ?? []);
    return () => {
      dispatch(dayRecordsDeleted(dates));
      dispatch(dayRecordsSaved(previousRecords));
    };
  };
}

function saveDayRecords(changes: DayChange[]): AppThunk<DayResult> {
  return (dispatch, getState, { clock }) => {
    const context = selectDayRuleContext(getState());
    const reason = changes.map((change) => findChangeViolation(change, context)).find(Boolean);
    if (reason) return { ok: false, reason };

    const undo = dispatch(createUndo(changes.map(({ date }) => date)));
    const records = changes.map((change) =>
      applyDayChange(findRecord(context.recordsByYear, change.date), change, clock.getNow()),
    );
    dispatch(dayRecordsSaved(records));
    return { ok: true, undo };
  };
}

export function saveDayRecord(change: DayChange): AppThunk<DayResult> {
  return saveDayRecords([change]);
}

export function recordPurchaseToday(price: number | undefined): AppThunk<DayResult> {
  return (dispatch, getState) => {
    const today = selectToday(getState());
    return dispatch(
      saveDayRecord(createPurchaseChange(today, selectDayRecord(getState(), today), price)),
    );
  };
}

export function markDatesKept(dates: DateKey[]): AppThunk<DayResult> {
  return saveDayRecords(dates.map((date) => ({ date, state: 'kept' })));
}

export function deleteDayRecord(date: DateKey): AppThunk<DayResult> {
  return (dispatch, getState) => {
    const reason = findDateViolation(date, selectDayRuleContext(getState()));
    if (reason) return { ok: false, reason };

    const undo = dispatch(createUndo([date]));
    dispatch(dayRecordsDeleted([date]));
    return { ok: true, undo };
  };
}
