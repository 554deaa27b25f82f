import { appForegrounded } from '../../src/store/actions';
import { selectStreakSummary } from '../../src/store/days/daySelectors';
import { deleteDayRecord, saveDayRecord } from '../../src/store/days/dayThunks';
import { setDialFinish } from '../../src/store/settings/settingsSlice';
import { deleteAllData } from '../../src/store/transfer/deleteAllData';
import { listDates } from '../../src/utils/dateKey';
import { buildKeptRecords } from '../builders';
import { createWidgetDevice, flushPromises, setTime, WIDGET_PLATFORMS } from './widgetDevice';

const STREAK_OF_40 = buildKeptRecords('2026-12-12', '2027-01-20');

describe.each(WIDGET_PLATFORMS)('%s widget', (_platform, createHost) => {
  const createDevice = (records = STREAK_OF_40) => createWidgetDevice(createHost, { records });

  it('extends a streak of 40 to 45 over five days answered only on the widget', async () => {
    const { host, answerAt, launchApp, readStoredRecords } = await createDevice();
    const dates = listDates('2027-01-21', '2027-01-25');

    for (const date of dates) await answerAt(`${date}T21:00`, 'No');

    expect(host.getView().texts).toEqual(expect.arrayContaining(['45', 'Best 45']));
    expect(selectStreakSummary((await launchApp()).getState()).currentStreak).toBe(45);
    expect((await readStoredRecords()).slice(40)).toMatchObject(
      dates.map((date) => ({ date, state: 'kept', source: 'widget' })),
    );
  });

  it('resets the streak and retains the best when Yes is pressed', async () => {
    const { host, answerAt } = await createDevice();

    await answerAt('2027-01-21T21:00', 'Yes');

    expect(host.getView().texts).toEqual(
      expect.arrayContaining(['0', 'Today is spent', 'Best 40']),
    );
  });

  it('restarts the streak after a missed day', async () => {
    const { host, answerAt } = await createDevice();

    await answerAt('2027-01-21T21:00', 'No');
    await answerAt('2027-01-23T21:00', 'No');

    expect(host.getView().texts).toEqual(expect.arrayContaining(['1', 'Best 41']));
  });

  it('asks again on the next day without the app being opened', async () => {
    const { host, answerAt } = await createDevice();
    await answerAt('2027-01-21T21:00', 'No');

    setTime('2027-01-22T00:00');

    expect((await host.reload()).texts).toEqual(
      expect.arrayContaining(['41', 'Did you buy anything unnecessary today?']),
    );
  });

  it.each([
    ['03:59', 'on Thursday'],
    ['04:00', 'today'],
  ])('at %s after an unanswered day ends the question with "%s"', async (time, dayName) => {
    const { host } = await createDevice();

    setTime(`2027-01-22T${time}`);

    expect((await host.reload()).texts).toContain(`Did you buy anything unnecessary ${dayName}?`);
  });

  it('saves a press at 00:20 as yesterday while yesterday is unanswered', async () => {
    const { answerAt, launchApp, readStoredRecords } = await createDevice();

    await answerAt('2027-01-22T00:20', 'No');
    await launchApp();

    expect((await readStoredRecords()).slice(40)).toMatchObject([
      { date: '2027-01-21', state: 'kept' },
    ]);
  });

  it('saves the shown date when the question has changed since the widget was drawn', async () => {
    const { host, launchApp, readStoredRecords } = await createDevice([]);
    const staleView = host.getView();

    setTime('2027-01-22T04:10');
    await staleView.press('No');
    await launchApp();

    expect(await readStoredRecords()).toMatchObject([{ date: '2027-01-21' }]);
  });

  it('shows a streak of 0 and the question on a reload days after the last publish', async () => {
    const { host } = await createDevice(buildKeptRecords('2027-01-01', '2027-01-21'));

    setTime('2027-02-02T09:00');

    expect((await host.reload('small')).texts).toEqual(
      expect.arrayContaining(['0 day run', 'Buy anything unnecessary today?']),
    );
  });

  it('saves an answer that has left the free window by the next launch', async () => {
    const { answerAt, launchApp, readStoredRecords } = await createDevice([]);
    await answerAt('2027-01-21T21:00', 'No');

    setTime('2027-06-01T09:00');
    await launchApp();

    expect(await readStoredRecords()).toMatchObject([{ date: '2027-01-21' }]);
  });

  it('delivers a press to the running app by its return to the foreground', async () => {
    const { host, launchApp } = await createDevice();
    const store = await launchApp();

    await host.getView().press('No');
    store.dispatch(appForegrounded());
    await flushPromises();

    expect(selectStreakSummary(store.getState()).currentStreak).toBe(41);
  });

  it('retains a press when the running app saves another day at the same time', async () => {
    const { host, launchApp, readStoredRecords } = await createDevice([]);
    const store = await launchApp();

    const press = host.getView().press('No');
    store.dispatch(saveDayRecord({ date: '2027-01-20', state: 'essentials' }));
    await press;
    await flushPromises();

    expect(await readStoredRecords()).toMatchObject([{ state: 'essentials' }, { state: 'kept' }]);
    expect(host.getView().texts).toContain('2');
  });

  it('retains the first of two quick presses', async () => {
    const { host, launchApp, readStoredRecords } = await createDevice([]);
    const view = host.getView();

    await Promise.all([view.press('No'), view.press('Yes')]);
    await launchApp();

    expect(await readStoredRecords()).toMatchObject([{ date: '2027-01-21', state: 'kept' }]);
  });

  it('does not answer today with the second of two quick presses at 00:20', async () => {
    const { host, launchApp, readStoredRecords } = await createDevice([]);
    setTime('2027-01-22T00:20');
    const view = await host.reload();

    await Promise.all([view.press('No'), view.press('No')]);
    await launchApp();

    expect(await readStoredRecords()).toMatchObject([{ date: '2027-01-21' }]);
  });

  it('does not restore a widget answer whose day was deleted', async () => {
    const { host, answerAt, launchApp, readStoredRecords } = await createDevice([]);
    await answerAt('2027-01-21T21:00', 'No');

    (await launchApp()).dispatch(deleteDayRecord('2027-01-21'));
    await flushPromises();
    await launchApp();

    expect(await readStoredRecords()).toEqual([]);
    expect(host.getView().texts).toContain('Did you buy anything unnecessary today?');
  });

  it('draws the dial finish that is chosen in the app', async () => {
    const { host, launchApp } = await createWidgetDevice(createHost, { billingState: 'lifetime' });

    (await launchApp()).dispatch(setDialFinish('jade'));
    await flushPromises();

    expect(host.getView().serializedTree).toContain('#12916D');
  });

  it('retains no answer after all data is deleted', async () => {
    const { host, launchApp, readStoredRecords } = await createDevice();
    const store = await launchApp();
    await host.getView().press('No');

    await store.dispatch(deleteAllData());
    await flushPromises();

    expect(await readStoredRecords()).toEqual([]);
    expect(await host.bridge.readPendingAnswers()).toEqual([]);
    expect(host.getView().texts).toContain('Open the app to start your run.');
  });

  it('writes the same values for an answer with one year of history as with ten', async () => {
    async function measureWrittenValues(startDate: string) {
      const { services, answerAt, launchApp } = await createDevice(
        buildKeptRecords(startDate, '2027-01-20'),
      );
      const { storage } = services;
      storage.writtenKeys = [];
      await answerAt('2027-01-21T21:00', 'No');
      await launchApp();
      return storage.writtenKeys.map((key) => [
        key,
        JSON.parse(storage.values.get(key) ?? '').length,
      ]);
    }

    const oneYearWrites = await measureWrittenValues('2026-01-21');

    expect(oneYearWrites).toContainEqual([expect.stringContaining('2027'), 21]);
    expect(await measureWrittenValues('2017-01-21')).toEqual(oneYearWrites);
  });
});
