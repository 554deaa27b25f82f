import { buildRecord } from '../../test/builders';
import { calculateMonthlyTrend, calculateYearlyTrend } from './trends';

const RECORDS = [
  buildRecord('2026-11-29', 'kept'),
  buildRecord('2026-11-30', 'frozen'),
  buildRecord('2027-01-01', 'essentials'),
];

describe('calculateMonthlyTrend', () => {
  it('counts each month, including one without records', () => {
    expect(calculateMonthlyTrend(RECORDS)).toEqual([
      { key: '2026-11', matchCount: 1, answeredCount: 2 },
      { key: '2026-12', matchCount: 0, answeredCount: 0 },
      { key: '2027-01', matchCount: 1, answeredCount: 1 },
    ]);
  });
});

describe('calculateYearlyTrend', () => {
  it('counts each year', () => {
    expect(calculateYearlyTrend(calculateMonthlyTrend(RECORDS))).toEqual([
      { key: '2026', matchCount: 1, answeredCount: 2 },
      { key: '2027', matchCount: 1, answeredCount: 1 },
    ]);
  });
});
