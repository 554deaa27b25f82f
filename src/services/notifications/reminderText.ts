import { type DateKey, getWeekday, WEEKDAY_NAMES } from '../../utils/dateKey';

/** Names the weekday, because a reminder may be read on a later day. */
export function formatReminderText(date: DateKey): string {
  return `Did you buy anything unnecessary on ${WEEKDAY_NAMES[getWeekday(date)]}?`;
}
