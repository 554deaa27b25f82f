import type { AnsweredState, DayRecord } from '../src/models/dayRecord';
import { createWaitItem, type WaitItem } from '../src/models/waitItem';
import { listDates } from '../src/utils/dateKey';

export function buildRecord(
  date: string,
  state: AnsweredState,
  fields: Partial<DayRecord> = {},
): DayRecord {
  return { date, state, categoryIds: [], source: 'app', updatedAt: 0, ...fields };
}

export function buildKeptRecords(startDate: string, endDate: string): DayRecord[] {
  return listDates(startDate, endDate).map((date) => buildRecord(date, 'kept'));
}

/** `createdAt` is an ISO 8601 instant. */
export function buildWaitItem(
  name: string,
  createdAt: string,
  fields: Partial<WaitItem> = {},
): WaitItem {
  return { ...createWaitItem(name, { name }, Date.parse(createdAt)), ...fields };
}
