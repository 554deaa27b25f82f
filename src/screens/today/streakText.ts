import { getNextMilestone, isMilestone } from '../../models/milestone';
import { getLongestDayCount, type StreakSummary } from '../../models/streak';
import { formatCount } from '../../utils/formatCount';

const MILESTONE_NAMES: Partial<Record<number, string>> = {
  7: 'a week',
  14: 'two weeks',
  365: 'a year',
};

function formatMilestone(dayCount: number): string {
  return MILESTONE_NAMES[dayCount] ?? `${dayCount} days`;
}

/** Describes a milestone or a new best that the latest day of the current streak reached. */
export function describeAchievement({ currentStreak, streaks }: StreakSummary): string | undefined {
  const previousBest = getLongestDayCount(streaks.slice(0, -1));
  if (previousBest > 0 && currentStreak === previousBest + 1) return 'That’s a new best.';
  return isMilestone(currentStreak) ? `That makes ${formatMilestone(currentStreak)}.` : undefined;
}

export function describeBestProgress({ currentStreak, bestStreak }: StreakSummary): string {
  if (currentStreak === 0) return 'One kept day starts a new run';
  if (currentStreak === bestStreak) return 'Your best run so far';
  return `${formatCount(bestStreak - currentStreak, 'day')} to match your best`;
}

export function describeNextMilestone(currentStreak: number): string {
  const milestone = getNextMilestone(currentStreak);
  const remainingCount = milestone - currentStreak;
  if (remainingCount === 1) return `One more makes ${formatMilestone(milestone)}.`;
  return `${remainingCount} more days to a run of ${milestone}.`;
}
