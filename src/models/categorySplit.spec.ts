import { buildRecord } from '../../test/builders';
import { calculateCategorySplit } from './categorySplit';
import type { DayRecord } from './dayRecord';

const CATEGORIES = ['Rent', 'Bills', 'Vet'].map((name, order) => ({
  id: name,
  name,
  order,
  archived: name === 'Vet',
}));

function calculateRows(days: Partial<DayRecord>[], fractionDigitCount = 2) {
  const records = days.map((fields, index) =>
    buildRecord(`2027-01-1${index}`, 'essentials', fields),
  );
  return calculateCategorySplit(records, CATEGORIES, fractionDigitCount).map(
    ({ category, dayCount, amount }) => [category?.name, dayCount, amount],
  );
}

describe('calculateCategorySplit', () => {
  it('divides the amount of a day equally among its categories', () => {
    const rows = calculateRows([
      { amount: 30, categoryIds: ['Rent', 'Bills'] },
      { amount: 10, categoryIds: ['Bills'] },
    ]);

    // Bills: 30 / 2 + 10. Rent: 30 / 2.
    expect(rows).toEqual([
      ['Bills', 2, 25],
      ['Rent', 1, 15],
    ]);
  });

  it.each([
    [2, [33.33, 33.34, 33.33]],
    [0, [33, 34, 33]],
  ])('retains the total of 100 with fractionDigitCount %i', (fractionDigitCount, expected) => {
    const rows = calculateRows(
      [{ amount: 100, categoryIds: ['Rent', 'Bills', 'Vet'] }],
      fractionDigitCount,
    );

    expect(rows.map(([, , amount]) => amount)).toEqual(expected);
  });

  it('groups the days without a category', () => {
    expect(calculateRows([{ amount: 4 }, {}])).toEqual([[undefined, 2, 4]]);
  });

  it('ignores spent days', () => {
    expect(calculateRows([{ state: 'spent', amount: 4 }])).toEqual([]);
  });
});
