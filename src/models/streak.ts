import { countDaysBetween, type DateKey, toDayIndex } from '../utils/dateKey';
import type { DatedState } from './dayRecord';

export type Streak = { startDate: DateKey; endDate: DateKey; dayCount: number };
export type StreakSummary = { currentStreak: number; bestStreak: number; streaks: Streak[] };

/** Finds the streaks in `records` of any order, oldest first. Records after `today` do not count. */
export function findStreaks(records: readonly DatedState[], today: DateKey): Streak[] {
  const datesByDayIndex = new Map<number, DateKey>();
  for (const { date, state } of records) {
    if (state !== 'spent' && date <= today) datesByDayIndex.set(toDayIndex(date), date);
  }

  const streaks: Streak[] = [];
  datesByDayIndex.forEach((startDate, startIndex) => {
    if (datesByDayIndex.has(startIndex - 1)) return;
    let dayCount = 1;
    while (datesByDayIndex.has(startIndex + dayCount)) dayCount += 1;
    const endDate = datesByDayIndex.get(startIndex + dayCount - 1) ?? startDate;
    streaks.push({ startDate, endDate, dayCount });
  });
  return streaks.sort((left, right) => (left.startDate < right.startDate ? -1 : 1));
}

/** Concatenates the streaks of consecutive periods, merging those that cross a boundary. */
export function joinStreaks(streaksByPeriod: readonly (readonly Streak[])[]): Streak[] {
  const joined: Streak[] = [];
  for (const streaks of streaksByPeriod) {
    const last = joined[joined.length - 1];
    const first = streaks[0];
    if (last && first && countDaysBetween(last.endDate, first.startDate) === 1) {
      const dayCount = last.dayCount + first.dayCount;
      joined.splice(-1, 1, { ...last, endDate: first.endDate, dayCount }, ...streaks.slice(1));
    } else {
      joined.push(...streaks);
    }
  }
  return joined;
}

export function getLongestDayCount(streaks: readonly Streak[]): number {
  return streaks.reduce((longest, { dayCount }) => Math.max(longest, dayCount), 0);
}

/** The current streak ends today, or yesterday while today is unanswered. */
export function summarizeStreaks(
  streaks: Streak[],
  today: DateKey,
  isTodayAnswered: boolean,
): StreakSummary {
  const latest = streaks[streaks.length - 1];
  const isCurrent = latest && countDaysBetween(latest.endDate, today) === (isTodayAnswered ? 0 : 1);
  return {
    currentStreak: isCurrent ? latest.dayCount : 0,
    bestStreak: getLongestDayCount(streaks),
    streaks,
  };
}

/** Calculates the streak summary of `records`, which may be in any order. */
export function calculateStreaks(records: readonly DatedState[], today: DateKey): StreakSummary {
  const streaks = findStreaks(records, today);
  const isTodayAnswered = records.some((record) => record.date === today);
  return summarizeStreaks(streaks, today, isTodayAnswered);
}
