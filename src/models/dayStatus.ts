import type { DateKey } from '../utils/dateKey';
import type { DayState } from './dayRecord';
import type { DayRuleContext } from './dayRules';
import { isDateLocked } from './limits';
import { findRecord } from './recordsByYear';

/** What a calendar cell shows. A locked or future day reveals no state, even if it has a record. */
export type DayStatus = DayState | 'locked' | 'future' | 'beforeHistory';

export function getDayStatus(
  date: DateKey,
  historyStartDate: DateKey,
  { recordsByYear, today, isPro }: DayRuleContext,
): DayStatus {
  if (date > today) return 'future';
  if (date < historyStartDate) return 'beforeHistory';
  if (isDateLocked(date, today, isPro)) return 'locked';
  return findRecord(recordsByYear, date)?.state ?? 'unanswered';
}
