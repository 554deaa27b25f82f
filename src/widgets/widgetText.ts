import type { AnsweredState } from '../models/dayRecord';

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
  runUnit: 'day run',
  best: 'Best',
  unanswered: 'Unanswered',
  changeAnswer: 'Change answer',
  questions: {
    today: {
      small: 'Buy anything unnecessary today?',
      medium: 'Did you buy anything unnecessary today?',
    },
    yesterday: {
      small: 'Buy anything unnecessary yesterday?',
      medium: 'Did you buy anything unnecessary yesterday?',
    },
  },
  answers: {
    kept: { label: 'No', accessibilityLabel: 'No, I bought nothing unnecessary' },
    spent: { label: 'Yes', accessibilityLabel: 'Yes, I bought something unnecessary' },
  },
  answered: ANSWERED_TEXT,
};
