import { buildKeptRecords, buildRecord, buildWaitItem } from '../../test/builders';
import type { Challenge } from './challenge';
import {
  calculateChallengeProgress,
  getChallengePhase,
  getPresetPeriod,
} from './challengeProgress';
import { upsertRecords } from './recordsByYear';

const LEAP_YEAR: Challenge = {
  id: 'year',
  name: 'No-buy year',
  startDate: '2028-01-01',
  lengthDays: 366,
  status: 'active',
};

describe('getChallengePhase', () => {
  it.each([
    ['2027-12-31', 'upcoming'],
    ['2028-01-01', 'active'],
    ['2028-12-31', 'active'],
    ['2029-01-01', 'done'],
  ])('on %s returns %s', (today, expected) => {
    expect(getChallengePhase(LEAP_YEAR, today)).toBe(expected);
  });
});

describe('calculateChallengeProgress', () => {
  it('counts 366 days across 29 February', () => {
    const recordsByYear = upsertRecords({}, buildKeptRecords('2027-12-01', '2029-01-31'));

    const progress = calculateChallengeProgress(LEAP_YEAR, {
      recordsByYear,
      waitItems: [],
      today: '2029-02-01',
      timeZone: 'UTC',
    });

    expect(progress).toMatchObject({ endDate: '2028-12-31', noSpendDayCount: 366 });
  });

  it('counts only the savings within its dates', () => {
    const recordsByYear = upsertRecords({}, [
      buildRecord('2027-12-31', 'kept', { savedAmount: 1 }),
      buildRecord('2028-01-01', 'kept', { savedAmount: 5 }),
    ]);
    const waitItems = ['2027-12-31T23:59Z', '2028-01-02T10:00Z'].map((instant) =>
      buildWaitItem(instant, '2027-12-01T00:00Z', {
        status: 'letGo',
        price: 20,
        resolvedAt: Date.parse(instant),
      }),
    );

    const progress = calculateChallengeProgress(LEAP_YEAR, {
      recordsByYear,
      waitItems,
      today: '2028-01-02',
      timeZone: 'UTC',
    });

    expect(progress.savings.totalAmount).toBe(25);
  });
});

describe('getPresetPeriod', () => {
  it.each([
    ['year', '2027-03-01', { startDate: '2027-03-01', lengthDays: 366 }],
    ['month', '2028-02-10', { startDate: '2028-02-01', lengthDays: 29 }],
  ] as const)('includes 29 February in the %s preset', (preset, today, expected) => {
    expect(getPresetPeriod(preset, today)).toEqual(expected);
  });
});
