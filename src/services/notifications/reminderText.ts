import { type DateKey, getWeekday } from '../../utils/dateKey';

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

/** Names the weekday, because a reminder may be read on a later day. */
export function formatReminderText(date: DateKey): string {
  return `Did you buy anything unnecessary on ${WEEKDAY_NAMES[getWeekday(date)]}?`;
}
