import { buildKeptRecords, buildRecord } from '../../test/builders';
import { buildSnapshot } from '../../test/widgets/buildSnapshot';

describe('createWidgetSnapshot', () => {
  it('counts a streak that spans the checkpoint only up to the checkpoint', () => {
    const snapshot = buildSnapshot(buildKeptRecords('2027-01-11', '2027-01-20'), '2027-01-21');

    expect(snapshot).toMatchObject({
      state: 'unanswered',
      run: 10,
      checkpoint: { date: '2027-01-17', currentStreak: 7, bestStreak: 7 },
    });
  });

  it('sets checkpoint.currentStreak to 0 when the last streak ended before the checkpoint', () => {
    const snapshot = buildSnapshot(buildKeptRecords('2027-01-11', '2027-01-16'), '2027-01-21');

    expect(snapshot.checkpoint).toEqual({ date: '2027-01-17', currentStreak: 0, bestStreak: 6 });
  });

  it('holds four states for ten years of history', () => {
    const snapshot = buildSnapshot(buildKeptRecords('2017-01-21', '2027-01-21'), '2027-01-21');

    expect(Object.keys(snapshot.recentStates)).toHaveLength(4);
  });

  it('holds a record dated after today without counting it', () => {
    const snapshot = buildSnapshot([buildRecord('2027-01-22', 'kept')], '2027-01-21');

    expect(snapshot).toMatchObject({ run: 0, recentStates: { '2027-01-22': 'kept' } });
  });
});
