import { countDaysBetween, type DateKey, shiftDate } from '../utils/dateKey';
import type { AnsweredState, DayState } from './dayRecord';
import { listRecordsInRange, type RecordsByYear } from './recordsByYear';
import type { DialFinish } from './settings';
import type { Streak, StreakSummary } from './streak';

// A time zone change moves the local date back by up to two days, and the question by one more.
const CHECKPOINT_AGE_DAY_COUNT = 4;
const MAX_DATE: DateKey = '9999-12-31';

/** The length of the streak that ends exactly on `date`, and the best streak up to `date`. */
type StreakCheckpoint = { date: DateKey; currentStreak: number; bestStreak: number };

/**
 * What the widgets show on `date`. `checkpoint` and `recentStates`, which holds every record after
 * the checkpoint, let the iOS extension advance it to another date without the history.
 */
export type WidgetSnapshot = {
  date: DateKey;
  state: DayState;
  run: number;
  best: number;
  questionDate: DateKey;
  /** `questionDate` in the region's format. Only Android shows it, so iOS does not advance it. */
  questionDateLabel: string;
  onboardingDate: DateKey;
  dialFinish: DialFinish;
  checkpoint: StreakCheckpoint;
  recentStates: Record<DateKey, AnsweredState>;
};

type WidgetContext = Pick<
  WidgetSnapshot,
  'date' | 'questionDate' | 'questionDateLabel' | 'onboardingDate' | 'dialFinish'
>;

function createCheckpoint(streaks: readonly Streak[], date: DateKey): StreakCheckpoint {
  const checkpoint = { date, currentStreak: 0, bestStreak: 0 };
  for (const { startDate, endDate, dayCount } of streaks) {
    if (startDate > date) break;
    if (endDate >= date) checkpoint.currentStreak = countDaysBetween(startDate, date) + 1;
    checkpoint.bestStreak = Math.max(
      checkpoint.bestStreak,
      endDate >= date ? checkpoint.currentStreak : dayCount,
    );
  }
  return checkpoint;
}

/** `streakSummary` must be the summary of `recordsByYear` on `context.date`. */
export function createWidgetSnapshot(
  recordsByYear: RecordsByYear,
  streakSummary: StreakSummary,
  context: WidgetContext,
): WidgetSnapshot {
  const checkpointDate = shiftDate(context.date, -CHECKPOINT_AGE_DAY_COUNT);
  const recentRecords = listRecordsInRange(recordsByYear, shiftDate(checkpointDate, 1), MAX_DATE);
  const recentStates = Object.fromEntries(recentRecords.map(({ date, state }) => [date, state]));
  return {
    ...context,
    state: recentStates[context.date] ?? 'unanswered',
    run: streakSummary.currentStreak,
    best: streakSummary.bestStreak,
    checkpoint: createCheckpoint(streakSummary.streaks, checkpointDate),
    recentStates,
  };
}
