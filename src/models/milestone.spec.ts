import { calculateMilestoneProgress, getNextMilestone } from './milestone';

describe('getNextMilestone', () => {
  it.each([
    [0, 3],
    [3, 7],
    [12, 14],
    [180, 365],
    [365, 730],
    [1000, 1095],
  ])('maps dayCount %i to %i', (dayCount, expected) => {
    expect(getNextMilestone(dayCount)).toBe(expected);
  });
});

describe('calculateMilestoneProgress', () => {
  it.each([3, 14, 365, 730])('returns 1 on milestone %i', (dayCount) => {
    expect(calculateMilestoneProgress(dayCount)).toBe(1);
  });

  it('returns the fraction of the next milestone between milestones', () => {
    expect(calculateMilestoneProgress(15)).toBe(0.5);
  });
});
