export const MILESTONES = [3, 7, 14, 30, 60, 100, 180];
export const MILESTONE_INTERVAL = 365;

/** Returns the smallest milestone that is at least `dayCount`. */
function getTargetMilestone(dayCount: number): number {
  return (
    MILESTONES.find((milestone) => milestone >= dayCount) ??
    Math.ceil(dayCount / MILESTONE_INTERVAL) * MILESTONE_INTERVAL
  );
}

export function getNextMilestone(dayCount: number): number {
  return getTargetMilestone(dayCount + 1);
}

export function isMilestone(dayCount: number): boolean {
  return getTargetMilestone(dayCount) === dayCount;
}

/** Returns the dial's fill from 0 to 1. It is 1 on the day that a milestone is reached. */
export function calculateMilestoneProgress(dayCount: number): number {
  return dayCount / getTargetMilestone(dayCount);
}
