import type { AnsweredState } from '../models/dayRecord';
import { WEEKDAY_NAMES } from '../utils/dateKey';

const ANSWERED_TEXT: Record<AnsweredState, { title: string; summary: string }> = {
  kept: { title: 'Today is kept', summary: 'Kept today' },
  essentials: { title: 'Essentials only', summary: 'Essentials today' },
  frozen: { title: 'Today is frozen', summary: 'Frozen today' },
  spent: { title: 'Today is spent', summary: 'Spent today' },
};

/** Plain data, because the iOS layout receives it as props. */
export const WIDGET_TEXT = {
  appName: 'Unspent',
  setupMessage: 'Open the app to start your run.',
  setupAction: 'Get started',
  streakUnit: 'day run',
  best: 'Best',
  unanswered: 'Unanswered',
  changeAnswer: 'Change answer',
  questionPrefixes: {
    small: 'Buy anything unnecessary',
    medium: 'Did you buy anything unnecessary',
  },
  weekdayNames: WEEKDAY_NAMES,
  answers: {
    kept: { label: 'No', accessibilityLabel: 'No, I bought nothing unnecessary' },
    spent: { label: 'Yes', accessibilityLabel: 'Yes, I bought something unnecessary' },
  },
  answered: ANSWERED_TEXT,
};
