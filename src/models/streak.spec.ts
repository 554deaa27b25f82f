import fc from 'fast-check';

import { buildKeptRecords, buildRecord } from '../../test/builders';
import { listDates, shiftDate } from '../utils/dateKey';
import { ANSWERED_STATES, type DayRecord } from './dayRecord';
import { upsertRecords } from './recordsByYear';
import { calculateStreaks, findStreaks, joinStreaks } from './streak';

const DATES = listDates('2027-12-01', '2028-03-05');

const recordsArbitrary = fc
  .array(fc.option(fc.constantFrom(...ANSWERED_STATES)), {
    minLength: DATES.length,
    maxLength: DATES.length,
  })
  .map((states) =>
    DATES.flatMap((date, index) => (states[index] ? buildRecord(date, states[index]) : [])),
  )
  .chain((records) => fc.shuffledSubarray(records, { minLength: records.length }));

function countStreakEndingOn(records: DayRecord[], date: string): number {
  const record = records.find((candidate) => candidate.date === date);
  return !record || record.state === 'spent'
    ? 0
    : 1 + countStreakEndingOn(records, shiftDate(date, -1));
}

describe('calculateStreaks', () => {
  it('ends currentStreak at yesterday while today is unanswered', () => {
    expect(
      calculateStreaks(buildKeptRecords('2027-01-18', '2027-01-20'), '2027-01-21').currentStreak,
    ).toBe(3);
  });

  it('returns currentStreak 0 when yesterday is unanswered', () => {
    expect(
      calculateStreaks(buildKeptRecords('2027-01-10', '2027-01-19'), '2027-01-21').currentStreak,
    ).toBe(0);
  });

  it('lists the streaks oldest first', () => {
    const records = [
      buildRecord('2027-01-05', 'frozen'),
      buildRecord('2027-01-04', 'spent'),
      ...buildKeptRecords('2027-01-01', '2027-01-03'),
    ];

    expect(calculateStreaks(records, '2027-01-21').streaks).toEqual([
      { startDate: '2027-01-01', endDate: '2027-01-03', dayCount: 3 },
      { startDate: '2027-01-05', endDate: '2027-01-05', dayCount: 1 },
    ]);
  });

  it('matches a naive day-by-day count', () => {
    fc.assert(
      fc.property(recordsArbitrary, fc.constantFrom(...DATES), (records, today) => {
        const isTodayAnswered = records.some(({ date }) => date === today);
        const pastDates = DATES.filter((date) => date <= today);

        expect(calculateStreaks(records, today)).toMatchObject({
          currentStreak: countStreakEndingOn(
            records,
            isTodayAnswered ? today : shiftDate(today, -1),
          ),
          bestStreak: Math.max(...pastDates.map((date) => countStreakEndingOn(records, date))),
        });
      }),
      { seed: 20270121, numRuns: 300 },
    );
  });
});

describe('joinStreaks', () => {
  function findStreaksByYear(records: DayRecord[], today: string) {
    return Object.values(upsertRecords({}, records)).map((year) => findStreaks(year, today));
  }

  it('merges a streak that spans three years', () => {
    const streaksByYear = findStreaksByYear(
      buildKeptRecords('2025-12-31', '2027-01-01'),
      '2027-01-01',
    );

    expect(joinStreaks(streaksByYear)).toEqual([
      { startDate: '2025-12-31', endDate: '2027-01-01', dayCount: 367 },
    ]);
  });

  it('matches calculateStreaks on the unpartitioned records', () => {
    fc.assert(
      fc.property(recordsArbitrary, fc.constantFrom(...DATES), (records, today) => {
        expect(joinStreaks(findStreaksByYear(records, today))).toEqual(
          calculateStreaks(records, today).streaks,
        );
      }),
      { seed: 20270122 },
    );
  });
});
