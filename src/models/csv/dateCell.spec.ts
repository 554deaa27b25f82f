import { detectDateOrder, parseDateCell } from './dateCell';

describe('parseDateCell', () => {
  it.each([
    '2027-01-25',
    '20270125',
    '2027/1/25',
    '2027. 1. 25.',
    '2027年1月25日',
    '2027-01-25 00:00:00',
    '2027-01-25T23:30:00.000-05:00',
    '25/01/2027',
    '25-01-2027',
    '25.1.27',
    '1/25/27',
    '1/25/2027 12:00 AM',
    '25-Jan-27',
    '25th January 2027',
    'Jan. 25, 2027',
    'Monday, January 25, 2027',
  ])('reads %s', (cell) => {
    expect(parseDateCell(cell, undefined)).toBe('2027-01-25');
  });

  it.each([
    ['dayFirst', '2027-04-03'],
    ['monthFirst', '2027-03-04'],
  ] as const)('resolves 03/04/2027 as %s', (fileOrder, expectedDate) => {
    expect(parseDateCell('03/04/2027', fileOrder)).toBe(expectedDate);
  });

  it.each([
    ['25/01/68', '2068-01-25'],
    ['25/01/69', '1969-01-25'],
  ])('expands the two-digit year of %s', (cell, expectedDate) => {
    expect(parseDateCell(cell, undefined)).toBe(expectedDate);
  });

  it.each(['1900-01-01', '2028-02-29', '2999-12-31'])('accepts the boundary date %s', (cell) => {
    expect(parseDateCell(cell, undefined)).toBe(cell);
  });

  it.each([
    ['2027-02-29', 'isn’t on the calendar'],
    ['2027-13-01', 'isn’t on the calendar'],
    ['1899-12-31', 'Use a year from 1900 to 2999'],
    ['3000-01-01', 'Use a year from 1900 to 2999'],
    ['0027-01-25', 'Use a year from 1900 to 2999'],
    ['27-01-25', 'could start or end with the year'],
    ['46412', 'Format the column as dates'],
    ['25 Jan', 'can’t be read as a date'],
    ['25 Jui 2027', 'can’t be read as a date'],
  ])('rejects %s', (cell, messageFragment) => {
    expect(() => parseDateCell(cell, 'dayFirst')).toThrow(messageFragment);
  });
});

describe('detectDateOrder', () => {
  it.each([
    ['13/01/2027', 'dayFirst'],
    ['01/13/2027', 'monthFirst'],
    ['12/01/2027', undefined],
    ['45/01/2027', undefined],
    ['13 Jan 2027', undefined],
    ['2027-01-13', undefined],
  ])('maps %s to %s', (cell, expectedOrder) => {
    expect(detectDateOrder(cell)).toBe(expectedOrder);
  });
});
