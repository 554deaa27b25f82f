import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { DayRecord } from '../../models/dayRecord';
import { type RecordsByYear, removeRecords, upsertRecords } from '../../models/recordsByYear';
import type { DateKey } from '../../utils/dateKey';
import { appDataLoaded } from '../actions';

export const dayRecordsSaved = createAction<DayRecord[]>('days/saved');
export const dayRecordsDeleted = createAction<DateKey[]>('days/deleted');

// A plain reducer, because Immer would traverse and freeze the whole history at launch.
export function recordsByYearReducer(
  state: RecordsByYear = {},
  action: UnknownAction,
): RecordsByYear {
  if (appDataLoaded.match(action)) return action.payload.recordsByYear;
  if (dayRecordsSaved.match(action)) return upsertRecords(state, action.payload);
  if (dayRecordsDeleted.match(action)) return removeRecords(state, action.payload);
  return state;
}
