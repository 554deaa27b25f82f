import { buildRecord, buildWaitItem } from '../../test/builders';
import type { DayRecord } from './dayRecord';
import {
  calculateNoSpendRate,
  calculateSavings,
  filterItemsResolvedIn,
  type History,
  summarizePeriod,
} from './insights';
import { upsertRecords } from './recordsByYear';

function buildHistory(records: DayRecord[]): History {
  return {
    recordsByYear: upsertRecords({}, records),
    waitItems: [],
    today: '2027-01-21',
    timeZone: 'Asia/Tokyo',
  };
}

describe('calculateNoSpendRate', () => {
  it('counts a frozen day in the denominator only', () => {
    const states = ['kept', 'kept', 'essentials', 'frozen', 'spent'] as const;

    // (2 kept + 1 essentials) / 5 answered
    expect(calculateNoSpendRate(states.map((state) => ({ state })))).toBe(0.6);
  });

  it('returns null without records', () => {
    expect(calculateNoSpendRate([])).toBeNull();
  });
});

describe('calculateSavings', () => {
  it('adds saved amounts to the prices of let-go items only', () => {
    const savings = calculateSavings(
      [{ savedAmount: 0.1 }, { savedAmount: 0.2 }, {}],
      [
        { status: 'letGo', price: 40 },
        { status: 'letGo' },
        { status: 'bought', price: 7 },
        { status: 'waiting', price: 9 },
      ],
    );

    expect(savings).toEqual({ savedAmount: 0.3, letGoAmount: 40, totalAmount: 40.3 });
  });
});

describe('filterItemsResolvedIn', () => {
  it('assigns an item let go at 00:30 on the 1st to that month only', () => {
    const item = buildWaitItem('Lamp', '2026-12-01T00:00Z', {
      status: 'letGo',
      resolvedAt: Date.parse('2027-01-01T00:30+09:00'),
    });
    const history = { ...buildHistory([]), waitItems: [item] };

    expect(
      filterItemsResolvedIn(history, { startDate: '2026-12-01', endDate: '2026-12-31' }),
    ).toEqual([]);
    expect(
      filterItemsResolvedIn(history, { startDate: '2027-01-01', endDate: '2027-01-31' }),
    ).toEqual([item]);
  });
});

describe('summarizePeriod', () => {
  it.each([
    ['30days', '2026-12-22', '2026-12-23'],
    ['90days', '2026-10-23', '2026-10-24'],
    ['12months', '2026-01-31', '2026-02-01'],
  ] as const)(
    'splits %s from the previous range between %s and %s',
    (period, previousEndDate, startDate) => {
      const history = buildHistory([
        buildRecord(previousEndDate, 'spent'),
        buildRecord(startDate, 'kept'),
      ]);

      expect(summarizePeriod(period, history)).toMatchObject({
        noSpendRate: 1,
        previousNoSpendRate: 0,
      });
    },
  );

  it('includes today and excludes a later record', () => {
    const history = buildHistory([
      buildRecord('2027-01-21', 'kept'),
      buildRecord('2027-01-22', 'spent'),
    ]);

    expect(summarizePeriod('allTime', history).noSpendRate).toBe(1);
  });

  it('excludes essentials from spentAmount', () => {
    const history = buildHistory([
      buildRecord('2027-01-19', 'spent', { amount: 12 }),
      buildRecord('2027-01-20', 'essentials', { amount: 900 }),
    ]);

    expect(summarizePeriod('30days', history).spentAmount).toBe(12);
  });
});
