import { parseAmountCell } from './amountCell';

describe('parseAmountCell', () => {
  it.each([
    '1234.5',
    '1234,50',
    '$1,234.50',
    'US$ 1,234.50',
    'R$ 1.234,50',
    '1\u202F234,50\u00A0€',
    'CHF 1’234.50',
    '1.234,50 kr.',
    '1234.500000',
    '1234.5000000000002',
  ])('reads %s', (cell) => {
    expect(parseAmountCell(cell, undefined)).toBe(1234.5);
  });

  it.each([
    ['1.234', 'Write it as 1234 or as 1.2340.'],
    ['$1,234', 'Write it as 1234 or as 1,2340.'],
    ['-$5.00', 'Enter an amount of 0 or more.'],
    ['1000000000', 'Enter 999,999,999 or less.'],
    ['3.3333', 'Use at most 3 decimals.'],
    ['1.23E+08', 'Format the column as numbers'],
    ['(5.00)', 'Enter a number'],
    ['5k', 'Enter a number'],
    ['50¢', 'Enter a number'],
  ])('rejects %s', (cell, messageFragment) => {
    expect(() => parseAmountCell(cell, undefined)).toThrow(messageFragment);
  });
});
