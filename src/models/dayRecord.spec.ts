import { buildRecord } from '../../test/builders';
import { applyDayChange, createPurchaseChange } from './dayRecord';

const DATE = '2027-01-20';
const RECORD = buildRecord(DATE, 'essentials', {
  amount: 0.1,
  savedAmount: 5,
  categoryIds: ['rent'],
  note: 'Weekly shop',
});

describe('applyDayChange', () => {
  it('retains note and savedAmount when the state changes', () => {
    expect(applyDayChange(RECORD, { date: DATE, state: 'spent' }, 1)).toMatchObject({
      note: 'Weekly shop',
      savedAmount: 5,
    });
  });

  it('clears amount on a kept day', () => {
    expect(applyDayChange(RECORD, { date: DATE, state: 'kept' }, 1).amount).toBeUndefined();
  });

  it('clears categoryIds on a day that is not essentials', () => {
    expect(applyDayChange(RECORD, { date: DATE, state: 'spent' }, 1).categoryIds).toEqual([]);
  });

  it('clears a field that the change sets to undefined', () => {
    expect(
      applyDayChange(RECORD, { date: DATE, state: 'spent', savedAmount: undefined }, 1).savedAmount,
    ).toBeUndefined();
  });
});

describe('createPurchaseChange', () => {
  it('adds price to the amount of a spent day', () => {
    expect(createPurchaseChange(DATE, { ...RECORD, state: 'spent' }, 0.2).amount).toBe(0.3);
  });

  it('does not count an essentials amount as spent', () => {
    expect(createPurchaseChange(DATE, RECORD, 0.2).amount).toBe(0.2);
  });
});
