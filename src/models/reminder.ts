import { type DateKey, listDates, shiftDate } from '../utils/dateKey';
import type { LocalDateTime, TimeOfDay } from '../utils/zonedTime';
import { QUESTION_CUTOFF_TIME } from './questionDate';

/** iOS retains at most 64 pending notification requests; the rest go to the urge tools. */
export const REMINDER_COUNT = 50;
export const REMINDER_ID_PREFIX = 'reminder-';

/** `date` is the day that the reminder asks about. */
export type Reminder = { id: string; date: DateKey; fireAt: LocalDateTime };

export function getReminderId(date: DateKey): string {
  return `${REMINDER_ID_PREFIX}${date}`;
}

export function isReminderId(id: string): boolean {
  return id.startsWith(REMINDER_ID_PREFIX);
}

/** Plans one reminder per upcoming date, because a repeating trigger cannot skip a day. */
export function planReminders(
  time: TimeOfDay,
  answeredDates: readonly DateKey[],
  now: LocalDateTime,
): Reminder[] {
  const firstFireDate = time > now.time ? now.date : shiftDate(now.date, 1);
  return listDates(firstFireDate, shiftDate(firstFireDate, REMINDER_COUNT - 1))
    .map((fireDate) => {
      const date = time < QUESTION_CUTOFF_TIME ? shiftDate(fireDate, -1) : fireDate;
      return { id: getReminderId(date), date, fireAt: { date: fireDate, time } };
    })
    .filter(({ date }) => !answeredDates.includes(date));
}
