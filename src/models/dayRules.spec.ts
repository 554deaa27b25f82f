import { buildRecord } from '../../test/builders';
import { findChangeViolation } from './dayRules';
import { upsertRecords } from './recordsByYear';

const today = '2027-01-21';
const recordsByYear = upsertRecords({}, [
  buildRecord('2026-12-30', 'spent'),
  buildRecord('2027-01-05', 'frozen'),
]);

describe('findChangeViolation', () => {
  it.each([
    ['a future date', '2027-01-22', 'kept', true, 'futureDate'],
    ['a date outside the free window', '2026-10-23', 'kept', false, 'history'],
    ['a second free freeze in one month', today, 'frozen', false, 'freezes'],
    ['a freeze on an answered past date', '2026-12-30', 'frozen', true, 'answeredPastDate'],
  ] as const)('refuses %s', (_name, date, state, isPro, expected) => {
    expect(findChangeViolation({ date, state }, { recordsByYear, today, isPro })).toBe(expected);
  });

  it.each([
    ['an old date for Pro', '2020-01-01', 'kept', true],
    ['a second freeze in one month for Pro', today, 'frozen', true],
    ['a freeze in an earlier month that has none', '2026-12-31', 'frozen', false],
    ['an edit of the frozen day itself', '2027-01-05', 'frozen', false],
  ] as const)('allows %s', (_name, date, state, isPro) => {
    expect(findChangeViolation({ date, state }, { recordsByYear, today, isPro })).toBeUndefined();
  });
});
