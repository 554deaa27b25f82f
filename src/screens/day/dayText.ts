import type { AnsweredState } from '../../models/dayRecord';

/** Each phrase completes "Today is …" and "Saved as …". */
export const STATE_PHRASES: Record<AnsweredState, string> = {
  kept: 'kept',
  essentials: 'essentials only',
  frozen: 'frozen',
  spent: 'spent',
};

export const VIOLATION_MESSAGES = {
  futureDate: 'That day hasn’t come yet.',
  answeredPastDate: 'A freeze is for today or for a day you didn’t answer.',
};
