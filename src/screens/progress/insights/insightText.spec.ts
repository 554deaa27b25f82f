import { describeTrend, describeWeekdayPattern, formatRate } from './insightText';

function buildBuckets(counts: [matchCount: number, answeredCount: number][]) {
  return counts.map(([matchCount, answeredCount], key) => ({ key, matchCount, answeredCount }));
}

describe('describeWeekdayPattern', () => {
  it('claims no pattern from a tie', () => {
    expect(
      describeWeekdayPattern(
        buildBuckets([
          [2, 4],
          [3, 6],
          [0, 4],
        ]),
        String,
      ),
    ).toBe('No single weekday stands out for spending.');
  });

  it('claims no pattern from one spent day', () => {
    expect(
      describeWeekdayPattern(
        buildBuckets([
          [1, 4],
          [0, 4],
        ]),
        String,
      ),
    ).toMatch(/No pattern yet/);
  });

  it('claims no pattern from two answers per weekday', () => {
    expect(
      describeWeekdayPattern(
        buildBuckets([
          [2, 2],
          [0, 2],
        ]),
        String,
      ),
    ).toMatch(/No pattern yet/);
  });
});

describe('describeTrend', () => {
  it('qualifies the best month when a month with too few days is higher', () => {
    const buckets = [
      { key: 'May', matchCount: 20, answeredCount: 31 },
      { key: 'June', matchCount: 25, answeredCount: 30 },
      { key: 'July', matchCount: 2, answeredCount: 2 },
    ];

    expect(describeTrend(buckets, 'month', String)).toBe(
      'June is your best month with a week or more answered.',
    );
  });
});

describe('formatRate', () => {
  it('does not round 364 of 365 up to 100%', () => {
    expect(formatRate(364 / 365)).toBe('99%');
  });
});
