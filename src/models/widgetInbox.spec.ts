import { buildRecord } from '../../test/builders';
import { resolveWidgetAnswers, type WidgetAnswer } from './widgetInbox';

const KEPT_ANSWER: WidgetAnswer = { id: 'a', date: '2027-01-21', state: 'kept' };
const SPENT_ANSWER: WidgetAnswer = { id: 'b', date: '2027-01-21', state: 'spent' };

describe('resolveWidgetAnswers', () => {
  it('creates a record with source widget for an unanswered date', () => {
    expect(resolveWidgetAnswers([KEPT_ANSWER], {}, 5)).toEqual({
      records: [buildRecord('2027-01-21', 'kept', { source: 'widget', updatedAt: 5 })],
      conflictingAnswers: [],
    });
  });

  it('ignores an answer that equals the stored state', () => {
    const recordsByYear = { 2027: [buildRecord('2027-01-21', 'kept')] };

    expect(resolveWidgetAnswers([KEPT_ANSWER], recordsByYear, 5)).toEqual({
      records: [],
      conflictingAnswers: [],
    });
  });

  it('returns an answer that differs from the stored state as a conflict', () => {
    const recordsByYear = { 2027: [buildRecord('2027-01-21', 'frozen')] };

    expect(resolveWidgetAnswers([SPENT_ANSWER], recordsByYear, 5)).toEqual({
      records: [],
      conflictingAnswers: [SPENT_ANSWER],
    });
  });

  it('returns the second of two differing answers for one date as a conflict', () => {
    expect(resolveWidgetAnswers([KEPT_ANSWER, SPENT_ANSWER], {}, 5)).toMatchObject({
      records: [{ state: 'kept' }],
      conflictingAnswers: [SPENT_ANSWER],
    });
  });
});
