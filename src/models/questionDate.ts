import { type DateKey, shiftDate } from '../utils/dateKey';
import type { LocalDateTime, TimeOfDay } from '../utils/zonedTime';

/** Before this time, the nightly question still refers to the day that has just ended. */
export const QUESTION_CUTOFF_TIME: TimeOfDay = '04:00';

/** Returns yesterday if it is unanswered and not before `onboardingDate`. */
export function findUnansweredYesterday(
  today: DateKey,
  onboardingDate: DateKey,
  isAnswered: (date: DateKey) => boolean,
): DateKey | undefined {
  const yesterday = shiftDate(today, -1);
  return yesterday >= onboardingDate && !isAnswered(yesterday) ? yesterday : undefined;
}

/** Returns the date that the nightly question refers to at `now`. */
export function getQuestionDate(
  now: LocalDateTime,
  onboardingDate: DateKey,
  isAnswered: (date: DateKey) => boolean,
): DateKey {
  if (now.time >= QUESTION_CUTOFF_TIME) return now.date;
  return findUnansweredYesterday(now.date, onboardingDate, isAnswered) ?? now.date;
}
