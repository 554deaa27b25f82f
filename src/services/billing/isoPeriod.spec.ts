import { countPeriodDays, isoPeriodSchema } from './isoPeriod';

describe('countPeriodDays', () => {
  it.each([
    ['P7D', 7],
    ['P1W', 7],
    ['P4W2D', 30],
    ['P2M', 60],
    ['P1Y', 365],
  ])('maps %s to %i', (isoPeriod, expected) => {
    expect(countPeriodDays(isoPeriod)).toBe(expected);
  });
});

describe('isoPeriodSchema', () => {
  it.each(['', 'P', 'P7', '7D', 'PT5M'])('rejects "%s"', (text) => {
    expect(isoPeriodSchema.safeParse(text).success).toBe(false);
  });
});
